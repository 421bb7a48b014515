import type { IncomingMessage, ServerResponse } from 'node:http';
import { NEWS_CATEGORIES } from '../../domain/news/categories';
import { FEEDS } from '../../functions/src/news/publishers';
import { getLocalFeedPath } from './createLocalFetchFeed';
import { renderAboutPage, renderArticlePage, renderFeed } from './fictionalFeeds';
import { HEADLINES } from './headlines';

const PAGE_BY_PATH = new Map([
  ['/news/articles/about', renderAboutPage()],
  ...NEWS_CATEGORIES.flatMap(category =>
    HEADLINES[category].map((headline, index): [string, string] => [
      `/news/articles/${category}/${index}`,
      renderArticlePage(headline),
    ]),
  ),
]);

/** Serves the made-up feeds and article pages. Returns false if the path is neither. */
export function handleNewsRequest(request: IncomingMessage, response: ServerResponse): boolean {
  const [path = ''] = (request.url ?? '').split('?');
  const feed = FEEDS.find(({ url }) => getLocalFeedPath(url) === path);
  if (feed) {
    response.writeHead(200, { 'Content-Type': 'application/rss+xml; charset=utf-8' });
    response.end(renderFeed(feed, `http://${request.headers.host}`, Date.now()));
    return true;
  }
  const page = PAGE_BY_PATH.get(path);
  if (page) {
    response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(page);
    return true;
  }
  return false;
}
