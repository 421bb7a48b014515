import { z } from 'zod';
import { INTENTS } from '../catalog';
import { emptySchema, limitPerHour, type OperationTable } from './definition';

/** The outcome of each operation reaches the device through match_requests/{userId}. */
export const matchingOperations = {
  startSearch: {
    access: 'member',
    input: z.strictObject({ intent: z.enum(INTENTS) }),
    output: emptySchema,
    errors: ['languages_required'],
    rateLimit: limitPerHour(120),
  },
  cancelSearch: {
    access: 'member',
    input: emptySchema,
    output: emptySchema,
    errors: [],
    rateLimit: limitPerHour(240),
  },
  /** Called periodically by a waiting device, to recover a pool whose lease holder crashed. */
  resumeSearch: {
    access: 'member',
    input: emptySchema,
    output: emptySchema,
    errors: [],
    rateLimit: limitPerHour(600),
  },
} as const satisfies OperationTable;
