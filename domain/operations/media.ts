import { z } from 'zod';
import { documentIdSchema, emptySchema, limitPerHour, type OperationTable } from './definition';

const mediaKeySchema = z.string().max(512);

export const signedUrlSchema = z.object({ url: z.string(), expires_at: z.number() });

export const mediaOperations = {
  createUploadUrl: {
    access: 'member',
    input: z.strictObject({
      key: mediaKeySchema,
      mime_type: z.string().max(100),
      size_bytes: z.int().positive(),
    }),
    /** `url` is null if the key is already stored, so a retry after a lost response succeeds. */
    output: z.object({ url: z.string().nullable() }),
    errors: [
      'conversation_closed',
      'friends_only',
      'adults_only',
      'media_too_large',
      'media_invalid',
    ],
    rateLimit: limitPerHour(600),
  },
  createDownloadUrl: {
    access: 'member',
    input: z.strictObject({ key: mediaKeySchema }),
    output: signedUrlSchema,
    errors: ['media_too_large', 'media_invalid'],
    rateLimit: limitPerHour(3000),
  },
  deleteUnsentMedia: {
    access: 'member',
    input: z.strictObject({ key: mediaKeySchema }),
    output: emptySchema,
    errors: [],
    rateLimit: limitPerHour(600),
  },
  sendPhoto: {
    access: 'member',
    input: z.strictObject({ conversation_id: documentIdSchema, message_id: documentIdSchema }),
    output: emptySchema,
    errors: [
      'conversation_closed',
      'friends_only',
      'adults_only',
      'media_too_large',
      'media_invalid',
    ],
    rateLimit: limitPerHour(300),
  },
} as const satisfies OperationTable;
