import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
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

const englishMatcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

export function containsObscenity(text: string): boolean {
  const foldedText = foldText(text);
  return (
    englishMatcher.hasMatch(foldedText) ||
    splitWords(foldedText).some(word => NON_ENGLISH_WORDS.has(word))
  );
}
