import type { Interest } from '../catalog';
import type { NewsArticle, NewsSection } from '../documents/news';
import { CATEGORY_BY_INTEREST, type NewsCategory } from './categories';

export interface BriefGroup {
  category: NewsCategory;
  /** The member's interests that lead to `category`. Empty for Top stories. */
  interests: Interest[];
  articles: NewsArticle[];
}

export interface Brief {
  groups: BriefGroup[];
  /** The latest change to any of the groups, in epoch milliseconds. */
  updatedAt: number;
}

/** Returns Top stories, then the distinct categories of `interests` in their order. */
function getBriefCategories(interests: readonly Interest[]): NewsCategory[] {
  return ['general', ...new Set(interests.map(interest => CATEGORY_BY_INTEREST[interest]))];
}

/** Returns one member's brief, or null if none of their categories has an article. */
export function buildBrief(
  interests: readonly Interest[],
  sections: readonly NewsSection[],
): Brief | null {
  const briefSections = getBriefCategories(interests).flatMap(category =>
    sections.filter(section => section.category === category),
  );
  if (briefSections.every(section => section.articles.length === 0)) {
    return null;
  }
  return {
    groups: briefSections.map(({ category, articles }) => ({
      category,
      interests: interests.filter(interest => CATEGORY_BY_INTEREST[interest] === category),
      articles,
    })),
    updatedAt: Math.max(...briefSections.map(section => section.updated_at)),
  };
}
