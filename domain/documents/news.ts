import type { Lean, NewsCategory } from '../news/categories';

/** An article as the brief lists it. */
export interface NewsArticle {
  title: string;
  description: string;
  url: string;
  /** The publisher's name. */
  source: string;
  /** The publisher's rating, or null if it has none. */
  lean: Lean | null;
  published_at: number;
}

/** news_items/{itemId} */
export interface NewsItem extends NewsArticle {
  feed_id: string;
  category: NewsCategory;
  /** When a refresh first found the article in its feed. */
  fetched_at: number;
  expires_at: number;
}

/** news_sections/{category}: the category's share of the brief, balanced and in display order. */
export interface NewsSection {
  category: NewsCategory;
  articles: NewsArticle[];
  /** When `articles` last changed. */
  updated_at: number;
}
