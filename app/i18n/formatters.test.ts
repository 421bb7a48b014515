import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';
import { createI18n, resolveFormatTag, resolveLocale } from './config';
import { createFormatters } from './formatters';

// Local times, so that the expected values hold in every time zone.
const NOW_MS = new Date(2027, 5, 1, 15, 5).getTime();
const YESTERDAY_MS = new Date(2027, 4, 31, 23, 59).getTime();
const EARLIER_MS = new Date(2027, 2, 8, 12).getTime();

function createDeviceFormatters(languageTag: string) {
  const locale = resolveLocale([languageTag]);
  return createFormatters(resolveFormatTag(locale, [languageTag]), createI18n().getFixedT(locale));
}

describe('numbers', () => {
  test.each([
    ['en-US', '1,234,567.5'],
    ['hi-IN', '12,34,567.5'],
    ['es-ES', '1.234.567,5'],
    ['fr-FR', '1\u202f234\u202f567,5'],
    ['ar-EG', '1,234,567.5'],
    ['bn-BD', '১২,৩৪,৫৬৭.৫'],
  ])('formatNumber uses the digits and separators of %s', (languageTag, expected) => {
    expect(createDeviceFormatters(languageTag).formatNumber(1234567.5)).toBe(expected);
  });

  test.each([
    ['en-US', 9, '9'],
    ['en-US', 10, '9+'],
    ['bn-BD', 10, '৯+'],
  ])('formatBadgeCount in %s formats %d as %s', (languageTag, count, expected) => {
    expect(createDeviceFormatters(languageTag).formatBadgeCount(count)).toBe(expected);
  });

  test.each([
    ['en-US', 65, '1:05'],
    ['en-US', -1, '0:00'],
    ['bn-BD', 65, '১:০৫'],
  ])('formatTimer in %s formats %d seconds as %s', (languageTag, seconds, expected) => {
    expect(createDeviceFormatters(languageTag).formatTimer(seconds * SECOND_MS)).toBe(expected);
  });

  test('formatPercent uses the digits of the locale', () => {
    expect(createDeviceFormatters('bn-BD').formatPercent(0.25)).toBe('২৫%');
  });
});

describe('dates', () => {
  describe.each([
    ['en-US', 'March 8, 2027'],
    ['en-GB', '8 March 2027'],
    ['hi-IN', '8 मार्च 2027'],
    ['es-ES', '8 de marzo de 2027'],
    ['fr-FR', '8 mars 2027'],
    ['ar-EG', '8 مارس 2027'],
    ['bn-BD', '৮ মার্চ, ২০২৭'],
  ])('in %s', (languageTag, expected) => {
    test('formatDay returns the full date of an earlier day', () => {
      expect(createDeviceFormatters(languageTag).formatDay(EARLIER_MS, NOW_MS)).toBe(expected);
    });

    test('formatCalendarDate returns the full date', () => {
      expect(createDeviceFormatters(languageTag).formatCalendarDate('2027-03-08')).toBe(expected);
    });
  });

  test.each([
    ['Hoy', NOW_MS],
    ['Ayer', YESTERDAY_MS],
  ])('formatDay names a recent day: %s', (expected, timeMs) => {
    expect(createDeviceFormatters('es-ES').formatDay(timeMs, NOW_MS)).toBe(expected);
  });

  test.each([
    ['15:05', NOW_MS],
    ['Hier', YESTERDAY_MS],
    ['8 mars', EARLIER_MS],
  ])('formatListTime shortens a time by its age: %s', (expected, timeMs) => {
    expect(createDeviceFormatters('fr-FR').formatListTime(timeMs, NOW_MS)).toBe(expected);
  });

  test.each([
    ['en-US', /^3:05\sPM$/],
    ['en-GB', /^15:05$/],
    ['ar-EG', /^3:05\sم$/],
  ])('formatTime uses the clock of %s', (languageTag, expected) => {
    expect(createDeviceFormatters(languageTag).formatTime(NOW_MS)).toMatch(expected);
  });
});

describe('formatDuration', () => {
  test.each([
    ['en', 1, '1 minute'],
    ['en', 2, '2 minutes'],
    ['hi', 5, '5 मिनट'],
    ['es', 1, '1 minuto'],
    ['es', 2, '2 minutos'],
    ['fr', 2, '2 minutes'],
    ['bn', 5, '৫ মিনিট'],
    ['ar', 1, 'دقيقة واحدة'],
    ['ar', 2, 'دقيقتين'],
    ['ar', 3, '3 دقائق'],
    ['ar', 11, '11 دقيقة'],
    ['ar', 100, '100 دقيقة'],
  ])('selects the plural form in %s for %d minutes', (languageTag, minutes, expected) => {
    expect(createDeviceFormatters(languageTag).formatDuration(minutes * MINUTE_MS)).toBe(expected);
  });

  test.each([
    [0, '1 minute'],
    [2 * HOUR_MS, '120 minutes'],
    [2 * HOUR_MS + 1, '3 hours'],
    [2 * DAY_MS + 1, '3 days'],
  ])('rounds %d ms up to %s', (durationMs, expected) => {
    expect(createDeviceFormatters('en').formatDuration(durationMs)).toBe(expected);
  });
});
