import type { CallPush } from '../push';
import { SECOND_MS } from '../time';
import type { SharedByMembers } from './conversation';

export const CALL_STATES = ['ringing', 'active', 'ended', 'missed', 'declined'] as const;
type CallState = (typeof CALL_STATES)[number];

export const CALL_END_REASONS = ['hung_up', 'connection_lost'] as const;
export type CallEndReason = (typeof CALL_END_REASONS)[number];

export const RING_TIMEOUT_MS = 30 * SECOND_MS;
export const CALL_HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
/** An active call expires this long after the last heartbeat of either member. */
export const CALL_HEARTBEAT_TIMEOUT_MS = 75 * SECOND_MS;

/** calls/{callId}. The id is a lower-case UUID, because CallKit identifies calls by UUID. */
export interface Call extends SharedByMembers {
  conversation_id: string;
  caller_id: string;
  callee_id: string;
  /** The path of the call's signals collection. */
  channel: string;
  state: CallState;
  /** Null unless `state` is "ended". A block or a suspension is recorded as "hung_up". */
  end_reason: CallEndReason | null;
  /** True if either member was a teen when the call started. */
  requires_relay: boolean;
  /** The epoch time of each member's last heartbeat, by user id. */
  heartbeat_times: Record<string, number>;
  started_at: number;
  answered_at: number | null;
  /** When a ringing or active call expires. Null in every other state. */
  deadline_at: number | null;
  ended_at: number | null;
}

/** calls/{callId}/signals/{signalId} */
export interface CallSignal {
  sender_id: string;
  /** Counts the sender's signals from 0. */
  sequence: number;
  /** Only the caller sends offers. The callee asks for one with "restart". */
  type: 'offer' | 'answer' | 'candidate' | 'restart';
  /** SDP for an offer or an answer, JSON for a candidate, and empty for a restart. */
  payload: string;
  created_at: number;
}

export function getSignalsPath(callId: string): string {
  return `calls/${callId}/signals`;
}

export function isLiveCall({ state }: Pick<Call, 'state'>): boolean {
  return state === 'ringing' || state === 'active';
}

/** Every call push is addressed to the callee. */
export function buildCallPush(
  type: CallPush['type'],
  callId: string,
  call: Pick<Call, 'caller_id' | 'callee_id' | 'conversation_id' | 'member_names'>,
): CallPush {
  return {
    type,
    call_id: callId,
    recipient_id: call.callee_id,
    conversation_id: call.conversation_id,
    display_name: call.member_names[call.caller_id] ?? '',
  };
}
