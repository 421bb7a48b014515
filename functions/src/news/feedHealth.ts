import pLimit from 'p-limit';
import { LEANS, NEWS_CATEGORIES } from '../../../domain/news/categories';
import { downloadFeed, MAX_CONCURRENT_DOWNLOADS, type DownloadPorts } from './downloadFeed';
import { buildItems } from './newsItems';
import type { Feed } from './publishers';

interface FeedHealth {
  feed: Feed;
  /** "stale" means that the feed parses, but has no article recent enough for the brief. */
  status: 'ok' | 'stale' | 'failed';
  detail: string;
}

async function checkFeed(ports: DownloadPorts, feed: Feed): Promise<FeedHealth> {
  const startMs = ports.clock.now();
  const download = await downloadFeed(ports, feed.url);
  const nowMs = ports.clock.now();
  if (download.status === 'failed') {
    return { feed, status: 'failed', detail: download.reason };
  }
  if (download.status === 'not_modified') {
    return { feed, status: 'failed', detail: 'HTTP status 304 for an unconditional request' };
  }
  const items = buildItems(feed, download.articles, {}, nowMs);
  const recentCount = items.filter(item => item.expires_at > nowMs).length;
  const undatedCount = download.articles.filter(article => article.published_at === null).length;
  return {
    feed,
    status: recentCount > 0 ? 'ok' : 'stale',
    detail: `articles=${items.length} recent=${recentCount} undated=${undatedCount} duration_ms=${nowMs - startMs}`,
  };
}

/** Downloads `feeds` as the refresh does, without touching the database. */
export function checkFeeds(ports: DownloadPorts, feeds: Feed[]): Promise<FeedHealth[]> {
  return pLimit(MAX_CONCURRENT_DOWNLOADS).map(feeds, feed => checkFeed(ports, feed));
}

/** Lists the categories, and the leans within a category, whose every feed is unhealthy. */
function listCoverageGaps(results: FeedHealth[]): string[] {
  const isUnserved = (subset: FeedHealth[]): boolean =>
    subset.length > 0 && subset.every(({ status }) => status !== 'ok');

  return NEWS_CATEGORIES.flatMap(category => {
    const categoryResults = results.filter(({ feed }) => feed.category === category);
    if (isUnserved(categoryResults)) {
      return [`Category "${category}" has no healthy feed`];
    }
    return LEANS.filter(lean =>
      isUnserved(categoryResults.filter(({ feed }) => feed.lean === lean)),
    ).map(lean => `Category "${category}" has no healthy feed with lean "${lean}"`);
  });
}

export function formatHealthReport(results: FeedHealth[]): string {
  const feedLines = results.map(
    ({ feed, status, detail }) =>
      `${status.toUpperCase().padEnd(7)}${feed.publisher} (${feed.category}) ${feed.url}\n       ${detail}`,
  );
  const healthyCount = results.filter(({ status }) => status === 'ok').length;
  const summary = `${healthyCount} of ${results.length} feeds are healthy`;
  return [...feedLines, '', summary, ...listCoverageGaps(results)].join('\n');
}
