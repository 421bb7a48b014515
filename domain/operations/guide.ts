import { z } from 'zod';
import { MESSAGE_MAX_LENGTH } from '../limits';
import { isBlank, isWithinLength } from '../text';
import { emptySchema, limitPerHour, type OperationTable } from './definition';

// Excludes "_", which is reserved for the ids of the server's own messages.
const messageIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);

export const guideOperations = {
  /** Records that the member accepted the offer, by creating their AI conversation. Idempotent. */
  openGuideChat: {
    access: 'member',
    input: emptySchema,
    output: emptySchema,
    errors: [],
    rateLimit: limitPerHour(120),
  },
  /** Stores the message with its answer, or stores nothing. Idempotent for each `message_id`. */
  sendGuideMessage: {
    access: 'member',
    input: z.strictObject({
      message_id: messageIdSchema,
      body: z.string().refine(body => isWithinLength(body, MESSAGE_MAX_LENGTH) && !isBlank(body)),
    }),
    output: emptySchema,
    errors: ['guide_failed', 'guide_limit_reached'],
    rateLimit: limitPerHour(150),
  },
} as const satisfies OperationTable;
