import type { TFunction } from 'i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';
import { RECENT_MESSAGE_COUNT } from '../../domain/unread';

/** Dates, times and numbers in one locale and the device's time zone. Times are epoch ms. */
export interface Formatters {
  formatNumber(value: number): string;
  formatPercent(fraction: number): string;
  /** "3" or "9+" */
  formatBadgeCount(count: number): string;
  /** "3:05 PM" */
  formatTime(timeMs: number): string;
  /** "Today", "Yesterday" or "8 January 2027" */
  formatDay(timeMs: number, nowMs: number): string;
  /** The time for today, "Yesterday", or a short date. */
  formatListTime(timeMs: number, nowMs: number): string;
  /** Formats a YYYY-MM-DD date without shifting it by the time zone. */
  formatCalendarDate(date: string): string;
  /** "1:05" */
  formatTimer(durationMs: number): string;
  /** "5 minutes", "3 hours" or "2 days", rounded up. */
  formatDuration(durationMs: number): string;
}

export function isSameLocalDay(firstMs: number, secondMs: number): boolean {
  return new Date(firstMs).toDateString() === new Date(secondMs).toDateString();
}

function isYesterday(timeMs: number, nowMs: number): boolean {
  const yesterday = new Date(nowMs);
  yesterday.setDate(yesterday.getDate() - 1);
  return isSameLocalDay(timeMs, yesterday.getTime());
}

export function createFormatters(languageTag: string, t: TFunction): Formatters {
  const number = new Intl.NumberFormat(languageTag);
  const percent = new Intl.NumberFormat(languageTag, { style: 'percent' });
  const twoDigits = new Intl.NumberFormat(languageTag, { minimumIntegerDigits: 2 });
  const time = new Intl.DateTimeFormat(languageTag, { hour: 'numeric', minute: '2-digit' });
  const shortDate = new Intl.DateTimeFormat(languageTag, { day: 'numeric', month: 'short' });
  const longDateOptions = { day: 'numeric', month: 'long', year: 'numeric' } as const;
  const longDate = new Intl.DateTimeFormat(languageTag, longDateOptions);
  const utcLongDate = new Intl.DateTimeFormat(languageTag, { ...longDateOptions, timeZone: 'UTC' });

  return {
    formatNumber: value => number.format(value),
    formatPercent: fraction => percent.format(fraction),
    formatBadgeCount: count =>
      count < RECENT_MESSAGE_COUNT
        ? number.format(count)
        : `${number.format(RECENT_MESSAGE_COUNT - 1)}+`,
    formatTime: timeMs => time.format(timeMs),
    formatDay(timeMs, nowMs) {
      if (isSameLocalDay(timeMs, nowMs)) {
        return t('time.today');
      }
      return isYesterday(timeMs, nowMs) ? t('time.yesterday') : longDate.format(timeMs);
    },
    formatListTime(timeMs, nowMs) {
      if (isSameLocalDay(timeMs, nowMs)) {
        return time.format(timeMs);
      }
      return isYesterday(timeMs, nowMs) ? t('time.yesterday') : shortDate.format(timeMs);
    },
    formatCalendarDate: date => utcLongDate.format(Date.parse(date)),
    formatTimer(durationMs) {
      const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
      return `${number.format(Math.floor(totalSeconds / 60))}:${twoDigits.format(totalSeconds % 60)}`;
    },
    formatDuration(durationMs) {
      if (durationMs > 2 * DAY_MS) {
        return t('time.days', { count: Math.ceil(durationMs / DAY_MS) });
      }
      if (durationMs > 2 * HOUR_MS) {
        return t('time.hours', { count: Math.ceil(durationMs / HOUR_MS) });
      }
      return t('time.minutes', { count: Math.max(1, Math.ceil(durationMs / MINUTE_MS)) });
    },
  };
}
