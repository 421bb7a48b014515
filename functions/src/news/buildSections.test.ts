import fc from 'fast-check';
import type { NewsArticle, NewsItem } from '../../../domain/documents/news';
import { LEANS, type Lean, type NewsCategory } from '../../../domain/news/categories';
import { DAY_MS } from '../../../domain/time';
import { buildSections, SECTION_ARTICLE_COUNT } from './buildSections';

const NOW_MS = Date.UTC(2027, 0, 8, 12);

function buildItem(title: string, overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    title,
    description: '',
    url: `https://news.test/${encodeURIComponent(title)}`,
    source: 'Gazette',
    lean: null,
    category: 'general',
    feed_id: 'feed',
    published_at: NOW_MS,
    fetched_at: NOW_MS,
    expires_at: NOW_MS + DAY_MS,
    ...overrides,
  };
}

function buildLeanItems(lean: Lean | null, itemCount: number, category: NewsCategory = 'general') {
  return Array.from({ length: itemCount }, (_, index) =>
    buildItem(`${lean}${index}`, { lean, category }),
  );
}

function getArticles(items: NewsItem[], category: NewsCategory = 'general', nowMs = NOW_MS) {
  return buildSections(items, nowMs).find(section => section.category === category)!.articles;
}

function countByLean(articles: NewsArticle[], leans: readonly (Lean | null)[] = LEANS) {
  return leans.map(lean => articles.filter(article => article.lean === lean).length);
}

describe.each(['general', 'politics'] as const)('balance in %s', category => {
  test.each(LEANS)('is even when the %s publishes ten times as much', prolificLean => {
    const items = LEANS.flatMap(lean =>
      buildLeanItems(lean, lean === prolificLean ? 30 : 3, category),
    );
    expect(countByLean(getArticles(items, category))).toEqual([2, 2, 2]);
  });

  test('leaves the section short when the other leans run out', () => {
    const items = LEANS.flatMap(lean => buildLeanItems(lean, lean === 'left' ? 10 : 1, category));
    expect(countByLean(getArticles(items, category))).toEqual([2, 1, 1]);
  });
});

describe('order', () => {
  test('unrated publishers fill the section after the leans run out', () => {
    const items = [...buildLeanItems('left', 1), ...buildLeanItems(null, 10)];
    expect(countByLean(getArticles(items), ['left', null])).toEqual([1, 5]);
  });

  test('each lean leads on one of three consecutive days', () => {
    const items = LEANS.flatMap(lean => buildLeanItems(lean, 2));
    const leadingLeans = [0, 1, 2].map(
      dayOffset => getArticles(items, 'general', NOW_MS + dayOffset * DAY_MS)[0]?.lean,
    );
    expect(new Set(leadingLeans)).toEqual(new Set(LEANS));
  });

  test('publishers of one lean alternate, each with its newest first', () => {
    const items = [
      buildItem('busy2', { source: 'Busy', published_at: NOW_MS - 2 }),
      buildItem('busy1', { source: 'Busy', published_at: NOW_MS - 1 }),
      buildItem('quiet', { source: 'Quiet', published_at: NOW_MS - 3 }),
    ];
    expect(getArticles(items).map(({ title }) => title)).toEqual(['busy1', 'quiet', 'busy2']);
  });
});

describe('repeats', () => {
  const original = buildItem('Atlantis reopens its harbour after long repairs', {
    url: 'https://news.test/story?id=1',
  });

  test.each([
    ['the same link', buildItem('Boats', { url: 'http://www.news.test/story/?id=1&utm_id=2#top' })],
    ['different punctuation', buildItem('ATLANTIS reopens its harbour, after “long” repairs')],
    ['one more word', buildItem('Atlantis finally reopens the harbour after long repairs')],
  ])('collapses a repeat with %s', (_name, repeat) => {
    expect(getArticles([original, repeat])).toHaveLength(1);
  });

  test.each([
    ['another query', buildItem('Boats', { url: 'https://news.test/story?id=2' })],
    ['the same subject', buildItem('Atlantis harbour master resigns')],
  ])('keeps a different story with %s', (_name, otherItem) => {
    expect(getArticles([original, otherItem])).toHaveLength(2);
  });

  test('a top story is not repeated in its category', () => {
    expect(getArticles([original, { ...original, category: 'travel' }], 'travel')).toEqual([]);
  });
});

describe('for any items', () => {
  // Titles come from a small set, so that repeats across leans and categories are common.
  const itemsArbitrary = fc
    .array(
      fc.record({
        title: fc.nat(25).map(storyIndex => `story${storyIndex}`),
        lean: fc.constantFrom<Lean | null>(...LEANS, null),
        category: fc.constantFrom<NewsCategory>('general', 'politics'),
        source: fc.constantFrom('Gazette', 'Herald', 'Courier'),
        published_at: fc.integer({ min: NOW_MS - 20, max: NOW_MS }),
      }),
      { maxLength: 60, size: 'max' },
    )
    .map(records => records.map((record, index) => buildItem(`item${index}`, record)));

  function assertProperty(predicate: (items: NewsItem[]) => void) {
    fc.assert(fc.property(itemsArbitrary, predicate), { seed: 1, numRuns: 300 });
  }

  test('the leans that a category has differ by at most one article', () => {
    assertProperty(items => {
      for (const { category, articles } of buildSections(items, NOW_MS)) {
        const availableLeans = LEANS.filter(lean =>
          items.some(item => item.category === category && item.lean === lean),
        );
        const counts = countByLean(articles, availableLeans);
        expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
      }
    });
  });

  test('no story appears twice', () => {
    assertProperty(items => {
      const articles = buildSections(items, NOW_MS).flatMap(section => section.articles);
      expect(new Set(articles.map(({ title }) => title)).size).toBe(articles.length);
    });
  });

  test('a section stays within its size', () => {
    assertProperty(items => {
      expect(getArticles(items).length).toBeLessThanOrEqual(SECTION_ARTICLE_COUNT);
    });
  });

  test('the order of the input does not matter', () => {
    assertProperty(items => {
      expect(buildSections([...items].reverse(), NOW_MS)).toEqual(buildSections(items, NOW_MS));
    });
  });
});
