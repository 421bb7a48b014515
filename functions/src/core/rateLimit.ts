import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { OperationError } from '../../../domain/errors';
import type { RateLimit } from '../../../domain/operations/definition';
import { getCollection } from './collections';
import type { ServerContext } from './context';
import { computeKeyedHash } from './keyedHash';

interface RateLimitCounter {
  count: number;
  expires_at: number;
}

/**
 * Adds `weight` to the counter of `key` in the current fixed window, and throws rate_limited above
 * `maxCount`. The increment precedes the read, so concurrent calls cannot exceed the limit.
 */
export async function enforceRateLimit(
  context: ServerContext,
  key: string,
  { maxCount, windowMs }: RateLimit,
  weight = 1,
): Promise<void> {
  const nowMs = context.clock.now();
  const windowEndMs = (Math.floor(nowMs / windowMs) + 1) * windowMs;
  const counterId = computeKeyedHash(context, 'rate_limit', `${key}:${windowMs}:${windowEndMs}`);
  const counterRef = getCollection<RateLimitCounter>(context, 'rate_limits').doc(counterId);

  await counterRef.set(
    { count: FieldValue.increment(weight), expires_at: Timestamp.fromMillis(windowEndMs) },
    { merge: true },
  );
  const counter = (await counterRef.get()).data();
  if (counter && counter.count > maxCount) {
    throw new OperationError('rate_limited', { retryAfterMs: windowEndMs - nowMs });
  }
}
