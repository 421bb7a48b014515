import { DAY_MS, MINUTE_MS, toUtcDate } from '../../domain/time';

const ADULT_AGE = 18;

/** The run has periods of this many consecutive days. */
export const DAYS_PER_PERIOD = 4;

/** The gap between two periods breaks streaks, and outlasts the rematch and decline cooldowns. */
const GAP_DAY_COUNT = 7;

/** A birthday starts at noon UTC. It is in the past, so every real timestamp is later. */
const FIRST_NOON_MS = Date.UTC(2020, 5, 1, 12);

/** Searches last 30 minutes, so those of the morning are still running at noon. */
const MORNING_MS = 25 * MINUTE_MS;

export function getNoonTime(dayIndex: number) {
  const gapCount = Math.floor(dayIndex / DAYS_PER_PERIOD);
  return FIRST_NOON_MS + (dayIndex + gapCount * GAP_DAY_COUNT) * DAY_MS;
}

export function getMorningTime(dayIndex: number) {
  return getNoonTime(dayIndex) - MORNING_MS;
}

/** Birthdates are unique. Every second member is a teen, and one teen turns 18 on each day. */
export function getBirthdate(memberIndex: number) {
  if (memberIndex % 2 === 1) {
    return toUtcDate(Date.UTC(1980, 0, memberIndex));
  }
  const date = new Date(getNoonTime(memberIndex / 2));
  return toUtcDate(date.setUTCFullYear(date.getUTCFullYear() - ADULT_AGE));
}

/** The model's age rule. It shares no code with domain/age.ts, which is under test. */
export function isTeenAt({ birthdate }: { birthdate: string }, simulatedMs: number) {
  const [year, month, day] = birthdate.split('-').map(Number);
  return simulatedMs < Date.UTC(year + ADULT_AGE, month - 1, day, 12);
}
