import { isWithinLength, truncateText } from '../text';

/** In grapheme clusters. */
export const GUIDE_REPLY_MAX_LENGTH = 800;

// A terminator counts only before whitespace and not after a digit, which excludes "3.5" and "2.".
const THROUGH_LAST_SENTENCE = /^.*(?:\D\.|[!?…।؟])["'”’»)]*(?=\s)/su;
const THROUGH_LAST_WORD = /^.*\S(?=\s)/su;

/** Cuts an overlong reply after a sentence or, with an ellipsis, after a word or a grapheme. */
export function truncateReply(reply: string): string {
  if (isWithinLength(reply, GUIDE_REPLY_MAX_LENGTH)) {
    return reply;
  }
  const prefix = truncateText(reply, GUIDE_REPLY_MAX_LENGTH - 1);
  const minLength = prefix.length / 2;

  const sentences = THROUGH_LAST_SENTENCE.exec(prefix)?.[0] ?? '';
  if (sentences.length >= minLength) {
    return sentences;
  }
  const words = THROUGH_LAST_WORD.exec(prefix)?.[0] ?? '';
  return `${words.length >= minLength ? words : prefix}…`;
}
