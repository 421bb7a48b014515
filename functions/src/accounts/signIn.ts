import * as logger from 'firebase-functions/logger';
import { OperationError } from '../../../domain/errors';
import type { RateLimit } from '../../../domain/operations/definition';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import type { Handler } from '../core/handler';
import { enforceRateLimit } from '../core/rateLimit';
import { consumeVerificationCode, issueVerificationCode } from '../core/verificationCodes';
import { getOrCreateUserId } from './identities';
import { buildSignInMail } from './signInMail';

// The daily limit also bounds the guesses against one address.
const ADDRESS_RATE_LIMITS: RateLimit[] = [
  { maxCount: 5, windowMs: 15 * MINUTE_MS },
  { maxCount: 20, windowMs: DAY_MS },
];

/** Never looks the account up, so neither the response nor its timing reveals whether one exists. */
export const sendSignInCode: Handler<'sendSignInCode'> = async (
  context,
  _caller,
  { email, locale },
) => {
  for (const rateLimit of ADDRESS_RATE_LIMITS) {
    await enforceRateLimit(context, `signInMail:${email}`, rateLimit);
  }
  const code = await issueVerificationCode(context, email);
  try {
    await context.mailer.sendMail(buildSignInMail(email, code, locale));
  } catch (error) {
    // The message of an SMTP error can contain the address, so only its code is logged.
    logger.error('sendMail failed for a sign-in code', { code: (error as { code?: string }).code });
    throw new OperationError('mail_failed', { field: 'email' });
  }
};

export const verifySignInCode: Handler<'verifySignInCode'> = async (
  context,
  _caller,
  { email, code },
) => {
  await consumeVerificationCode(context, email, code);
  const userId = await getOrCreateUserId(context, email);
  return { custom_token: await context.auth.createCustomToken(userId) };
};
