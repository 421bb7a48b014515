import type { Interest, LanguagePair } from '../../domain/catalog';

export const PREVIEW_PHONE_IDS = ['A', 'B'] as const;
export type PreviewPhoneId = (typeof PREVIEW_PHONE_IDS)[number];

export interface TestLogin {
  /** The preview phone that lists this login. */
  phoneId: PreviewPhoneId;
  description: string;
  email: string;
  /** In the range that the North American numbering plan reserves for fiction. */
  phoneNumber: string;
  displayName: string;
  age: number;
  bio: string;
  interests: Interest[];
  languages?: LanguagePair;
  isModerator?: boolean;
}

export const TEST_LOGINS: TestLogin[] = [
  {
    phoneId: 'A',
    description: 'Adult',
    email: 'maya@example.com',
    phoneNumber: '+12025550101',
    displayName: 'Maya',
    age: 29,
    bio: 'Night-shift baker. I will trade a bread recipe for a good album.',
    interests: ['music', 'cooking', 'books', 'travel'],
  },
  {
    phoneId: 'B',
    description: 'Adult',
    email: 'theo@example.com',
    phoneNumber: '+12025550102',
    displayName: 'Theo',
    age: 34,
    bio: 'New in town, with a telescope and too many records.',
    interests: ['music', 'space', 'cooking', 'history'],
  },
  {
    phoneId: 'A',
    description: 'Teen',
    email: 'juno@example.com',
    phoneNumber: '+12025550103',
    displayName: 'Juno',
    age: 15,
    bio: 'I draw comics in the margins of everything.',
    interests: ['anime', 'art', 'video_games'],
  },
  {
    phoneId: 'B',
    description: 'Teen',
    email: 'kai@example.com',
    phoneNumber: '+12025550104',
    displayName: 'Kai',
    age: 16,
    bio: 'Point guard. Making my first game, slowly.',
    interests: ['basketball', 'video_games', 'coding', 'anime'],
  },
  {
    phoneId: 'A',
    description: 'Learns Spanish',
    email: 'ellie@example.com',
    phoneNumber: '+12025550105',
    displayName: 'Ellie',
    age: 26,
    bio: 'Walking the Camino next spring. Please correct my verbs.',
    interests: ['travel', 'outdoors', 'films'],
    languages: { native: 'en', learning: 'es' },
  },
  {
    phoneId: 'B',
    description: 'Learns English',
    email: 'mateo@example.com',
    phoneNumber: '+12025550106',
    displayName: 'Mateo',
    age: 31,
    bio: 'De Valencia. I want to watch films without subtitles.',
    interests: ['films', 'football', 'travel'],
    languages: { native: 'es', learning: 'en' },
  },
  {
    phoneId: 'B',
    description: 'Moderator',
    email: 'rowan@example.com',
    phoneNumber: '+12025550107',
    displayName: 'Rowan',
    age: 41,
    bio: 'Gardener and crossword addict.',
    interests: ['environment', 'books', 'science'],
    isModerator: true,
  },
];
