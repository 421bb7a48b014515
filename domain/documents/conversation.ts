import type { Intent, Interest } from '../catalog';
import type { MessageType, SystemEvent } from './message';

/** Replaces a deleted member's id in conversations and messages. */
export const DELETED_USER_ID = 'deleted';

/** Fields of a document that two members share. A deleted member is absent from both. */
export interface SharedByMembers {
  member_ids: string[];
  /** Display names by user id. */
  member_names: Record<string, string>;
}

export interface MessagePreview {
  id: string;
  sender_id: string | null;
  type: MessageType;
  /** The start of the message body. */
  body: string;
  event: SystemEvent | null;
  deleted: boolean;
}

export interface RecentMessage {
  id: string;
  sender_id: string | null;
  created_ms: number;
}

/** conversations/{conversationId} */
export interface Conversation extends SharedByMembers {
  member_a: string;
  /** Null in an AI conversation. */
  member_b: string | null;
  kind: 'human' | 'ai';
  /** False until an Add from contacts is accepted. Nobody can write in it before that. */
  accepted: boolean;
  /** Null unless the matcher created the conversation. */
  intent: Intent | null;
  shared_interests: Interest[];
  last_message: MessagePreview | null;
  /** The newest messages, oldest first. Gives unread counts and deduplicates triggers. */
  recent_messages: RecentMessage[];
  /** Incremented after the server edits existing messages, so that devices discard their copies. */
  history_revision: number;
  created_at: number;
  last_message_at: number;
  closed_at: number | null;
}

/** conversations/{conversationId}/activity/{userId}, written only while share_activity is on. */
export interface MemberActivity {
  /** The created_at of the newest message that the member has read. */
  read_at?: number;
  typing_at?: number | null;
}

/** read_positions/{userId}: private, so that unread badges work with share_activity off. */
export interface ReadPositions {
  /** The created_at of the newest read message, by conversation id. */
  positions: Record<string, number>;
}

/** Returns the other member's id, or null if that member is deleted or is the AI guide. */
export function getPartnerId(document: SharedByMembers, userId: string): string | null {
  return document.member_ids.find(memberId => memberId !== userId) ?? null;
}

/** Returns the other member's display name, or null if getPartnerId returns null. */
export function getPartnerName(document: SharedByMembers, userId: string): string | null {
  const partnerId = getPartnerId(document, userId);
  return partnerId === null ? null : (document.member_names[partnerId] ?? null);
}

export function isWritableConversation(
  conversation: Pick<Conversation, 'kind' | 'accepted'> & { closed_at: unknown },
): boolean {
  return conversation.kind === 'human' && conversation.accepted && conversation.closed_at === null;
}
