import { diffArrays } from 'diff';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export interface CorrectionSegment {
  kind: 'unchanged' | 'removed' | 'added';
  text: string;
}

const WORD_CHARACTER = /^[\p{L}\p{N}]/u;
// Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han do not separate words with spaces.
const UNSPACED_SCRIPT = /^[\u0e00-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;
// Bounds the quadratic diff. Beyond it, the correction is shown as a full replacement.
const MAX_EDIT_LENGTH = 400;

/** Splits `text` into words, or into grapheme clusters in scripts without spaces. */
function tokenizeText(text: string): string[] {
  const tokens: string[] = [];
  let isInWord = false;
  for (const grapheme of splitGraphemes(text.normalize('NFC'))) {
    const isWordPart = WORD_CHARACTER.test(grapheme) && !UNSPACED_SCRIPT.test(grapheme);
    tokens.push(isWordPart && isInWord ? `${tokens.pop()}${grapheme}` : grapheme);
    isInWord = isWordPart;
  }
  return tokens;
}

export function diffCorrection(original: string, corrected: string): CorrectionSegment[] {
  const changes = diffArrays(tokenizeText(original), tokenizeText(corrected), {
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (!changes) {
    return [
      { kind: 'removed', text: original },
      { kind: 'added', text: corrected },
    ];
  }
  return changes.map(({ added, removed, value }) => {
    const text = value.join('');
    if (added) {
      return { kind: 'added', text };
    }
    return { kind: removed ? 'removed' : 'unchanged', text };
  });
}
