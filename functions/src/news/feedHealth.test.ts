import type { RequestListener } from 'node:http';
import type { Lean } from '../../../domain/news/categories';
import { buildRssFeed, buildRssItem } from '../../../test/fixtures/newsFeeds';
import {
  respondWithBody,
  respondWithStatus,
  setUpPublisherServer,
} from '../../../test/fixtures/publisherServer';
import { ManualClock } from '../../../test/support/manualClock';
import { checkFeeds, formatHealthReport } from './feedHealth';
import type { Feed } from './publishers';

const publishers = setUpPublisherServer();
const ports = { clock: new ManualClock(Date.UTC(2027, 0, 8, 12)), fetchFeed: fetch };

function createFeed(lean: Lean, listener: RequestListener): Feed {
  const url = publishers.setRoute(`/${lean}`, listener);
  return { publisher: 'Gazette', category: 'politics', lean, url };
}

function respondWithArticle(pubDate: string) {
  return respondWithBody(buildRssFeed(buildRssItem({ pubDate })));
}

test.each([
  ['ok', 'articles=1 recent=1 undated=0', respondWithArticle('2027-01-08')],
  ['ok', 'articles=1 recent=1 undated=1', respondWithArticle('yesterday')],
  ['stale', 'articles=1 recent=0 undated=0', respondWithArticle('2026-01-08')],
  ['failed', 'HTTP status 403', respondWithStatus(403)],
  ['failed', 'not an RSS, RDF or Atom feed', respondWithBody('<html></html>')],
])('reports %s with "%s"', async (status, detail, listener) => {
  const results = await checkFeeds(ports, [createFeed('left', listener)]);

  expect(results).toMatchObject([{ status, detail: expect.stringContaining(detail) }]);
});

test('names a lean that a category has lost', async () => {
  const results = await checkFeeds(ports, [
    createFeed('left', respondWithArticle('2027-01-08')),
    createFeed('right', respondWithStatus(404)),
  ]);

  expect(formatHealthReport(results)).toContain(
    '1 of 2 feeds are healthy\nCategory "politics" has no healthy feed with lean "right"',
  );
});

test('names a category that has lost every feed', async () => {
  const results = await checkFeeds(ports, [createFeed('left', respondWithStatus(404))]);

  expect(formatHealthReport(results)).toMatch(/Category "politics" has no healthy feed$/);
});
