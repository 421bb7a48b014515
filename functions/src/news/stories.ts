import type { NewsArticle } from '../../../domain/documents/news';
import { foldText } from '../../../domain/text';
import { getUrlKey } from './articleUrl';

/** The Jaccard similarity of two titles' keywords at which they count as one story. */
const MIN_TITLE_SIMILARITY = 0.7;
const STOP_WORDS = new Set(
  'a an and are as at be by for from has have in is it its of on s that the to was with'.split(' '),
);

export interface StorySignature {
  urlKey: string;
  keywords: ReadonlySet<string>;
}

export function getStorySignature({
  title,
  url,
}: Pick<NewsArticle, 'title' | 'url'>): StorySignature {
  const tokens = foldText(title).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return {
    urlKey: getUrlKey(url),
    keywords: new Set(tokens.filter(token => !STOP_WORDS.has(token))),
  };
}

export function isSameStory(first: StorySignature, second: StorySignature): boolean {
  if (first.urlKey === second.urlKey) {
    return true;
  }
  const sharedCount = [...first.keywords].filter(keyword => second.keywords.has(keyword)).length;
  const unionCount = first.keywords.size + second.keywords.size - sharedCount;
  return unionCount > 0 && sharedCount / unionCount >= MIN_TITLE_SIMILARITY;
}
