import { SECOND_MS } from '../../../domain/time';
import type { ServerPorts } from '../ports';
import { parseFeed, type FeedArticle } from './parseFeed';

export const FEED_TIMEOUT_MS = 15 * SECOND_MS;
export const MAX_FEED_BYTES = 2 * 1024 * 1024;
export const MAX_CONCURRENT_DOWNLOADS = 8;
const HTTP_NOT_MODIFIED = 304;

export type DownloadPorts = Pick<ServerPorts, 'clock' | 'fetchFeed'>;

/** The response headers that make the next request conditional. */
export interface CacheValidators {
  etag: string | null;
  last_modified: string | null;
}

export type FeedDownload =
  | { status: 'downloaded'; articles: FeedArticle[]; validators: CacheValidators }
  | { status: 'not_modified' }
  | { status: 'failed'; reason: string };

function buildRequestHeaders(validators: CacheValidators | undefined): Headers {
  const headers = new Headers({
    Accept: 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8',
    'User-Agent': 'Porchlight/1.0 (feed reader)',
  });
  if (validators?.etag) {
    headers.set('If-None-Match', validators.etag);
  }
  if (validators?.last_modified) {
    headers.set('If-Modified-Since', validators.last_modified);
  }
  return headers;
}

/** Counts decompressed bytes as they arrive, because Content-Length can be absent or wrong. */
async function readBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_FEED_BYTES) {
      throw new Error(`The body exceeds the limit of ${MAX_FEED_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function readResponse(response: Response, requestUrl: string): Promise<FeedDownload> {
  const { status, ok, headers } = response;
  if (status === HTTP_NOT_MODIFIED) {
    return { status: 'not_modified' };
  }
  if (!ok) {
    return { status: 'failed', reason: `HTTP status ${status}` };
  }
  const articles = parseFeed({
    bytes: await readBody(response),
    url: response.redirected ? response.url : requestUrl,
    charset: headers.get('Content-Type')?.match(/charset="?([\w-]+)/i)?.[1],
  });
  const validators = { etag: headers.get('ETag'), last_modified: headers.get('Last-Modified') };
  return { status: 'downloaded', articles, validators };
}

/** fetch reports every network failure as "fetch failed", with the detail in `cause`. */
function describeError(error: unknown): string {
  const { message, cause } = error as { message: string; cause?: { message?: string } };
  return cause?.message ? `${message}: ${cause.message}` : message;
}

/** Requests and parses one feed. Never rejects. The timeout covers the headers and the body. */
export async function downloadFeed(
  { clock, fetchFeed }: DownloadPorts,
  url: string,
  validators?: CacheValidators,
): Promise<FeedDownload> {
  const controller = new AbortController();
  const cancelTimeout = clock.setTimer(
    () => controller.abort(new Error(`Timed out after ${FEED_TIMEOUT_MS} ms`)),
    FEED_TIMEOUT_MS,
  );
  try {
    const headers = buildRequestHeaders(validators);
    return await readResponse(await fetchFeed(url, { headers, signal: controller.signal }), url);
  } catch (error) {
    return { status: 'failed', reason: describeError(error) };
  } finally {
    cancelTimeout();
    // Releases the connection if the body was not read to its end.
    controller.abort();
  }
}
