import { isDeepStrictEqual } from 'node:util';
import { Timestamp } from 'firebase-admin/firestore';
import type { NewsItem, NewsSection } from '../../../domain/documents/news';
import { getCollection, getTimestamp, type Collection, type Stored } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { SectionContent } from './buildSections';
import type { CacheValidators } from './downloadFeed';
import { indexItemsById, type FirstSeenTimes } from './newsItems';

export type NewsContext = Pick<ServerContext, 'db' | 'clock' | 'fetchFeed'>;

/** news_feeds/{feedId}: the result of the last download. Only the server reads it. */
interface FeedState {
  validators: CacheValidators;
  first_seen_times: FirstSeenTimes;
}

export interface FeedRecord {
  /** Undefined until the first successful download. */
  state: FeedState | undefined;
  items: NewsItem[];
}

function getFeedStates(context: NewsContext): Collection<FeedState> {
  return getCollection(context, 'news_feeds');
}

function getNewsItems(context: NewsContext): Collection<NewsItem> {
  return getCollection(context, 'news_items');
}

function getNewsSections(context: NewsContext): Collection<NewsSection> {
  return getCollection(context, 'news_sections');
}

function serializeItem(item: NewsItem): Stored<NewsItem> {
  return {
    ...item,
    published_at: Timestamp.fromMillis(item.published_at),
    fetched_at: Timestamp.fromMillis(item.fetched_at),
    expires_at: Timestamp.fromMillis(item.expires_at),
  };
}

function deserializeItem(item: Stored<NewsItem>): NewsItem {
  return {
    ...item,
    published_at: item.published_at.toMillis(),
    fetched_at: item.fetched_at.toMillis(),
    expires_at: item.expires_at.toMillis(),
  };
}

export async function loadFeedRecord(context: NewsContext, feedId: string): Promise<FeedRecord> {
  const [stateSnapshot, itemsSnapshot] = await Promise.all([
    getFeedStates(context).doc(feedId).get(),
    getNewsItems(context).where('feed_id', '==', feedId).get(),
  ]);
  return {
    state: stateSnapshot.data(),
    items: itemsSnapshot.docs.map(snapshot => deserializeItem(snapshot.data())),
  };
}

/**
 * Writes the difference between `previous` and `next` in one batch. Validators saved without their
 * items would make the publisher answer 304 for articles that were never stored.
 */
export async function saveFeedRecord(
  context: NewsContext,
  feedId: string,
  previous: FeedRecord,
  next: FeedRecord,
): Promise<void> {
  const batch = context.db.batch();
  const previousItems = indexItemsById(previous.items);
  const nextItems = indexItemsById(next.items);
  for (const [itemId, item] of nextItems) {
    if (!isDeepStrictEqual(item, previousItems.get(itemId))) {
      batch.set(getNewsItems(context).doc(itemId), serializeItem(item));
    }
  }
  for (const itemId of previousItems.keys()) {
    if (!nextItems.has(itemId)) {
      batch.delete(getNewsItems(context).doc(itemId));
    }
  }
  if (next.state && !isDeepStrictEqual(next.state, previous.state)) {
    batch.set(getFeedStates(context).doc(feedId), next.state);
  }
  await batch.commit();
}

/** Writes the changed sections in one batch, so a story that moves is never in two of them. */
export async function saveSections(
  context: NewsContext,
  sections: SectionContent[],
): Promise<void> {
  const { docs } = await getNewsSections(context).get();
  const storedArticles = new Map(docs.map(snapshot => [snapshot.id, snapshot.data().articles]));
  const batch = context.db.batch();
  for (const section of sections) {
    if (!isDeepStrictEqual(section.articles, storedArticles.get(section.category))) {
      batch.set(getNewsSections(context).doc(section.category), {
        ...section,
        updated_at: getTimestamp(context),
      });
    }
  }
  await batch.commit();
}
