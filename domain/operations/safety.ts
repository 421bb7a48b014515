import { z } from 'zod';
import { REPORT_REASONS } from '../documents/user';
import { deletionConfirmationSchema, reportStatementSchema } from '../safety/fields';
import {
  caseSummarySchema,
  evidenceViewSchema,
  MODERATION_QUEUES,
  reportViewSchema,
} from '../safety/moderationViews';
import { documentIdSchema, emptySchema, limitPerHour, type OperationTable } from './definition';
import { signedUrlSchema } from './media';

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

const queueCursorSchema = z.strictObject({
  priority: z.int(),
  queued_at: z.int().min(0).max(MAX_TIMESTAMP_MS),
  case_id: documentIdSchema,
});
const caseInputSchema = z.strictObject({ case_id: documentIdSchema });
const reportInputSchema = z.strictObject({ report_id: documentIdSchema });
const evidenceInputSchema = reportInputSchema.extend({ evidence_id: documentIdSchema });
const sanctionInputSchema = caseInputSchema.extend({
  reason: z.enum(REPORT_REASONS),
  /** The open reports that the moderator saw. One that arrived later stays open. */
  report_ids: z.array(documentIdSchema).max(1000),
});

const MODERATOR_READ = { access: 'moderator', errors: [], rateLimit: limitPerHour(3000) } as const;
const MODERATOR_ACTION = {
  access: 'moderator',
  output: emptySchema,
  errors: ['report_already_resolved'],
  rateLimit: limitPerHour(600),
} as const;

/** Blocks and reports take a conversation id, which stays valid after the other member deletes. */
export const safetyOperations = {
  blockMember: {
    access: 'member',
    input: z.strictObject({ conversation_id: documentIdSchema }),
    output: emptySchema,
    errors: [],
    rateLimit: limitPerHour(200),
  },
  unblockMember: {
    access: 'member',
    input: z.strictObject({ block_id: documentIdSchema }),
    output: emptySchema,
    errors: [],
    rateLimit: limitPerHour(200),
  },
  reportMember: {
    access: 'member',
    input: reportStatementSchema.extend({
      conversation_id: documentIdSchema,
      note: reportStatementSchema.shape.note.default(''),
    }),
    output: emptySchema,
    errors: ['reason_required', 'note_too_long', 'report_full'],
    rateLimit: limitPerHour(30),
  },
  acknowledgeWarning: {
    access: 'member',
    input: emptySchema,
    output: emptySchema,
    errors: [],
    rateLimit: limitPerHour(60),
  },
  // A suspended member can also delete their account.
  deleteAccount: {
    access: 'authenticated',
    input: deletionConfirmationSchema,
    output: emptySchema,
    errors: ['confirmation_mismatch'],
    rateLimit: limitPerHour(30),
  },

  listCases: {
    ...MODERATOR_READ,
    input: z.strictObject({
      queue: z.enum(MODERATION_QUEUES),
      cursor: queueCursorSchema.nullable(),
    }),
    output: z.object({
      cases: z.array(caseSummarySchema),
      next_cursor: queueCursorSchema.nullable(),
    }),
  },
  getCase: {
    ...MODERATOR_READ,
    input: caseInputSchema,
    output: z.object({ summary: caseSummarySchema, reports: z.array(reportViewSchema) }),
  },
  listEvidence: {
    ...MODERATOR_READ,
    input: reportInputSchema,
    output: z.object({ messages: z.array(evidenceViewSchema) }),
  },
  createEvidenceUrl: {
    ...MODERATOR_READ,
    input: evidenceInputSchema,
    output: signedUrlSchema,
    errors: ['media_too_large', 'media_invalid'],
  },
  dismissReport: { ...MODERATOR_ACTION, input: reportInputSchema },
  warnMember: { ...MODERATOR_ACTION, input: sanctionInputSchema },
  suspendMember: { ...MODERATOR_ACTION, input: sanctionInputSchema },
  reinstateMember: { ...MODERATOR_ACTION, input: caseInputSchema, errors: [] },
  removeMessage: { ...MODERATOR_ACTION, input: evidenceInputSchema, errors: [] },
} as const satisfies OperationTable;
