import type { RequestListener } from 'node:http';
import * as logger from 'firebase-functions/logger';
import { handleNewsRequest } from '../../dev/news/feedServer';
import { listFictionalFeeds } from '../../dev/news/fictionalFeeds';
import type { NewsArticle } from '../../domain/documents/news';
import { LEANS, NEWS_CATEGORIES } from '../../domain/news/categories';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { FEED_TIMEOUT_MS } from '../../functions/src/news/downloadFeed';
import { ITEM_TTL_MS, MAX_ITEMS_PER_FEED } from '../../functions/src/news/newsItems';
import type { Feed } from '../../functions/src/news/publishers';
import { refreshNews } from '../../functions/src/news/refreshNews';
import { buildNestedEntityFeed, buildRssFeed, buildRssItem } from '../fixtures/newsFeeds';
import {
  dropConnection,
  respondWithBody,
  respondWithStatus,
  sendEndlessBody,
  setUpPublisherServer,
} from '../fixtures/publisherServer';
import { createTestServer, type TestServer } from '../support/testServer';

jest.mock('firebase-functions/logger');

const START_MS = Date.UTC(2027, 0, 8, 12);
const publishers = setUpPublisherServer();
let server: TestServer;

// The sections are shared by all members, so each test needs an empty database.
beforeEach(() => {
  server = createTestServer();
  server.fetchFeed = fetch;
  server.clock.resetTime(START_MS);
  jest.clearAllMocks();
});
afterEach(() => server.close());

function serveFeed(publisher: string, listener: RequestListener, fields: Partial<Feed> = {}): Feed {
  const url = publishers.setRoute(`/${publisher}`, listener);
  return { publisher, url, category: 'general', lean: null, ...fields };
}

function respondWithItems(...items: string[]) {
  return respondWithBody(buildRssFeed(...items));
}

function respondWithTitles(...titles: string[]) {
  return respondWithItems(...titles.map(title => buildRssItem({ title })));
}

async function getStoredItems() {
  const { docs } = await server.db.collection('news_items').get();
  return docs.map(snapshot => snapshot.data());
}

async function getSectionArticles(category = 'general'): Promise<NewsArticle[]> {
  return (await server.db.doc(`news_sections/${category}`).get()).get('articles');
}

async function getSectionTitles() {
  return (await getSectionArticles()).map(article => article.title).sort();
}

function waitForStoredItem() {
  return new Promise<void>(resolve => {
    const unsubscribe = server.db.collection('news_items').onSnapshot(snapshot => {
      if (!snapshot.empty) {
        unsubscribe();
        resolve();
      }
    });
  });
}

describe('storage', () => {
  test('an article is stored with its source, category and times', async () => {
    const item = buildRssItem({
      link: 'https://news.test/harbour',
      description: 'Boats are back.',
      pubDate: '2027-01-08T11:00:00Z',
    });

    await refreshNews(server, [serveFeed('Gazette', respondWithItems(item))]);

    const [storedItem] = await getStoredItems();
    expect(storedItem).toMatchObject({
      title: 'Harbour reopens',
      description: 'Boats are back.',
      url: 'https://news.test/harbour',
      source: 'Gazette',
      category: 'general',
    });
    expect(storedItem.published_at.toMillis()).toBe(START_MS - HOUR_MS);
    expect(storedItem.fetched_at.toMillis()).toBe(START_MS);
  });

  test('an unchanged feed causes no write', async () => {
    const feed = serveFeed('Gazette', respondWithTitles('Harbour', 'Bridge'));
    await refreshNews(server, [feed]);
    await server.clock.advance(HOUR_MS);
    const setDocument = jest.spyOn(Object.getPrototypeOf(server.db.batch()), 'set');

    await refreshNews(server, [feed]);

    expect(setDocument).not.toHaveBeenCalled();
  });

  test('a corrected title replaces the stored one', async () => {
    const link = 'https://news.test/harbour';
    for (const title of ['Harbour closes', 'Harbour opens']) {
      const listener = respondWithItems(buildRssItem({ title, link }));
      await refreshNews(server, [serveFeed('Gazette', listener)]);
    }

    expect(await getStoredItems()).toMatchObject([{ title: 'Harbour opens' }]);
  });

  test('only the newest items of a long feed are stored', async () => {
    const items = Array.from({ length: MAX_ITEMS_PER_FEED + 1 }, (_, ageHours) =>
      buildRssItem({
        title: `age${ageHours}`,
        pubDate: new Date(START_MS - ageHours * HOUR_MS).toUTCString(),
      }),
    );

    await refreshNews(server, [serveFeed('Gazette', respondWithItems(...items.reverse()))]);

    const titles = (await getStoredItems()).map(item => item.title);
    expect(titles).toHaveLength(MAX_ITEMS_PER_FEED);
    expect(titles).not.toContain(`age${MAX_ITEMS_PER_FEED}`);
  });

  test('a future date becomes the time at which the article was first seen', async () => {
    const item = buildRssItem({ pubDate: '2030-01-01T00:00:00Z' });

    await refreshNews(server, [serveFeed('Gazette', respondWithItems(item))]);

    expect(await getSectionArticles()).toMatchObject([{ published_at: START_MS }]);
  });

  test.each([
    ['ETag', 'if-none-match', '"v1"'],
    ['Last-Modified', 'if-modified-since', 'Fri, 08 Jan 2027 11:00:00 GMT'],
  ])('%s makes the next request conditional', async (responseHeader, requestHeader, value) => {
    const body = buildRssFeed(buildRssItem({ title: 'Harbour' }));
    await refreshNews(server, [
      serveFeed('Gazette', respondWithBody(body, { [responseHeader]: value })),
    ]);
    const listener = jest.fn(respondWithStatus(304));

    await refreshNews(server, [serveFeed('Gazette', listener)]);

    expect(listener.mock.calls[0][0].headers[requestHeader]).toBe(value);
    expect(await getSectionTitles()).toEqual(['Harbour']);
    expect(logger.warn).not.toHaveBeenCalled();
  });
});

describe('expiry', () => {
  test('the items of a dead feed expire', async () => {
    await refreshNews(server, [serveFeed('Gazette', respondWithTitles('Harbour'))]);
    await server.clock.advance(ITEM_TTL_MS);

    await refreshNews(server, [serveFeed('Gazette', respondWithStatus(500))]);

    expect(await getStoredItems()).toEqual([]);
    expect(await getSectionArticles()).toEqual([]);
  });

  test('an undated article that stays in its feed does not return after it expires', async () => {
    const feed = serveFeed('Gazette', respondWithTitles('Harbour'));
    for (const delayMs of [0, ITEM_TTL_MS, DAY_MS]) {
      await server.clock.advance(delayMs);
      await refreshNews(server, [feed]);
    }

    expect(await getStoredItems()).toEqual([]);
  });
});

describe('faulty feeds', () => {
  test.each([
    ['a server error', respondWithStatus(503)],
    ['a dropped connection', dropConnection],
    ['an HTML page', respondWithBody('<html><body>Moved</body></html>')],
    ['truncated XML', respondWithBody('<rss><channel><item><title>Half a head')],
    ['nested entities', respondWithBody(buildNestedEntityFeed())],
    ['an endless body', sendEndlessBody],
    // eslint-disable-next-line no-script-url
    ['a script link', respondWithItems(buildRssItem({ link: 'javascript:alert(1)' }))],
  ])('a feed with %s keeps its earlier items while another refreshes', async (_name, listener) => {
    await refreshNews(server, [serveFeed('Faulty', respondWithTitles('Earlier'))]);

    await refreshNews(server, [
      serveFeed('Faulty', listener),
      serveFeed('Healthy', respondWithTitles('Later')),
    ]);

    expect(await getSectionTitles()).toEqual(['Earlier', 'Later']);
  });

  test('another feed is stored while a slow one waits for its timeout', async () => {
    const refresh = refreshNews(server, [
      serveFeed('Slow', () => {}),
      serveFeed('Healthy', respondWithTitles('Harbour')),
    ]);

    await waitForStoredItem();
    await server.clock.advanceUntilSettled(refresh);

    expect(server.clock.now()).toBe(START_MS + FEED_TIMEOUT_MS);
    expect(await getSectionTitles()).toEqual(['Harbour']);
  });

  test('a skipped feed is logged with its URL and the reason', async () => {
    const feed = serveFeed('Faulty', respondWithStatus(503));

    await refreshNews(server, [feed]);

    expect(logger.warn).toHaveBeenCalledWith(`Skipped the feed ${feed.url}: HTTP status 503`);
  });
});

test.each(['general', 'politics'] as const)(
  '%s stays balanced when one lean publishes ten times as much',
  async category => {
    const feeds = LEANS.map(lean => {
      const length = lean === 'right' ? 40 : 4;
      const titles = Array.from({ length }, (_, index) => `${lean}${index}`);
      return serveFeed(lean, respondWithTitles(...titles), { lean, category });
    });

    await refreshNews(server, feeds);

    const leans = (await getSectionArticles(category)).map(article => article.lean);
    expect(leans.sort()).toEqual(['centre', 'centre', 'left', 'left', 'right', 'right']);
  },
);

test('the sweep fills every category from the development feeds', async () => {
  server.feeds = listFictionalFeeds('').map(feed => ({
    ...feed,
    url: publishers.setRoute(feed.url, handleNewsRequest),
  }));

  await server.runSweep('refreshNews');

  for (const category of NEWS_CATEGORIES) {
    expect(await getSectionArticles(category)).not.toEqual([]);
  }
});
