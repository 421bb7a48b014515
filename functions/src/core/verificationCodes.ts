import { randomInt, timingSafeEqual } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import { OperationError } from '../../../domain/errors';
import {
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_MAX_ATTEMPTS,
  VERIFICATION_CODE_TTL_MS,
} from '../../../domain/limits';
import { getCollection, getTimestamp, type Stored } from './collections';
import { retryOnConflict } from './conflicts';
import type { ServerContext } from './context';
import { computeKeyedHash } from './keyedHash';

interface VerificationCode {
  code_hash: string;
  attempt_count: number;
  expires_at: number;
}

function getCodeRef(
  context: ServerContext,
  subject: string,
): DocumentReference<Stored<VerificationCode>> {
  return getCollection<VerificationCode>(context, 'verification_codes').doc(
    computeKeyedHash(context, 'code_subject', subject),
  );
}

function hashCode(context: ServerContext, subject: string, code: string): string {
  return computeKeyedHash(context, 'code', `${subject}:${code}`);
}

/** Returns a new code for `subject`, such as an e-mail address, and invalidates its previous one. */
export async function issueVerificationCode(
  context: ServerContext,
  subject: string,
): Promise<string> {
  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(
    VERIFICATION_CODE_LENGTH,
    '0',
  );
  await getCodeRef(context, subject).set({
    code_hash: hashCode(context, subject, code),
    attempt_count: 0,
    expires_at: getTimestamp(context, VERIFICATION_CODE_TTL_MS),
  });
  return code;
}

/**
 * Deletes the code of `subject` if `code` matches, and throws otherwise. Each outcome is revealed
 * only after its conditional write, so concurrent guesses cannot exceed the attempt limit.
 */
export async function consumeVerificationCode(
  context: ServerContext,
  subject: string,
  code: string,
): Promise<void> {
  const codeRef = getCodeRef(context, subject);
  await retryOnConflict(async () => {
    const snapshot = await codeRef.get();
    const stored = snapshot.data();
    if (
      !stored ||
      stored.expires_at.toMillis() <= context.clock.now() ||
      stored.attempt_count >= VERIFICATION_CODE_MAX_ATTEMPTS
    ) {
      throw new OperationError('code_expired', { field: 'code' });
    }
    const precondition = { lastUpdateTime: snapshot.updateTime };
    if (
      !timingSafeEqual(Buffer.from(stored.code_hash), Buffer.from(hashCode(context, subject, code)))
    ) {
      await codeRef.update({ attempt_count: stored.attempt_count + 1 }, precondition);
      throw new OperationError('code_incorrect', { field: 'code' });
    }
    await codeRef.delete(precondition);
  });
}
