import {
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';
import { foldText, splitWords } from './text';

// Matched anywhere in a name, ignoring separators. "?" stands for any one character, because
// "l", "I" and "1" look alike.
const LATIN_PATTERNS = [
  'porch??ght',
  'moderator',
  'moderador',
  'moderateur',
  'moderatrice',
  'moderation',
  'moderacion',
  'administrat',
  'administrador',
  'de?eteduser',
  'usuarioeliminado',
  'utilisateursupprime',
  'comptesupprime',
  '|a?guide',
  'guiaia',
  'guiadeia',
  'guideia',
];
const NON_LATIN_TERMS = [
  'पोर्चलाइट',
  'मॉडरेटर',
  'एआईगाइड',
  'aiगाइड',
  'हटायागयाउपयोगकर्ता',
  'পোর্চলাইট',
  'মডারেটর',
  'এআইগাইড',
  'aiগাইড',
  'মুছেফেলাব্যবহারকারী',
  'بورشلايت',
  'مرشدالذكاء',
  'مستخدممحذوف',
];
// Matched as whole words only, so that "Badminton" and "Modesty" are accepted.
const RESERVED_WORDS = new Set(['admin', 'mod', 'staff', 'support', 'official']);
// "Moderator" must start a word: without separators, it also occurs in the name "كريم شرف".
const ARABIC_MODERATOR_PATTERN = /^(ال)?مشرف/;
// Vowel marks and the tatweel (U+0640) are optional and do not change the word.
const ARABIC_OPTIONAL_CHARACTERS = /[\u064b-\u0652]|\u0640/g;

const latinMatcher = new RegExpMatcher({
  blacklistedTerms: LATIN_PATTERNS.map((pattern, id) => ({
    id,
    pattern: parseRawPattern(pattern),
  })),
  blacklistMatcherTransformers: [
    resolveConfusablesTransformer(),
    resolveLeetSpeakTransformer(),
    toAsciiLowerCaseTransformer(),
  ],
});

/** True if `displayName` impersonates the app, a moderator, the AI guide or a deleted user. */
export function isReservedName(displayName: string): boolean {
  const foldedName = foldText(displayName).replace(ARABIC_OPTIONAL_CHARACTERS, '');
  const compactName = foldedName.replace(/[^\p{L}\p{M}\p{N}@$]/gu, '');
  return (
    latinMatcher.hasMatch(compactName) ||
    /\bai\W*guide/.test(foldedName) ||
    NON_LATIN_TERMS.some(term => compactName.includes(term)) ||
    splitWords(foldedName).some(
      word => RESERVED_WORDS.has(word) || ARABIC_MODERATOR_PATTERN.test(word),
    )
  );
}
