import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { collapseWhitespace, removeInvisibleCharacters, toAsciiDigits } from './text';

// The longest input that libphonenumber-js parses.
const TYPED_MAX_LENGTH = 250;

// The keys that a phone dials after a pause (",") or a wait (";"), such as a menu choice or a PIN.
const DIALLING_SUFFIX = /(\d) ?[,;][\d ,;*#]*$/;

// Mexico retired its mobile (1, 044, 045) and long-distance (01) prefixes in 2019.
const RETIRED_MEXICAN_PREFIX = /^\+52(?:0?1|04[45])(?=\d{10}$)/;

const textEncoder = new TextEncoder();

function normalizeCharacters(typed: string): string {
  const folded = toAsciiDigits(removeInvisibleCharacters(typed).normalize('NFKC'));
  return collapseWhitespace(folded);
}

/**
 * Returns the E.164 form of a number as a person typed or saved it, or null if it is not a valid
 * number. `region` is the ISO 3166-1 code that applies to a number without a country code.
 */
export function toE164(typed: string, region: string): string | null {
  if (typed.length > TYPED_MAX_LENGTH) {
    return null;
  }
  const country = region.toUpperCase();
  let parsed = parsePhoneNumberFromString(
    normalizeCharacters(typed).replace(DIALLING_SUFFIX, '$1'),
    isSupportedCountry(country) ? country : undefined,
  );
  if (parsed && RETIRED_MEXICAN_PREFIX.test(parsed.number)) {
    parsed = parsePhoneNumberFromString(parsed.number.replace(RETIRED_MEXICAN_PREFIX, '+52'));
  }
  return parsed?.isValid() ? parsed.number : null;
}

/** Returns the SHA-256 of an E.164 number, in hexadecimal. */
export function hashPhoneNumber(e164: string): string {
  return bytesToHex(sha256(textEncoder.encode(e164)));
}

/** Wraps a number in a left-to-right isolate, so right-to-left text does not reorder its groups. */
export function isolatePhoneNumber(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Formats an E.164 number for display, as in "+1 201 555 0123". */
export function formatPhoneNumber(e164: string): string {
  return isolatePhoneNumber(parsePhoneNumberFromString(e164)?.formatInternational() ?? e164);
}

/** Parses a typed number to E.164. Without `region`, the number must have a country code. */
export function createPhoneNumberSchema(region = ''): z.ZodType<string, string> {
  return z
    .string('phone_invalid')
    .transform(typed => toE164(typed, region))
    .pipe(z.string('phone_invalid'));
}
