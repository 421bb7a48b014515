import { DAY_MS, toUtcDate, type CalendarDate } from '../../domain/time';

const DAYS_PER_YEAR = 365.25;

/** Returns a birthdate half a year away from a birthday. */
export function getBirthdateForAge(age: number, nowMs: number): CalendarDate {
  return toUtcDate(nowMs - (age + 0.5) * DAYS_PER_YEAR * DAY_MS);
}
