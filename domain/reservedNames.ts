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
  'administrat',
  'administrador',
  'de?eteduser',
  'usuarioeliminado',
  'utilisateursupprime',
  '|a?guide',
  'guiaia',
  'guiadeia',
  'guideia',
];
const NON_LATIN_TERMS = [
  'मॉडरेटर',
  'एआईगाइड',
  'aiगाइड',
  'हटायागयाउपयोगकर्ता',
  'মডারেটর',
  'এআইগাইড',
  'aiগাইড',
  'মুছেফেলাব্যবহারকারী',
  'مشرف',
  'مرشدالذكاء',
  'مستخدممحذوف',
];
// Matched as whole words only, so that "Badminton" and "Modesty" are accepted.
const RESERVED_WORDS = new Set(['admin', 'mod', 'staff', 'support', 'official']);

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
  const foldedName = foldText(displayName);
  const compactName = foldedName.replace(/[^\p{L}\p{M}\p{N}@$]/gu, '');
  return (
    latinMatcher.hasMatch(compactName) ||
    /\bai\W*guide/.test(foldedName) ||
    NON_LATIN_TERMS.some(term => compactName.includes(term)) ||
    splitWords(foldedName).some(word => RESERVED_WORDS.has(word))
  );
}
