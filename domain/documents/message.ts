export const MESSAGE_TYPES = ['text', 'voice', 'photo', 'system'] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

export const SYSTEM_EVENTS = [
  'friendship_started',
  'call_missed',
  'call_declined',
  'call_ended',
  'crisis_resources',
  'break_reminder',
  'guide_refusal',
] as const;
export type SystemEvent = (typeof SYSTEM_EVENTS)[number];

/** conversations/{conversationId}/messages/{messageId} */
export interface Message {
  conversation_id: string;
  /** Null for AI and system messages, DELETED_USER_ID after the sender deletes their account. */
  sender_id: string | null;
  type: MessageType;
  body: string;
  media_key: string | null;
  /** Length of a voice note or of a finished call. */
  duration_s: number | null;
  /** Levels of a voice note, one hexadecimal digit for each bar. */
  waveform: string | null;
  /** Id of the quoted message. */
  reply_to_id: string | null;
  /** Id of the message that `body` corrects. */
  corrects_id: string | null;
  /** What a system message reports. The device translates it. */
  event: SystemEvent | null;
  /** True after a moderator removes the message. Its content fields are then empty. */
  deleted: boolean;
  created_at: number;
}

export const MESSAGE_DEFAULTS = {
  body: '',
  media_key: null,
  duration_s: null,
  waveform: null,
  reply_to_id: null,
  corrects_id: null,
  event: null,
  deleted: false,
} satisfies Partial<Message>;
