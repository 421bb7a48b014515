import { SECOND_MS } from './time';

const INITIAL_DELAY_MS = SECOND_MS / 2;
const MAX_DELAY_MS = 30 * SECOND_MS;

/** Exponential backoff. `failureCount` starts at 1. */
export function getBackoffDelay(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
