import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  pattern,
  RegExpMatcher,
  type MatchPayload,
} from 'obscenity';
import { foldText, splitWords } from './text';

// The obscenity package covers English only. These whole words cover the other five locales.
const NON_ENGLISH_WORDS = new Set(
  [
    'puta puto putas mierda pendejo pendeja gilipollas cabrón maricón follar verga chingar chinga',
    'putain pute salope connard connasse enculé encule nique niquer merde',
    'chutiya chutiye madarchod behenchod bhenchod bhosdike gandu चूतिया मादरचोद बहनचोद भोसड़ीके रंडी गांडू लंड चूत',
    'khanki bokachoda খানকি মাগি চোদা বোকাচোদা মাদারচোদ',
    'sharmuta sharmouta شرموطة شرموط قحبة منيوك كسمك',
  ].flatMap(words => splitWords(foldText(words))),
);

const dataset = new DataSet()
  .addAll(englishDataset)
  .addPhrase(phrase => phrase.addPattern(pattern`masturbat`));

const englishMatcher = new RegExpMatcher({
  ...dataset.build(),
  ...englishRecommendedTransformers,
});

// These are obscene inside any word. Other terms occur in real names, such as Harshit and Fukuda,
// so they count only as a whole word or with the affixes of an English compound.
const UNAMBIGUOUS_TERM =
  /fu+ck|n[i1]gg|b[i1]tch|wh[o0]re|puss[yi]|fagg|d[i1]ldo|porno|masturbat|ejaculat|orgasm/;
const COMPOUND_PREFIX = /^(big|huge|hard|hot|my|your|ur|suck|bull|horse|dog|dip|dumb|jack|fat)*$/;
const COMPOUND_SUFFIX =
  /^(s|z|e|y|ies|t?ty|t?ed|t?er|t?ing?|head|hole|face|bag|wad|sucker|licker|lover|pic|boy|girl|lord)*$/;

function isObsceneInContext(text: string, { startIndex, endIndex }: MatchPayload): boolean {
  const prefix =
    text
      .slice(0, startIndex)
      .split(/[^a-z]/)
      .at(-1) ?? '';
  const suffix = /^[a-z]*/.exec(text.slice(endIndex + 1))?.[0] ?? '';
  const word = text.slice(startIndex - prefix.length, endIndex + 1 + suffix.length);
  const isLastLetterRepeated = [...suffix].every(letter => letter === text[endIndex]);
  const isCompound =
    COMPOUND_PREFIX.test(prefix) && (isLastLetterRepeated || COMPOUND_SUFFIX.test(suffix));
  return isCompound || UNAMBIGUOUS_TERM.test(word);
}

export function containsObscenity(text: string): boolean {
  // A number on its own is not leetspeak, and "xx" around a name is decoration.
  const foldedText = foldText(text).replace(/\b\d+\b|\bxx|xx\b/g, ' ');
  return (
    englishMatcher.getAllMatches(foldedText).some(match => isObsceneInContext(foldedText, match)) ||
    splitWords(foldedText).some(word => NON_ENGLISH_WORDS.has(word))
  );
}
