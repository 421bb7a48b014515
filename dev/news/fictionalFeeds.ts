import { LEANS, NEWS_CATEGORIES, type Lean, type NewsCategory } from '../../domain/news/categories';
import { HOUR_MS, MINUTE_MS, toUtcDate } from '../../domain/time';
import type { Feed } from '../../functions/src/news/publishers';
import { HEADLINES } from './headlines';

const PUBLICATION_INTERVAL_MS = 47 * MINUTE_MS;
const DESCRIPTION = 'A made-up story for trying Porchlight. No publisher wrote it.';

const PUBLISHER_BY_LEAN: Record<Lean, string> = {
  left: 'Example Courier',
  centre: 'Sample Bulletin',
  right: 'Fiction Herald',
};

/** One feed for each category and lean, served by handleNewsRequest at `origin`. */
export function listFictionalFeeds(origin: string): Feed[] {
  return NEWS_CATEGORIES.flatMap(category =>
    LEANS.map(lean => ({
      publisher: PUBLISHER_BY_LEAN[lean],
      lean,
      category,
      url: `${origin}/news/feeds/${category}/${lean}`,
    })),
  );
}

function renderItem(category: NewsCategory, index: number, origin: string, nowMs: number): string {
  const publishedAt = nowMs - (nowMs % HOUR_MS) - index * PUBLICATION_INTERVAL_MS;
  // The date in the link makes it a new article each day, which replaces the expiring one.
  return `<item>
      <title>${HEADLINES[category][index]}</title>
      <link>${origin}/news/articles/${category}/${index}?edition=${toUtcDate(nowMs)}</link>
      <description>${DESCRIPTION}</description>
      <pubDate>${new Date(publishedAt).toUTCString()}</pubDate>
    </item>`;
}

/** Returns RSS with the feed's share of the headlines of its category. */
export function renderFeed(feed: Feed, origin: string, nowMs: number): string {
  const items = [...HEADLINES[feed.category].keys()]
    .filter(index => LEANS[index % LEANS.length] === feed.lean)
    .map(index => renderItem(feed.category, index, origin, nowMs));
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0">
  <channel>
    <title>Made-up ${feed.category} news</title>
    ${items.join('\n    ')}
  </channel>
</rss>`;
}

function renderPage(title: string, body: string): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>${title}</title>
  <style>
    body { margin: 24px 20px; background: #fff; color: #222; font: 18px/1.6 Georgia, serif; }
    h1 { font-size: 28px; line-height: 1.2; }
  </style>
  <main><h1>${title}</h1>${body}</main>
</html>`;
}

export function renderArticlePage(headline: string): string {
  return renderPage(
    headline,
    `<p>${DESCRIPTION}</p>
    <p>In a deployed app, the publisher’s own page appears here.</p>
    <p><a href="/news/articles/about">About these stories</a></p>`,
  );
}

export function renderAboutPage(): string {
  return renderPage(
    'About these stories',
    '<p>They come from your own computer. For real ones, run <code>npm run dev -- --live-news</code>.</p>',
  );
}
