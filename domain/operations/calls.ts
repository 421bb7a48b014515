import { z } from 'zod';
import { CALL_END_REASONS, CALL_STATES } from '../documents/call';
import { documentIdSchema, emptySchema, limitPerHour, type OperationTable } from './definition';

const callIdSchema = z.uuid().toLowerCase();

/** Tells a member's devices apart. Only one of them takes part in a call. */
const installationIdSchema = z.string().min(1).max(64);

const callInputSchema = z.strictObject({ call_id: callIdSchema });
const participantInputSchema = callInputSchema.extend({ installation_id: installationIdSchema });

const iceSettingsSchema = z.object({
  iceServers: z.array(
    z.object({
      urls: z.array(z.string()),
      username: z.string().optional(),
      credential: z.string().optional(),
    }),
  ),
  iceTransportPolicy: z.enum(['all', 'relay']),
});

export type IceSettings = z.output<typeof iceSettingsSchema>;

export const callOperations = {
  /** If the friend is already calling this member, it answers that call with the role "callee". */
  startCall: {
    access: 'member',
    input: z.strictObject({
      conversation_id: documentIdSchema,
      installation_id: installationIdSchema,
    }),
    output: z.object({
      call_id: z.string(),
      role: z.enum(['caller', 'callee']),
      ice_settings: iceSettingsSchema,
    }),
    errors: ['friends_only', 'callee_unavailable', 'busy', 'already_in_call'],
    rateLimit: limitPerHour(60),
  },
  /** Tells a device whether to ring, and for how long, without relying on the device's clock. */
  getCallStatus: {
    access: 'member',
    input: callInputSchema,
    output: z.object({ state: z.enum(CALL_STATES), remaining_ms: z.number() }),
    errors: [],
    rateLimit: limitPerHour(600),
  },
  answerCall: {
    access: 'member',
    input: participantInputSchema,
    output: z.object({ ice_settings: iceSettingsSchema }),
    errors: ['call_ended', 'answered_elsewhere'],
    rateLimit: limitPerHour(300),
  },
  declineCall: {
    access: 'member',
    input: callInputSchema,
    output: emptySchema,
    errors: [],
    rateLimit: limitPerHour(600),
  },
  /** The heartbeat of an active call. It returns fresh TURN credentials for an ICE restart. */
  renewCall: {
    access: 'member',
    input: participantInputSchema,
    output: z.object({ ice_settings: iceSettingsSchema }),
    errors: ['call_ended'],
    rateLimit: limitPerHour(600),
  },
  endCall: {
    access: 'member',
    input: participantInputSchema.extend({ reason: z.enum(CALL_END_REASONS) }),
    output: emptySchema,
    errors: [],
    rateLimit: limitPerHour(600),
  },
} as const satisfies OperationTable;
