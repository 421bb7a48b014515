import { collapseWhitespace } from '../../../domain/text';
import { MINUTE_MS } from '../../../domain/time';

const MAX_DATE_LENGTH = 64;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

// RFC 822's zones, and the European ones that the configured publishers may use.
const OFFSET_HOURS_BY_ZONE = new Map(
  Object.entries({
    z: 0,
    ut: 0,
    utc: 0,
    gmt: 0,
    est: -5,
    edt: -4,
    cst: -6,
    cdt: -5,
    mst: -7,
    mdt: -6,
    pst: -8,
    pdt: -7,
    bst: 1,
    cet: 1,
    cest: 2,
  }),
);

const DATE_PATTERNS = [
  // 2027-01-08
  /^(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)(?:[t ](?<time>.+))?$/,
  // Fri, 08 Jan 2027
  /^(?:[a-z]+,? ?)?(?<day>\d\d?)[ -](?<month>[a-z]{3,9})\.?[ -](?<year>\d{4}|\d\d)(?:,? (?<time>.+))?$/,
  // Friday, January 8, 2027
  /^(?:[a-z]+,? )?(?<month>[a-z]{3,9})\.? (?<day>\d\d?),? (?<year>\d{4})(?:,? (?<time>.+))?$/,
];
const TIME_PATTERN =
  /^(?<hour>[01]?\d|2[0-3]):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:[.,]\d+)?)? ?(?<meridiem>[ap]m)? ?(?<zone>\S+)(?: \(.+\))?$/;
const OFFSET_PATTERN = /^(?:gmt|utc)?(?<sign>[+-])(?<hours>[01]?\d):?(?<minutes>[0-5]\d)?$/;

function parseOffsetMinutes(zone: string): number | null {
  const offsetHours = OFFSET_HOURS_BY_ZONE.get(zone);
  if (offsetHours !== undefined) {
    return offsetHours * 60;
  }
  const fields = OFFSET_PATTERN.exec(zone)?.groups;
  if (!fields) {
    return null;
  }
  const offsetMinutes = Number(fields.hours) * 60 + Number(fields.minutes ?? 0);
  return fields.sign === '-' ? -offsetMinutes : offsetMinutes;
}

/** Returns the milliseconds from UTC midnight of the same calendar date to `time`. */
function parseTimeOfDay(time: string): number | null {
  const fields = TIME_PATTERN.exec(time)?.groups;
  const offsetMinutes = parseOffsetMinutes(fields?.zone ?? '');
  if (!fields || offsetMinutes === null) {
    return null;
  }
  const hour = fields.meridiem
    ? (Number(fields.hour) % 12) + (fields.meridiem === 'pm' ? 12 : 0)
    : Number(fields.hour);
  const localTimeMs = Date.UTC(1970, 0, 1, hour, Number(fields.minute), Number(fields.second ?? 0));
  return localTimeMs - offsetMinutes * MINUTE_MS;
}

/** Returns UTC midnight of the date in epoch milliseconds, or null if the date does not exist. */
function parseCalendarDate({ year = '', month = '', day }: Record<string, string>): number | null {
  const fullYear = Number(year.length === 2 ? `20${year}` : year);
  const monthIndex = /\d/.test(month) ? Number(month) - 1 : MONTH_NAMES.indexOf(month.slice(0, 3));
  const date = new Date(Date.UTC(fullYear, monthIndex, Number(day)));
  return date.getUTCMonth() === monthIndex ? date.getTime() : null;
}

/**
 * Converts an RFC 822 or ISO 8601 date to ISO text in UTC. Returns null for any other format and
 * for a time without a known zone. Date.parse would guess at those, using the server's own zone.
 */
export function parseFeedDate(text: string): string | null {
  const normalizedText = collapseWhitespace(text).toLowerCase();
  if (normalizedText.length > MAX_DATE_LENGTH) {
    return null;
  }
  const fields = DATE_PATTERNS.map(pattern => pattern.exec(normalizedText)?.groups).find(Boolean);
  if (!fields) {
    return null;
  }
  const dateMs = parseCalendarDate(fields);
  const timeMs = fields.time === undefined ? 0 : parseTimeOfDay(fields.time);
  return dateMs === null || timeMs === null ? null : new Date(dateMs + timeMs).toISOString();
}
