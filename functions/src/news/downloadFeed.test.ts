import { EventEmitter, once } from 'node:events';
import { gzipSync } from 'node:zlib';
import { buildRssFeed, buildRssItem } from '../../../test/fixtures/newsFeeds';
import {
  dropConnection,
  respondWithBody,
  respondWithStatus,
  sendEndlessBody,
  setUpPublisherServer,
} from '../../../test/fixtures/publisherServer';
import { ManualClock } from '../../../test/support/manualClock';
import { downloadFeed, FEED_TIMEOUT_MS, MAX_FEED_BYTES } from './downloadFeed';

const publishers = setUpPublisherServer();
const ports = { clock: new ManualClock(), fetchFeed: fetch };

const TIMEOUT_FAILURE = { status: 'failed', reason: `Timed out after ${FEED_TIMEOUT_MS} ms` };
const SIZE_FAILURE = {
  status: 'failed',
  reason: `The body exceeds the limit of ${MAX_FEED_BYTES} bytes`,
};

test('decodes the body with the charset of the Content-Type header', async () => {
  const body = Buffer.from(buildRssFeed(buildRssItem({ title: 'Café' })), 'latin1');
  const headers = { 'Content-Type': 'text/xml; Charset="ISO-8859-1"' };
  const url = publishers.setRoute('/feed', respondWithBody(body, headers));

  expect(await downloadFeed(ports, url)).toMatchObject({ articles: [{ title: 'Café' }] });
});

test('resolves relative links against the target of a redirect', async () => {
  const body = buildRssFeed(buildRssItem({ link: 'harbour' }));
  const targetUrl = publishers.setRoute('/moved/', respondWithBody(body));
  const url = publishers.setRoute('/feed', respondWithStatus(301, { Location: targetUrl }));

  expect(await downloadFeed(ports, url)).toMatchObject({
    articles: [{ url: `${targetUrl}harbour` }],
  });
});

test('reports the cause of a network failure', async () => {
  const url = publishers.setRoute('/feed', dropConnection);

  expect(await downloadFeed(ports, url)).toEqual({
    status: 'failed',
    reason: expect.stringMatching(/^fetch failed: .+/),
  });
});

test('stops reading an endless body at the size limit', async () => {
  const url = publishers.setRoute('/feed', sendEndlessBody);

  expect(await downloadFeed(ports, url)).toEqual(SIZE_FAILURE);
});

test('applies the size limit after decompression', async () => {
  const body = gzipSync(Buffer.alloc(MAX_FEED_BYTES + 1, ' '));
  const url = publishers.setRoute('/feed', respondWithBody(body, { 'Content-Encoding': 'gzip' }));

  expect(await downloadFeed(ports, url)).toEqual(SIZE_FAILURE);
});

test('times out when the headers never arrive', async () => {
  const events = new EventEmitter();
  const url = publishers.setRoute('/feed', () => events.emit('request'));

  const download = downloadFeed(ports, url);
  await once(events, 'request');
  await ports.clock.advance(FEED_TIMEOUT_MS);

  expect(await download).toEqual(TIMEOUT_FAILURE);
});

test('times out when the body stalls', async () => {
  const events = new EventEmitter();
  const url = publishers.setRoute('/feed', (_request, response) => response.write('<rss>'));
  const fetchFeed = (feedUrl: string, init: RequestInit) =>
    fetch(feedUrl, init).finally(() => events.emit('headers'));

  const download = downloadFeed({ ...ports, fetchFeed }, url);
  await once(events, 'headers');
  await ports.clock.advance(FEED_TIMEOUT_MS);

  expect(await download).toEqual(TIMEOUT_FAILURE);
});
