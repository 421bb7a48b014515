import { INTERESTS } from '../../../domain/catalog';
import { CATEGORY_BY_INTEREST, LEANS } from '../../../domain/news/categories';
import { FEEDS } from './publishers';

test('every interest leads to a category that has a feed', () => {
  const unservedInterests = INTERESTS.filter(
    interest => !FEEDS.some(feed => feed.category === CATEGORY_BY_INTEREST[interest]),
  );
  expect(unservedInterests).toEqual([]);
});

test.each(['general', 'politics'])('%s has a feed of every lean', category => {
  const leans = FEEDS.filter(feed => feed.category === category).map(feed => feed.lean);
  expect(new Set(leans)).toEqual(new Set(LEANS));
});

test('feed URLs are distinct', () => {
  expect(new Set(FEEDS.map(feed => feed.url)).size).toBe(FEEDS.length);
});

test('feeds are requested over https', () => {
  expect(FEEDS.filter(feed => new URL(feed.url).protocol !== 'https:')).toEqual([]);
});
