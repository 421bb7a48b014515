import { z } from 'zod';
import { HOUR_MS } from '../time';

/**
 * - public: no identity. Rate limited by IP address.
 * - authenticated: signed in by e-mailed code, with any status and possibly no user document.
 * - onboarding: an active user, whether or not onboarding is complete.
 * - member: an active user who has completed onboarding.
 * - moderator: a member with the moderator role.
 */
export type AccessLevel = 'public' | 'authenticated' | 'onboarding' | 'member' | 'moderator';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

export interface OperationDefinition {
  access: AccessLevel;
  input: z.ZodType;
  /** The router parses each result with this schema, which strips every unlisted field. */
  output: z.ZodType;
  /** Error codes specific to the operation. */
  errors: readonly string[];
  rateLimit: RateLimit;
}

export type OperationTable = Record<string, OperationDefinition>;

export const emptySchema = z.strictObject({});

/** Excludes "/" and Firestore's reserved "__name__" form, so an id addresses one document. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export function limitPerHour(maxCount: number): RateLimit {
  return { maxCount, windowMs: HOUR_MS };
}
