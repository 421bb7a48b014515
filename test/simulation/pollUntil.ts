import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Returns false if `isSatisfied` is still false after `timeoutMs` of real time. */
export async function pollUntil(isSatisfied: () => boolean, timeoutMs: number) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!isSatisfied()) {
    if (Date.now() > deadlineMs) {
      return false;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return true;
}
