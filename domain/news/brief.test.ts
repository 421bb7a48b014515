import fc from 'fast-check';
import { INTERESTS } from '../catalog';
import type { NewsSection } from '../documents/news';
import { MAX_INTEREST_COUNT } from '../limits';
import { buildBrief } from './brief';
import { NEWS_CATEGORIES, type NewsCategory } from './categories';

function buildSection(category: NewsCategory, overrides: Partial<NewsSection> = {}): NewsSection {
  const article = {
    title: category,
    description: '',
    url: `https://news.test/${category}`,
    source: 'Gazette',
    lean: null,
    published_at: 1,
  };
  return { category, articles: [article], updated_at: 1, ...overrides };
}

const ALL_SECTIONS = NEWS_CATEGORIES.map(category => buildSection(category));
const interestsArbitrary = fc.shuffledSubarray([...INTERESTS], { maxLength: MAX_INTEREST_COUNT });

test('puts Top stories first, then follows the order of the interests', () => {
  const brief = buildBrief(['travel', 'politics'], ALL_SECTIONS);
  expect(brief?.groups.map(group => group.category)).toEqual(['general', 'travel', 'politics']);
});

test('interests of one category share a group', () => {
  const brief = buildBrief(['football', 'cricket'], ALL_SECTIONS);
  expect(brief?.groups).toMatchObject([
    { category: 'general', interests: [] },
    { category: 'sport', interests: ['football', 'cricket'] },
  ]);
});

test('is dated by the newest of its own sections', () => {
  const sections = [
    buildSection('general', { updated_at: 10 }),
    buildSection('music', { updated_at: 20 }),
    buildSection('sport', { updated_at: 30 }),
  ];
  expect(buildBrief(['music'], sections)?.updatedAt).toBe(20);
});

test('is null before the first refresh', () => {
  expect(buildBrief(['music'], [])).toBeNull();
});

test('is null when all of its sections are empty', () => {
  const sections = [buildSection('general', { articles: [] }), buildSection('sport')];
  expect(buildBrief(['music'], sections)).toBeNull();
});

test('every interest belongs to exactly one group', () => {
  fc.assert(
    fc.property(interestsArbitrary, interests => {
      const groups = buildBrief(interests, ALL_SECTIONS)!.groups;
      expect(groups.flatMap(group => group.interests).sort()).toEqual([...interests].sort());
    }),
    { seed: 1 },
  );
});
