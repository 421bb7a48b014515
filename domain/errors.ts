import { operations, type OperationName, type Operations } from './operations';

const COMMON_ERROR_CODES = [
  'unauthenticated',
  'forbidden',
  'suspended',
  'onboarding_incomplete',
  'invalid_input',
  'not_found',
  'rate_limited',
  'provider_unavailable',
] as const;

/** Refusals that originate on the device. */
const DEVICE_ERROR_CODES = [
  'offline',
  'server_unavailable',
  'sign_up_locked',
  'audio_in_use',
] as const;

export type ErrorCode =
  | (typeof COMMON_ERROR_CODES)[number]
  | (typeof DEVICE_ERROR_CODES)[number]
  | Operations[OperationName]['errors'][number];

export const ERROR_CODES: ReadonlySet<string> = new Set([
  ...COMMON_ERROR_CODES,
  ...DEVICE_ERROR_CODES,
  ...Object.values(operations).flatMap((operation): readonly string[] => operation.errors),
]);

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && ERROR_CODES.has(value);
}

export interface ErrorDetails {
  /** The input field that caused the error. */
  field?: string;
  /** The time until the same request can succeed. */
  retryAfterMs?: number;
}

/** An expected refusal. The server throws it and the API client rethrows it on the device. */
export class OperationError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    super(`Operation failed with code "${code}"`);
    this.name = 'OperationError';
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof OperationError && codes.includes(error.code);
}

/** Returns `provider`, or throws provider_unavailable if the operator left its slot empty. */
export function requireProvider<Provider>(provider: Provider | null): Provider {
  if (provider === null) {
    throw new OperationError('provider_unavailable');
  }
  return provider;
}
