import { HOUR_MS, type CalendarDate } from './time';

export const AGE_GROUPS = ['teen', 'adult'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

export const MINIMUM_AGE = 13;
export const ADULT_AGE = 18;
const MAXIMUM_AGE = 120;

// UTC-12 is the last time zone to reach a date, so no member reaches an age early.
const LAST_TIME_ZONE_DELAY_MS = 12 * HOUR_MS;
const FIRST_TIME_ZONE_LEAD_MS = 14 * HOUR_MS;

/** Returns the epoch time at which someone born on `birthdate` reaches `age`. */
export function getBirthdayTime(birthdate: CalendarDate, age: number): number {
  const birthday = new Date(birthdate);
  // In a common year, Date rolls 29 February over to 1 March, which is the intended birthday.
  birthday.setUTCFullYear(birthday.getUTCFullYear() + age);
  return birthday.getTime() + LAST_TIME_ZONE_DELAY_MS;
}

export function hasReachedAge(birthdate: CalendarDate, age: number, nowMs: number): boolean {
  return nowMs >= getBirthdayTime(birthdate, age);
}

export function getAgeGroup(birthdate: CalendarDate, nowMs: number): AgeGroup {
  return hasReachedAge(birthdate, ADULT_AGE, nowMs) ? 'adult' : 'teen';
}

/** False for a date that is in the future in every time zone, or older than MAXIMUM_AGE. */
export function isPlausibleBirthdate(birthdate: CalendarDate, nowMs: number): boolean {
  const isInFuture = Date.parse(birthdate) > nowMs + FIRST_TIME_ZONE_LEAD_MS;
  return !isInFuture && !hasReachedAge(birthdate, MAXIMUM_AGE, nowMs);
}
