import { foldText, splitWords } from '../../text';

const LETTER_VARIANTS: Record<string, string> = {
  أ: 'ا',
  إ: 'ا',
  آ: 'ا',
  ؤ: 'و',
  ى: 'ي',
  ة: 'ه',
  œ: 'oe',
  // Devanagari candrabindu, commonly typed as anusvara.
  '\u0901': '\u0902',
};
const LETTER_VARIANT = new RegExp(Object.keys(LETTER_VARIANTS).join('|'), 'g');
// Arabic vowel marks and tatweel, the nukta of Devanagari and Bengali, and Bengali candrabindu.
const OPTIONAL_MARK = /[\u064B-\u0652]|\u0640|\u093C|\u09BC|\u0981/g;

const LETTERS_BY_SYMBOL: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 'h',
  '@': 'a',
  $: 's',
};
const SYMBOL_BESIDE_LETTER = /[013457@$](?=[a-z])|(?<=[a-z])[013457@$]/g;

/** Folds the spellings that members use interchangeably. It applies to phrases and to text alike. */
export function foldSpelling(text: string): string {
  return foldText(text)
    .replace(/['’‘`ʼ]/g, '')
    .replace(OPTIONAL_MARK, '')
    .replace(LETTER_VARIANT, letter => LETTER_VARIANTS[letter] ?? letter)
    .replace(SYMBOL_BESIDE_LETTER, symbol => LETTERS_BY_SYMBOL[symbol] ?? symbol);
}

/** Returns the readings of `text` as space-separated words, with a space at each end. */
export function listReadings(text: string): string[] {
  const words = splitWords(foldSpelling(text)).join(' ');
  const readings = new Set([
    words,
    // A stretched letter stands for one letter ("diiiie") or for two ("killll").
    words.replace(/(\p{L})\1{2,}/gu, '$1'),
    words.replace(/(\p{L})\1{2,}/gu, '$1$1'),
    // A word that is spelled out ("s.e.x").
    words.replace(/\b[a-z]( [a-z]\b){2,}/g, letters => letters.replace(/ /g, '')),
  ]);
  return [...readings].map(reading => ` ${reading} `);
}
