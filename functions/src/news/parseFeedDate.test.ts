import fc from 'fast-check';
import { parseFeedDate } from './parseFeedDate';

test.each([
  'Fri, 08 Jan 2027 15:30:00 GMT',
  'Fri, 08 Jan 2027 15:30:00 +0000 (UTC)',
  'Fri, 8 Jan 2027 10:30 EST',
  'Friday, 08 January 2027 21:00:00 +05:30',
  '  fri,  08 jan 27 16:30:00 cet\n',
  '09 Jan 2027 00:30:00 GMT+0900',
  'Fri, Jan 8 2027 07:30:00 AM PST',
  'January 8, 2027 3:30 pm UTC',
  '2027-01-08T15:30:00Z',
  '2027-01-08T08:30:00.000-07:00',
  '2027-01-08 16:30 +01',
])('reads %j', text => {
  expect(parseFeedDate(text)).toBe('2027-01-08T15:30:00.000Z');
});

test('reads a date without a time as midnight UTC', () => {
  expect(parseFeedDate('2027-01-08')).toBe('2027-01-08T00:00:00.000Z');
});

test.each([
  ['no zone', '2027-01-08T15:30:00'],
  ['a 12-hour time and no zone', 'Fri, Jan 8 2027 03:30:00 PM'],
  ['an ambiguous zone', 'Fri, 08 Jan 2027 15:30:00 IST'],
  ['an ambiguous day and month', '01/02/2027'],
  ['a Spanish weekday that looks like March', 'Mar, 12 Ene 2027 15:30:00 +0100'],
  ['a day that does not exist', '30 Feb 2027 15:30:00 GMT'],
  ['an hour that does not exist', '08 Jan 2027 25:30:00 GMT'],
  ['no date', 'Issue 12'],
])('returns null for text with %s', (_name, text) => {
  expect(parseFeedDate(text)).toBeNull();
});

test('round-trips any whole second in both standard formats', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e9 }), epochSeconds => {
      const date = new Date(epochSeconds * 1000);
      expect(parseFeedDate(date.toUTCString())).toBe(date.toISOString());
      expect(parseFeedDate(date.toISOString())).toBe(date.toISOString());
    }),
    { seed: 1 },
  );
});
