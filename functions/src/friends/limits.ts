import type { RateLimit } from '../../../domain/operations/definition';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';

/** Stops a member from notifying another repeatedly by withdrawing a request and sending it again. */
export const REQUESTS_PER_RECIPIENT_LIMIT: RateLimit = { maxCount: 5, windowMs: DAY_MS };

export const CONTACT_HASH_LIMIT: RateLimit = { maxCount: 10_000, windowMs: DAY_MS };

export const SMS_PER_MEMBER_LIMIT: RateLimit = { maxCount: 6, windowMs: DAY_MS };

/** The daily limit also bounds the guesses against one number. */
export const SMS_PER_NUMBER_LIMITS: RateLimit[] = [
  { maxCount: 3, windowMs: 15 * MINUTE_MS },
  { maxCount: 10, windowMs: DAY_MS },
];
