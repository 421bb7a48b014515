import type { Interest } from '../catalog';

/** A story that fits several categories appears only in the first. */
export const NEWS_CATEGORIES = [
  'general',
  'politics',
  'business',
  'technology',
  'health',
  'nature',
  'science',
  'sport',
  'music',
  'film',
  'games',
  'books',
  'food',
  'travel',
  'art',
] as const;
export type NewsCategory = (typeof NEWS_CATEGORIES)[number];

export const LEANS = ['left', 'centre', 'right'] as const;
export type Lean = (typeof LEANS)[number];

export const CATEGORY_BY_INTEREST: Record<Interest, Exclude<NewsCategory, 'general'>> = {
  music: 'music',
  films: 'film',
  tv: 'film',
  anime: 'film',
  books: 'books',
  writing: 'books',
  video_games: 'games',
  board_games: 'games',
  football: 'sport',
  basketball: 'sport',
  cricket: 'sport',
  fitness: 'health',
  wellbeing: 'health',
  cooking: 'food',
  travel: 'travel',
  outdoors: 'nature',
  animals: 'nature',
  environment: 'nature',
  science: 'science',
  space: 'science',
  technology: 'technology',
  coding: 'technology',
  art: 'art',
  photography: 'art',
  fashion: 'art',
  dance: 'music',
  history: 'books',
  philosophy: 'books',
  politics: 'politics',
  business: 'business',
};
