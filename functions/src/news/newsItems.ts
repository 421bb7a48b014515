import { createHash } from 'node:crypto';
import type { NewsItem } from '../../../domain/documents/news';
import { DAY_MS } from '../../../domain/time';
import { getUrlKey } from './articleUrl';
import type { FeedArticle } from './parseFeed';
import type { Feed } from './publishers';

export const ITEM_TTL_MS = 3 * DAY_MS;
export const MAX_ITEMS_PER_FEED = 30;
const ID_LENGTH = 20;

/** Epoch milliseconds at which each article of a feed was first seen, by item id. */
export type FirstSeenTimes = Record<string, number>;

function hashToId(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, ID_LENGTH);
}

export function getFeedId(feed: Feed): string {
  return hashToId(feed.url);
}

export function getItemId({ feed_id, url }: Pick<NewsItem, 'feed_id' | 'url'>): string {
  return hashToId(`${feed_id} ${getUrlKey(url)}`);
}

/** Ties are broken by URL, so the result does not depend on the order of `items`. */
export function sortNewestFirst(items: NewsItem[]): NewsItem[] {
  return items.toSorted(
    (first, second) =>
      second.published_at - first.published_at || first.url.localeCompare(second.url, 'en'),
  );
}

/** An article with no date, or with a future date, is dated by when it was first seen. */
export function buildItems(
  feed: Feed,
  articles: FeedArticle[],
  firstSeenTimes: FirstSeenTimes,
  nowMs: number,
): NewsItem[] {
  const feedId = getFeedId(feed);
  return articles.map(({ title, description, url, published_at }) => {
    const fetchedAt = firstSeenTimes[getItemId({ feed_id: feedId, url })] ?? nowMs;
    const publishedAt = published_at ? Math.min(Date.parse(published_at), fetchedAt) : fetchedAt;
    return {
      title,
      description,
      url,
      source: feed.publisher,
      lean: feed.lean,
      category: feed.category,
      feed_id: feedId,
      published_at: publishedAt,
      fetched_at: fetchedAt,
      expires_at: publishedAt + ITEM_TTL_MS,
    };
  });
}

export function indexItemsById(items: NewsItem[]): Map<string, NewsItem> {
  return new Map(items.map(item => [getItemId(item), item]));
}

/** Returns the newest unexpired items of one feed. A downloaded item replaces its stored version. */
export function mergeItems(
  storedItems: NewsItem[],
  downloadedItems: NewsItem[],
  nowMs: number,
): NewsItem[] {
  const distinctItems = [...indexItemsById([...storedItems, ...downloadedItems]).values()];
  const unexpiredItems = distinctItems.filter(item => item.expires_at > nowMs);
  return sortNewestFirst(unexpiredItems).slice(0, MAX_ITEMS_PER_FEED);
}
