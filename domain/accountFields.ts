/** Field rules shared by forms and the server. Each issue message is an ErrorCode. */
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { INTENTS, INTERESTS, LANGUAGES } from './catalog';
import {
  BIO_MAX_LENGTH,
  DISPLAY_NAME_MAX_LENGTH,
  DISPLAY_NAME_MIN_LENGTH,
  MAX_INTEREST_COUNT,
  REAL_NAME_MAX_LENGTH,
  VERIFICATION_CODE_LENGTH,
} from './limits';
import { containsObscenity } from './obscenity';
import { isReservedName } from './reservedNames';
import {
  collapseWhitespace,
  foldText,
  isBlank,
  isWithinLength,
  removeInvisibleCharacters,
  toAsciiDigits,
} from './text';

// Bounds the work that normalisation does on oversized input.
const RAW_FIELD_MAX_LENGTH = 4096;
const EMAIL_MAX_LENGTH = 254;

function createBoundedString(errorCode: string): z.ZodString {
  return z.string(errorCode).max(RAW_FIELD_MAX_LENGTH, { error: errorCode, abort: true });
}

// Direction overrides in a name would reorder the interface text around it.
function normalizeName(name: string): string {
  return collapseWhitespace(
    name.replace(/\p{Bidi_Control}/gu, '').replace(/\p{Cc}/gu, ' '),
  ).normalize('NFC');
}

function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

export const emailSchema = createBoundedString('email_invalid')
  .overwrite(email => removeInvisibleCharacters(email).normalize('NFKC').trim().toLowerCase())
  .max(EMAIL_MAX_LENGTH, 'email_invalid')
  .pipe(z.email('email_invalid'));

export const verificationCodeSchema = createBoundedString('code_malformed')
  .overwrite(code => toAsciiDigits(removeInvisibleCharacters(code)).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${VERIFICATION_CODE_LENGTH}}$`), 'code_malformed');

export const displayNameSchema = createBoundedString('display_name_length')
  .overwrite(normalizeName)
  .refine(
    name =>
      isWithinLength(name, DISPLAY_NAME_MAX_LENGTH) &&
      countGraphemes(foldText(name)) >= DISPLAY_NAME_MIN_LENGTH,
    { error: 'display_name_length', abort: true },
  )
  .refine(name => !isReservedName(name), 'display_name_reserved')
  .refine(name => !containsObscenity(name), 'display_name_obscene');

const bioSchema = createBoundedString('bio_too_long')
  .trim()
  .refine(bio => isWithinLength(bio, BIO_MAX_LENGTH), { error: 'bio_too_long', abort: true })
  .refine(bio => !containsObscenity(bio), 'bio_obscene');

export const privateDetailsSchema = z.strictObject({
  real_name: createBoundedString('real_name_too_long')
    .overwrite(normalizeName)
    .refine(name => !isBlank(name), 'real_name_required')
    .refine(name => isWithinLength(name, REAL_NAME_MAX_LENGTH), 'real_name_too_long'),
  birthdate: z.iso.date('birthdate_invalid'),
});

export const publicDetailsSchema = z.strictObject({
  display_name: displayNameSchema,
  bio: bioSchema,
});

const languagePairSchema = z
  .strictObject({
    native: z.enum(LANGUAGES, 'languages_required'),
    learning: z.enum(LANGUAGES, 'languages_required'),
  })
  .refine(pair => pair.native !== pair.learning, 'languages_identical');

export const topicsSchema = z
  .strictObject({
    intents: z.array(z.enum(INTENTS)).overwrite(removeDuplicates).min(1, 'intents_required'),
    interests: z
      .array(z.enum(INTERESTS))
      .overwrite(removeDuplicates)
      .min(1, 'interests_count')
      .max(MAX_INTEREST_COUNT, 'interests_count'),
    languages: languagePairSchema.nullable(),
  })
  .refine(topics => topics.languages !== null || !topics.intents.includes('language_practice'), {
    error: 'languages_required',
    path: ['languages'],
  });

export type PrivateDetails = z.output<typeof privateDetailsSchema>;
