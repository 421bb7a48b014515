export const INTENTS = [
  'company',
  'shared_interest',
  'language_practice',
  'new_perspective',
] as const;
export type Intent = (typeof INTENTS)[number];

export const INTERESTS = [
  'music',
  'films',
  'tv',
  'anime',
  'books',
  'writing',
  'video_games',
  'board_games',
  'football',
  'basketball',
  'cricket',
  'fitness',
  'wellbeing',
  'cooking',
  'travel',
  'outdoors',
  'animals',
  'environment',
  'science',
  'space',
  'technology',
  'coding',
  'art',
  'photography',
  'fashion',
  'dance',
  'history',
  'philosophy',
  'politics',
  'business',
] as const;
export type Interest = (typeof INTERESTS)[number];

/** ISO 639-1 codes of the languages that members can practise. */
export const LANGUAGES = [
  'ar',
  'bn',
  'de',
  'en',
  'es',
  'fa',
  'fr',
  'hi',
  'id',
  'it',
  'ja',
  'ko',
  'nl',
  'pl',
  'pt',
  'ru',
  'sw',
  'ta',
  'th',
  'tr',
  'uk',
  'ur',
  'vi',
  'zh',
] as const;
export type Language = (typeof LANGUAGES)[number];

export interface LanguagePair {
  native: Language;
  learning: Language;
}

/** The languages that the interface is translated into. */
export const LOCALES = ['en', 'hi', 'es', 'fr', 'ar', 'bn'] as const;
export type Locale = (typeof LOCALES)[number];
