import { DAY_MS, toUtcDate, type CalendarDate } from '../time';
import type { BreakTimer } from './breakReminder';

export const GUIDE_DAILY_MESSAGE_LIMIT = 50;

/** Holds one unit of the daily limit while a message waits for its reply. */
export interface GuideReservation {
  /** Unique for each request, so that two attempts at one message are distinct array elements. */
  attempt_id: string;
  message_id: string;
  /** After this time the request is presumed to have crashed, and the reservation is ignored. */
  expires_ms: number;
}

/** guide_usage/{userId}. It exists once the member has accepted the offer. */
export interface GuideUsage {
  /** Answered messages by UTC date. Earlier dates are removed by the next answer. */
  message_counts: Record<CalendarDate, number>;
  /** In order of arrival. */
  reservations: GuideReservation[];
  /** Null until the member's first message as a teen. */
  break_timer: BreakTimer | null;
}

export function getRemainingMessageCount(
  usage: Pick<GuideUsage, 'message_counts'>,
  nowMs: number,
): number {
  return Math.max(0, GUIDE_DAILY_MESSAGE_LIMIT - (usage.message_counts[toUtcDate(nowMs)] ?? 0));
}

/** Returns the next UTC midnight. */
export function getLimitResetTime(nowMs: number): number {
  return Date.parse(toUtcDate(nowMs)) + DAY_MS;
}

/**
 * Decides on `reservation`, which `usage` contains. Only earlier reservations count against it, so
 * concurrent requests agree on which of them fit within the limit.
 */
export function decideAdmission(
  usage: Pick<GuideUsage, 'message_counts' | 'reservations'>,
  reservation: GuideReservation,
  nowMs: number,
): 'admitted' | 'duplicate' | 'over_limit' {
  const index = usage.reservations.findIndex(other => other.attempt_id === reservation.attempt_id);
  const earlierReservations = usage.reservations
    .slice(0, index)
    .filter(other => other.expires_ms > nowMs);
  if (earlierReservations.some(other => other.message_id === reservation.message_id)) {
    return 'duplicate';
  }
  return earlierReservations.length < getRemainingMessageCount(usage, nowMs)
    ? 'admitted'
    : 'over_limit';
}
