import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// The longest emoji sequences are 15 UTF-16 code units. firestore.rules uses the same factor.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
const DECIMAL_DIGIT = /\p{Nd}/u;

/** True if `text` has at most `maxLength` grapheme clusters. Oversized text is not segmented. */
export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) {
    return true;
  }
  return (
    text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME && countGraphemes(text) <= maxLength
  );
}

/** Returns the first `maxLength` grapheme clusters of `text`. */
export function truncateText(text: string, maxLength: number): string {
  const prefix = text.slice(0, (maxLength + 1) * MAX_CODE_UNITS_PER_GRAPHEME);
  return [...splitGraphemes(prefix)].slice(0, maxLength).join('');
}

/** Removes zero-width characters, direction marks, fillers and the blank Braille pattern. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\p{Default_Ignorable_Code_Point}\u2800]/gu, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function isBlank(text: string): boolean {
  return removeInvisibleCharacters(text).trim() === '';
}

// Unicode encodes the digits of every script as contiguous runs from 0 to 9.
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

/** Replaces the decimal digits of any script with ASCII digits. */
export function toAsciiDigits(text: string): string {
  return text.replace(/(?![0-9])\p{Nd}/gu, digit => String(getDigitValue(digit)));
}

// These letters have no Unicode decomposition.
const LETTER_FOLDINGS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

/** Folds case, width, Latin accents, invisible characters and whitespace, for comparison only. */
export function foldText(text: string): string {
  const folded = removeInvisibleCharacters(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßøłđħıς]/g, letter => LETTER_FOLDINGS[letter] ?? letter)
    .replace(/([a-z])\p{M}+/gu, '$1')
    .normalize('NFC');
  return collapseWhitespace(folded);
}

/** Splits `text` at every character that is not a letter or a combining mark. */
export function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{M}]+/gu) ?? [];
}
