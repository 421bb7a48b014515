import fc from 'fast-check';
import { getAgeGroup, getBirthdayTime } from './age';
import { DAY_MS, HOUR_MS, toUtcDate } from './time';

test('the age group matches a comparison of calendar dates in UTC-12', () => {
  const birthdates = fc
    .date({ min: new Date('1995-01-01'), max: new Date('2015-12-31'), noInvalidDate: true })
    .map(date => toUtcDate(date.getTime()));
  fc.assert(
    fc.property(birthdates, fc.integer({ min: -72, max: 72 }), (birthdate, offsetHours) => {
      const nowMs = Date.parse(birthdate) + 18 * 365.25 * DAY_MS + offsetHours * HOUR_MS;
      const birthday = `${Number(birthdate.slice(0, 4)) + 18}${birthdate.slice(4)}`;
      const expected = toUtcDate(nowMs - 12 * HOUR_MS) >= birthday ? 'adult' : 'teen';
      expect(getAgeGroup(birthdate, nowMs)).toBe(expected);
    }),
    { seed: 13, numRuns: 2000 },
  );
});

test.each([
  [18, '2026-03-01T12:00:00.000Z'],
  [16, '2024-02-29T12:00:00.000Z'],
])('someone born on 29 February 2008 turns %i at %s', (age, expected) => {
  expect(new Date(getBirthdayTime('2008-02-29', age)).toISOString()).toBe(expected);
});
