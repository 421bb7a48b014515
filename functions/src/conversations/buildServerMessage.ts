import { FieldValue, type WithFieldValue } from 'firebase-admin/firestore';
import { MESSAGE_DEFAULTS, type Message } from '../../../domain/documents/message';
import type { Stored } from '../core/collections';

type MessageFields = Pick<Message, 'conversation_id' | 'type'> &
  Partial<Omit<Message, 'created_at'>>;

/** Uses Firestore's time, as members' messages do, so that all messages share one ordering. */
export function buildServerMessage(fields: MessageFields): WithFieldValue<Stored<Message>> {
  return {
    ...MESSAGE_DEFAULTS,
    sender_id: null,
    ...fields,
    created_at: FieldValue.serverTimestamp(),
  };
}
