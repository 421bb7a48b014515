import type { IncomingMessage, ServerResponse } from 'node:http';
import { NEWS_CATEGORIES } from '../../domain/news/categories';
import {
  listFictionalFeeds,
  renderAboutPage,
  renderArticlePage,
  renderFeed,
} from './fictionalFeeds';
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
  const origin = `http://${request.headers.host}`;
  const feed = listFictionalFeeds(origin).find(({ url }) => url === origin + path);
  if (feed) {
    response.writeHead(200, { 'Content-Type': 'application/rss+xml; charset=utf-8' });
    response.end(renderFeed(feed, origin, Date.now()));
    return true;
  }
  const page = PAGE_BY_PATH.get(path);
  if (page) {
    response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(page);
    return true;
  }
  return false;
}
