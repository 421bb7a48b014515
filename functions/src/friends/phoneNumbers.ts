import * as logger from 'firebase-functions/logger';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { OperationError, requireProvider } from '../../../domain/errors';
import type { Handler } from '../core/handler';
import { enforceRateLimit } from '../core/rateLimit';
import { consumeVerificationCode, issueVerificationCode } from '../core/verificationCodes';
import { registerPhoneNumber, unregisterPhoneNumber } from './contactMatchStore';
import { SMS_PER_MEMBER_LIMIT, SMS_PER_NUMBER_LIMITS } from './limits';
import { buildVerificationSms } from './verificationSms';

/** Refuses landlines, which get no SMS, and premium and satellite numbers, which bill the operator. */
function requireMobileRegion(e164: string): string {
  const parsed = parsePhoneNumberFromString(e164);
  if (!parsed?.isValid() || !parsed.country) {
    throw new OperationError('phone_not_mobile', { field: 'phone_number' });
  }
  return parsed.country;
}

/** A code proves one number to one member. */
function buildCodeSubject(userId: string, e164: string): string {
  return `phone:${userId}:${e164}`;
}

/** Never looks the number up, so the response does not reveal whether it is registered. */
export const sendPhoneCode: Handler<'sendPhoneCode'> = async (
  context,
  caller,
  { phone_number, locale },
) => {
  const smsSender = requireProvider(context.smsSender);
  requireMobileRegion(phone_number);
  await enforceRateLimit(context, `smsByMember:${caller.id}`, SMS_PER_MEMBER_LIMIT);
  for (const rateLimit of SMS_PER_NUMBER_LIMITS) {
    await enforceRateLimit(context, `smsToNumber:${phone_number}`, rateLimit);
  }
  const code = await issueVerificationCode(context, buildCodeSubject(caller.id, phone_number));
  try {
    await smsSender.sendSms({ to: phone_number, text: buildVerificationSms(code, locale) });
  } catch (error) {
    // The message of a provider's error can contain the number, so only its code is logged.
    logger.error('sendSms failed for a phone code', { code: (error as { code?: string }).code });
    throw new OperationError('sms_failed', { field: 'phone_number' });
  }
};

export const verifyPhoneCode: Handler<'verifyPhoneCode'> = async (
  context,
  caller,
  { phone_number, code },
) => {
  const region = requireMobileRegion(phone_number);
  await consumeVerificationCode(context, buildCodeSubject(caller.id, phone_number), code);
  await registerPhoneNumber(context, caller.id, phone_number, region);
};

export const removePhoneNumber: Handler<'removePhoneNumber'> = (context, caller) =>
  unregisterPhoneNumber(context, caller.id);
