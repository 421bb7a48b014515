import {
  displayNameSchema,
  emailSchema,
  publicDetailsSchema,
  topicsSchema,
  verificationCodeSchema,
} from './accountFields';
import { INTERESTS } from './catalog';

const getErrorCode = (schema, value) => schema.safeParse(value).error?.issues[0].message;

describe('displayNameSchema', () => {
  test.each([
    'Ana',
    'अनन्या',
    'তানভীর',
    'ليلى',
    '山田太郎',
    'Badminton Fan',
    'Modesty',
    'Essex Lad',
    'Cassandra',
    'Dickens',
    'Thai Guide',
    'Ai Tanaka',
    'Harshit',
    'Akshita',
    'Kshitij',
    'Analía',
    'Fukuda',
    'Scunthorpe',
    'Hancock',
    'Analyst',
    'Peacock',
    'Sam 455',
    '👨‍👩‍👧‍👦'.repeat(24),
  ])('accepts %s', name => {
    expect(getErrorCode(displayNameSchema, name)).toBeUndefined();
  });

  test.each([
    'ab',
    'a'.repeat(25),
    'a\u200b\u200b\u200b',
    '\u3164\u3164\u3164',
    '   ',
    'a'.repeat(1e6),
  ])('refuses the length of name %#', name => {
    expect(getErrorCode(displayNameSchema, name)).toBe('display_name_length');
  });

  test.each([
    'Porchlight Team',
    'P0rch1ight',
    'm o d e r a t o r',
    'Мoderator',
    'AI guide',
    'A.I. Guide',
    'Your AI Guide',
    'Deleted user',
    'ＡＤＭＩＮ',
    'Modérateur',
    'मॉडरेटर',
  ])('refuses %s as reserved', name => {
    expect(getErrorCode(displayNameSchema, name)).toBe('display_name_reserved');
  });

  test.each([
    'fuuuck you',
    'motherfucker',
    'BigDick69',
    'asshole',
    'a55hole',
    'bullshit',
    'shitttt',
    'xXshitXx',
    'sexy girl',
    'porn lover',
    'rapist',
    'slutty',
    'wanker',
    'retarded',
    'masturbation',
    'pornography',
    'boobs',
    'sh1thead',
    'f\u200buck',
    'La Puta',
    'मादरचोद',
  ])('refuses %s as obscene', name => {
    expect(getErrorCode(displayNameSchema, name)).toBe('display_name_obscene');
  });

  test('removes direction overrides and extra whitespace', () => {
    expect(displayNameSchema.parse('  \u202eSam\n Lee ')).toBe('Sam Lee');
  });
});

test('a bio is limited to 200 grapheme clusters', () => {
  const getBioError = length =>
    getErrorCode(publicDetailsSchema, { display_name: 'Sam', bio: '🇧🇩'.repeat(length) });

  expect([getBioError(200), getBioError(201)]).toEqual([undefined, 'bio_too_long']);
});

test.each([' Sam@Example.COM ', 'ｓａｍ＠example.com', '\u202asam@example.com\u202c'])(
  'the address %j is normalised',
  email => {
    expect(emailSchema.parse(email)).toBe('sam@example.com');
  },
);

test.each(['120 459', '120-459', '١٢٠٤٥٩', '१२०४५९', '১২০৪৫৯', '１２０４５９'])(
  'the code %s is normalised',
  code => {
    expect(verificationCodeSchema.parse(code)).toBe('120459');
  },
);

test.each([
  [{ intents: [] }, 'intents_required'],
  [{ interests: [] }, 'interests_count'],
  [{ interests: INTERESTS.slice(0, 11) }, 'interests_count'],
  [{ intents: ['language_practice'] }, 'languages_required'],
  [{ languages: { native: 'en', learning: 'en' } }, 'languages_identical'],
])('topics with %j fail with %s', (changes, expectedCode) => {
  expect(
    getErrorCode(topicsSchema, {
      intents: ['company'],
      interests: ['art'],
      languages: null,
      ...changes,
    }),
  ).toBe(expectedCode);
});
