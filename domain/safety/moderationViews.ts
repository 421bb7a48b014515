/** What a moderator receives. No view has a real name, a birthdate or the reporter's identity. */
import { z } from 'zod';
import { AGE_GROUPS } from '../age';
import { MESSAGE_TYPES, SYSTEM_EVENTS } from '../documents/message';
import { REPORT_REASONS } from '../documents/user';

/** `open` has the cases with open reports, and `suspended` the other suspended members. */
export const MODERATION_QUEUES = ['open', 'suspended'] as const;
export type ModerationQueue = (typeof MODERATION_QUEUES)[number];

const reasonSchema = z.enum(REPORT_REASONS);

export const caseSummarySchema = z.object({
  id: z.string(),
  /** Null if the reported member has deleted their account. */
  member: z
    .object({ id: z.string(), display_name: z.string(), age_group: z.enum(AGE_GROUPS) })
    .nullable(),
  open_report_count: z.int(),
  reasons: z.array(reasonSchema),
  suspension: z
    .object({ source: z.enum(['automatic', 'moderator']), reason: reasonSchema })
    .nullable(),
  queued_at: z.number(),
});

export const reportViewSchema = z.object({
  id: z.string(),
  state: z.enum(['open', 'actioned', 'dismissed']),
  statements: z.array(z.object({ reason: reasonSchema, note: z.string() })),
  reporter_age_group: z.enum(AGE_GROUPS),
  reported_profile: z.object({ display_name: z.string(), bio: z.string() }).nullable(),
  counts_toward_suspension: z.boolean(),
  created_at: z.number(),
});

export const evidenceViewSchema = z.object({
  id: z.string(),
  author: z.enum(['reporter', 'reported', 'system']),
  type: z.enum(MESSAGE_TYPES),
  body: z.string(),
  has_media: z.boolean(),
  duration_s: z.number().nullable(),
  waveform: z.string().nullable(),
  event: z.enum(SYSTEM_EVENTS).nullable(),
  deleted: z.boolean(),
  created_at: z.number(),
});

export type CaseSummary = z.output<typeof caseSummarySchema>;
export type ReportView = z.output<typeof reportViewSchema>;
export type EvidenceView = z.output<typeof evidenceViewSchema>;
