import { DAY_MS, toUtcDate, type CalendarDate } from './time';

/** How many days late a message's trigger can be. Cloud Functions stops retrying after one. */
export const STREAK_LOG_DAY_COUNT = 7;

/** "a" is a friendship's user_low, and "b" its user_high. */
export type StreakSide = 'a' | 'b';

interface StreakTotal {
  streak_count: number;
  /** The last UTC day on which both friends sent a message. */
  streak_last_day: CalendarDate | null;
}

/** The recent days on which each side sent a message, oldest first. */
interface StreakLog extends Record<StreakSide, CalendarDate[]> {
  /** The total before the logged days. */
  base: StreakTotal;
}

export interface Streak extends StreakTotal {
  /** The last UTC day on which each side sent a message. */
  day_flags: Record<StreakSide, CalendarDate | null>;
  /** Lets a late trigger complete an earlier day. Absent until the first message. */
  streak_log?: StreakLog;
}

export interface StreakStatus {
  dayCount: number;
  /** Whose message the current UTC day still needs. */
  waitingFor: 'both' | 'self' | 'partner' | 'nobody';
}

export const INITIAL_STREAK: Streak = {
  streak_count: 0,
  streak_last_day: null,
  day_flags: { a: null, b: null },
};

export function getStreakSide(friendship: { user_low: string }, userId: string): StreakSide {
  return friendship.user_low === userId ? 'a' : 'b';
}

function addDays(day: CalendarDate, dayCount: number): CalendarDate {
  return toUtcDate(Date.parse(day) + dayCount * DAY_MS);
}

function addCompletedDay(total: StreakTotal, day: CalendarDate): StreakTotal {
  if (total.streak_last_day !== null && day <= total.streak_last_day) {
    return total;
  }
  const isConsecutive = total.streak_last_day === addDays(day, -1);
  return { streak_count: isConsecutive ? total.streak_count + 1 : 1, streak_last_day: day };
}

function createLog({ streak_count, streak_last_day, day_flags }: Streak): StreakLog {
  return {
    base: { streak_count, streak_last_day },
    a: day_flags.a === null ? [] : [day_flags.a],
    b: day_flags.b === null ? [] : [day_flags.b],
  };
}

/**
 * Returns the streak after `side` sent a message on `messageDay`, or null if nothing changes. The
 * total is recomputed from the log, so the order and repetition of calls do not affect it.
 */
export function applyMessageDay(
  streak: Streak,
  side: StreakSide,
  messageDay: CalendarDate,
): Streak | null {
  const log = streak.streak_log ?? createLog(streak);
  const newestDay = [...log.a, ...log.b].reduce((max, day) => (day > max ? day : max), messageDay);
  const oldestDay = addDays(newestDay, -STREAK_LOG_DAY_COUNT);
  const isExpired = (day: CalendarDate): boolean => day < oldestDay;
  if (log[side].includes(messageDay) || isExpired(messageDay)) {
    return null;
  }

  const senderDays = [...log[side], messageDay].sort();
  const { a, b }: StreakLog = { ...log, [side]: senderDays };
  const completedDays = a.filter(day => b.includes(day));
  return {
    ...completedDays.reduce(addCompletedDay, log.base),
    day_flags: { ...streak.day_flags, [side]: senderDays.at(-1) },
    streak_log: {
      base: completedDays.filter(isExpired).reduce(addCompletedDay, log.base),
      a: a.filter(day => !isExpired(day)),
      b: b.filter(day => !isExpired(day)),
    },
  };
}

function isOnOrAfter(day: CalendarDate | null, firstDay: CalendarDate): boolean {
  return day !== null && day >= firstDay;
}

function getWaitingFor(hasSelfSent: boolean, hasPartnerSent: boolean): StreakStatus['waitingFor'] {
  if (hasSelfSent) {
    return hasPartnerSent ? 'nobody' : 'partner';
  }
  return hasPartnerSent ? 'self' : 'both';
}

/** Returns the count to show, which is zero from the day after a missed day. */
export function getStreakDayCount(streak: Streak, nowMs: number): number {
  return isOnOrAfter(streak.streak_last_day, toUtcDate(nowMs - DAY_MS)) ? streak.streak_count : 0;
}

/** Returns the last millisecond of the current UTC day. */
export function getStreakDeadline(nowMs: number): number {
  return Date.parse(toUtcDate(nowMs)) + DAY_MS - 1;
}

/** Describes the streak as `side` sees it. A stored day may be ahead of a slow device clock. */
export function getStreakStatus(streak: Streak, side: StreakSide, nowMs: number): StreakStatus {
  const today = toUtcDate(nowMs);
  return {
    dayCount: getStreakDayCount(streak, nowMs),
    waitingFor: getWaitingFor(
      isOnOrAfter(streak.day_flags[side], today),
      isOnOrAfter(streak.day_flags[side === 'a' ? 'b' : 'a'], today),
    ),
  };
}
