import type { NewsArticle, NewsItem, NewsSection } from '../../../domain/documents/news';
import { LEANS, NEWS_CATEGORIES, type Lean } from '../../../domain/news/categories';
import { DAY_MS } from '../../../domain/time';
import { sortNewestFirst } from './newsItems';
import { getStorySignature, isSameStory, type StorySignature } from './stories';

export const SECTION_ARTICLE_COUNT = 6;

export type SectionContent = Omit<NewsSection, 'updated_at'>;

/** The first lean gets the lead story and wins repeats, so it rotates with the UTC day. */
function getLeanOrder(nowMs: number): Lean[] {
  const offset = Math.floor(nowMs / DAY_MS) % LEANS.length;
  return [...LEANS.slice(offset), ...LEANS.slice(0, offset)];
}

/** Orders `items` as every publisher's newest, then every publisher's second newest, and so on. */
function interleavePublishers(items: NewsItem[]): NewsItem[] {
  const countBySource = new Map<string, number>();
  const rankedItems = sortNewestFirst(items).map(item => {
    const rank = countBySource.get(item.source) ?? 0;
    countBySource.set(item.source, rank + 1);
    return { item, rank };
  });
  return rankedItems.sort((first, second) => first.rank - second.rank).map(({ item }) => item);
}

/** Dequeues up to the first item that is not in `usedStories`, and appends its story to them. */
function takeUnusedStory(queue: NewsItem[], usedStories: StorySignature[]): NewsItem | null {
  for (let item = queue.shift(); item; item = queue.shift()) {
    const signature = getStorySignature(item);
    if (!usedStories.some(usedStory => isSameStory(usedStory, signature))) {
      usedStories.push(signature);
      return item;
    }
  }
  return null;
}

/**
 * Round-robin over the leans that `items` has, with one more turn for unrated publishers. After a
 * round in which one lean had nothing left, all leans stop, so their counts differ by at most one.
 */
function selectBalancedItems(
  items: NewsItem[],
  leanOrder: Lean[],
  usedStories: StorySignature[],
): NewsItem[] {
  const selectedItems: NewsItem[] = [];
  let turns = [...leanOrder, null]
    .map(lean => ({ lean, queue: interleavePublishers(items.filter(item => item.lean === lean)) }))
    .filter(({ queue }) => queue.length > 0);

  while (turns.length > 0) {
    const exhaustedLeans = new Set<Lean | null>();
    for (const { lean, queue } of turns) {
      if (selectedItems.length === SECTION_ARTICLE_COUNT) {
        return selectedItems;
      }
      const item = takeUnusedStory(queue, usedStories);
      if (item) {
        selectedItems.push(item);
      } else {
        exhaustedLeans.add(lean);
      }
    }
    const isAnyLeanExhausted = LEANS.some(lean => exhaustedLeans.has(lean));
    turns = turns.filter(({ lean }) =>
      lean === null ? !exhaustedLeans.has(null) : !isAnyLeanExhausted,
    );
  }
  return selectedItems;
}

function toArticle({ title, description, url, source, lean, published_at }: NewsItem): NewsArticle {
  return { title, description, url, source, lean, published_at };
}

/**
 * Returns one section for every category. No story appears twice across the sections, so the app
 * shows any subset of them without filtering, which would upset the balance.
 */
export function buildSections(items: NewsItem[], nowMs: number): SectionContent[] {
  const leanOrder = getLeanOrder(nowMs);
  const usedStories: StorySignature[] = [];
  return NEWS_CATEGORIES.map(category => {
    const categoryItems = items.filter(item => item.category === category);
    const articles = selectBalancedItems(categoryItems, leanOrder, usedStories).map(toArticle);
    return { category, articles };
  });
}
