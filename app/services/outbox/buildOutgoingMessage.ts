import { MESSAGE_DEFAULTS, type Message } from '../../../domain/documents/message';
import { buildMediaKey, type MediaKind } from '../../../domain/media';
import type { OutboxEntry } from '../../redux/slices/outboxSlice';

export function buildEntryMediaKey(entry: OutboxEntry, senderId: string, kind: MediaKind): string {
  return buildMediaKey({
    senderId,
    conversationId: entry.conversationId,
    kind,
    messageId: entry.id,
  });
}

/** The message that `entry` becomes. `created_at` is the device's time until the server sets it. */
export function buildOutgoingMessage(entry: OutboxEntry, senderId: string): Message {
  const { content } = entry;
  const message: Message = {
    ...MESSAGE_DEFAULTS,
    conversation_id: entry.conversationId,
    sender_id: senderId,
    type: content.type,
    reply_to_id: entry.replyToId,
    created_at: entry.queuedAt,
  };
  switch (content.type) {
    case 'text':
      return { ...message, body: content.body, corrects_id: content.correctsId };
    case 'voice':
      return {
        ...message,
        media_key: buildEntryMediaKey(entry, senderId, 'voice'),
        duration_s: content.durationS,
        waveform: content.waveform,
      };
    case 'photo':
      return { ...message, media_key: buildEntryMediaKey(entry, senderId, 'photo') };
  }
}
