import { z } from 'zod';
import { documentIdSchema, emptySchema, limitPerHour, type OperationTable } from './definition';

export const conversationOperations = {
  endConversation: {
    access: 'member',
    input: z.strictObject({ conversation_id: documentIdSchema }),
    output: emptySchema,
    errors: [],
    rateLimit: limitPerHour(200),
  },
} as const satisfies OperationTable;
