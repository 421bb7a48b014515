import type { Clock } from '../../../domain/time';

/** Calls `callback` every `intervalMs`. Returns a function that stops it. */
export function startInterval(
  clock: Clock,
  callback: () => unknown,
  intervalMs: number,
): () => void {
  let cancelTimer = clock.setTimer(runCallback, intervalMs);

  function runCallback(): void {
    cancelTimer = clock.setTimer(runCallback, intervalMs);
    callback();
  }

  return () => cancelTimer();
}
