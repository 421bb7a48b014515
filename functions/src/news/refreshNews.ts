import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';
import type { NewsItem } from '../../../domain/documents/news';
import { buildSections } from './buildSections';
import { downloadFeed, MAX_CONCURRENT_DOWNLOADS, type FeedDownload } from './downloadFeed';
import { buildItems, getFeedId, getItemId, mergeItems } from './newsItems';
import {
  loadFeedRecord,
  saveFeedRecord,
  saveSections,
  type FeedRecord,
  type NewsContext,
} from './newsStore';
import type { Feed } from './publishers';

function applyDownload(
  feed: Feed,
  record: FeedRecord,
  download: FeedDownload,
  nowMs: number,
): FeedRecord {
  if (download.status !== 'downloaded') {
    return { state: record.state, items: mergeItems(record.items, [], nowMs) };
  }
  const items = buildItems(feed, download.articles, record.state?.first_seen_times ?? {}, nowMs);
  return {
    state: {
      validators: download.validators,
      first_seen_times: Object.fromEntries(items.map(item => [getItemId(item), item.fetched_at])),
    },
    items: mergeItems(record.items, items, nowMs),
  };
}

/** Returns the items that `feed` has in the database after the refresh. */
async function refreshFeed(context: NewsContext, feed: Feed): Promise<NewsItem[]> {
  const feedId = getFeedId(feed);
  const previousRecord = await loadFeedRecord(context, feedId);
  const download = await downloadFeed(context, feed.url, previousRecord.state?.validators);
  if (download.status === 'failed') {
    logger.warn(`Skipped the feed ${feed.url}: ${download.reason}`);
  }
  const nextRecord = applyDownload(feed, previousRecord, download, context.clock.now());
  await saveFeedRecord(context, feedId, previousRecord, nextRecord);
  return nextRecord.items;
}

/** Updates the stored items of every feed, then rebuilds the sections from them. */
export async function refreshNews(context: NewsContext, feeds: Feed[]): Promise<void> {
  const itemsByFeed = await pLimit(MAX_CONCURRENT_DOWNLOADS).map(feeds, feed =>
    refreshFeed(context, feed),
  );
  await saveSections(context, buildSections(itemsByFeed.flat(), context.clock.now()));
}
