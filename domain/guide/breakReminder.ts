import { HOUR_MS } from '../time';

const REMINDER_INTERVAL_MS = 3 * HOUR_MS;
// Prevents a reminder on the first message of a new visit.
const IDLE_RESET_MS = 6 * HOUR_MS;

export interface BreakTimer {
  /** The first message of the visit, or the latest reminder. */
  started_ms: number;
  last_message_ms: number;
}

/** Returns the timer after a message at `nowMs`, and whether that message gets a reminder. */
export function advanceBreakTimer(
  timer: BreakTimer | null,
  nowMs: number,
): { timer: BreakTimer; isReminderDue: boolean } {
  const isNewVisit = timer === null || nowMs - timer.last_message_ms >= IDLE_RESET_MS;
  const startedMs = isNewVisit ? nowMs : timer.started_ms;
  const isReminderDue = nowMs - startedMs >= REMINDER_INTERVAL_MS;
  return {
    timer: { started_ms: isReminderDue ? nowMs : startedMs, last_message_ms: nowMs },
    isReminderDue,
  };
}
