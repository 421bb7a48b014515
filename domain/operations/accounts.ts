import { z } from 'zod';
import {
  displayNameSchema,
  emailSchema,
  privateDetailsSchema,
  publicDetailsSchema,
  topicsSchema,
  verificationCodeSchema,
} from '../accountFields';
import { AGE_GROUPS } from '../age';
import { INTERESTS, LANGUAGES, LOCALES } from '../catalog';
import { documentIdSchema, emptySchema, limitPerHour, type OperationTable } from './definition';

const DISPLAY_NAME_ERRORS = [
  'display_name_length',
  'display_name_reserved',
  'display_name_obscene',
] as const;

const publicProfileSchema = z.object({
  id: z.string(),
  display_name: z.string(),
  bio: z.string(),
  age_group: z.enum(AGE_GROUPS),
  interests: z.array(z.enum(INTERESTS)),
  languages: z.object({ native: z.enum(LANGUAGES), learning: z.enum(LANGUAGES) }).nullable(),
});

export type PublicProfile = z.output<typeof publicProfileSchema>;

export const accountOperations = {
  // A school or a mobile carrier puts many members behind one IP address.
  sendSignInCode: {
    access: 'public',
    input: z.strictObject({ email: emailSchema, locale: z.enum(LOCALES) }),
    output: emptySchema,
    errors: ['email_invalid', 'mail_failed'],
    rateLimit: limitPerHour(60),
  },
  verifySignInCode: {
    access: 'public',
    input: z.strictObject({ email: emailSchema, code: verificationCodeSchema }),
    output: z.object({ custom_token: z.string() }),
    errors: ['email_invalid', 'code_malformed', 'code_incorrect', 'code_expired'],
    rateLimit: limitPerHour(300),
  },
  savePrivateDetails: {
    access: 'authenticated',
    input: privateDetailsSchema,
    output: emptySchema,
    errors: [
      'real_name_required',
      'real_name_too_long',
      'birthdate_invalid',
      'birthdate_already_set',
      'underage',
    ],
    rateLimit: limitPerHour(30),
  },
  checkDisplayName: {
    access: 'onboarding',
    input: z.strictObject({ display_name: displayNameSchema }),
    output: z.object({ available: z.boolean() }),
    errors: DISPLAY_NAME_ERRORS,
    rateLimit: limitPerHour(600),
  },
  savePublicDetails: {
    access: 'onboarding',
    input: publicDetailsSchema,
    output: emptySchema,
    errors: [...DISPLAY_NAME_ERRORS, 'display_name_taken', 'bio_too_long', 'bio_obscene'],
    rateLimit: limitPerHour(30),
  },
  saveTopics: {
    access: 'onboarding',
    input: topicsSchema,
    output: emptySchema,
    errors: ['intents_required', 'interests_count', 'languages_required', 'languages_identical'],
    rateLimit: limitPerHour(60),
  },
  getProfile: {
    access: 'member',
    input: z.strictObject({ user_id: documentIdSchema }),
    output: publicProfileSchema,
    errors: [],
    rateLimit: limitPerHour(1200),
  },
} as const satisfies OperationTable;
