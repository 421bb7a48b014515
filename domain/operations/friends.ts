import { z } from 'zod';
import { verificationCodeSchema } from '../accountFields';
import { LOCALES } from '../catalog';
import { createPhoneNumberSchema } from '../phone';
import { DAY_MS } from '../time';
import { documentIdSchema, emptySchema, limitPerHour, type OperationTable } from './definition';

export const MAX_HASHES_PER_REQUEST = 1000;

const phoneHashSchema = z.string().regex(/^[0-9a-f]{64}$/);
const phoneNumberSchema = createPhoneNumberSchema();
const otherMemberSchema = z.strictObject({ user_id: documentIdSchema });

const matchedContactSchema = z.object({
  phone_hash: z.string(),
  user_id: z.string(),
  display_name: z.string(),
});

export type MatchedContact = z.output<typeof matchedContactSchema>;

export const friendOperations = {
  sendFriendRequest: {
    access: 'member',
    input: z.strictObject({ conversation_id: documentIdSchema }),
    output: emptySchema,
    errors: ['conversation_closed', 'friend_unavailable', 'friend_age_group', 'friend_cooldown'],
    rateLimit: limitPerHour(100),
  },
  acceptFriendRequest: {
    access: 'member',
    input: otherMemberSchema,
    output: emptySchema,
    errors: ['conversation_closed', 'friend_unavailable', 'friend_age_group'],
    rateLimit: limitPerHour(300),
  },
  declineFriendRequest: {
    access: 'member',
    input: otherMemberSchema,
    output: emptySchema,
    errors: [],
    rateLimit: limitPerHour(300),
  },
  // Unfriends, or withdraws the caller's own request.
  removeFriend: {
    access: 'member',
    input: otherMemberSchema,
    output: emptySchema,
    errors: [],
    rateLimit: limitPerHour(300),
  },
  matchContacts: {
    access: 'member',
    input: z.strictObject({
      // The length is checked first, so an oversized array is refused without reading its items.
      phone_hashes: z.array(z.unknown()).max(MAX_HASHES_PER_REQUEST).pipe(z.array(phoneHashSchema)),
    }),
    output: z.object({ matches: z.array(matchedContactSchema) }),
    errors: [],
    rateLimit: limitPerHour(120),
  },
  addContact: {
    access: 'member',
    input: z.strictObject({ phone_hash: phoneHashSchema }),
    output: emptySchema,
    errors: ['contact_unavailable', 'friend_cooldown'],
    rateLimit: { maxCount: 100, windowMs: DAY_MS },
  },
  sendPhoneCode: {
    access: 'member',
    input: z.strictObject({ phone_number: phoneNumberSchema, locale: z.enum(LOCALES) }),
    output: emptySchema,
    errors: ['phone_invalid', 'phone_not_mobile', 'sms_failed'],
    rateLimit: limitPerHour(30),
  },
  verifyPhoneCode: {
    access: 'member',
    input: z.strictObject({ phone_number: phoneNumberSchema, code: verificationCodeSchema }),
    output: emptySchema,
    errors: [
      'phone_invalid',
      'phone_not_mobile',
      'code_malformed',
      'code_incorrect',
      'code_expired',
    ],
    rateLimit: limitPerHour(60),
  },
  removePhoneNumber: {
    access: 'member',
    input: emptySchema,
    output: emptySchema,
    errors: [],
    rateLimit: limitPerHour(30),
  },
} as const satisfies OperationTable;
