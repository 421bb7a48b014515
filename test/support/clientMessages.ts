import { randomUUID } from 'node:crypto';
import { doc, serverTimestamp, setDoc, type Firestore } from 'firebase/firestore';
import { MESSAGE_DEFAULTS } from '../../domain/documents/message';

export function buildTextMessage(conversationId: string, senderId: string, body = 'Hello') {
  return {
    ...MESSAGE_DEFAULTS,
    conversation_id: conversationId,
    sender_id: senderId,
    type: 'text',
    body,
    created_at: serverTimestamp(),
  };
}

/** Writes a text message as the app does, under the security rules. */
export function writeClientMessage(client: Firestore, conversationId: string, senderId: string) {
  const messageRef = doc(client, 'conversations', conversationId, 'messages', randomUUID());
  return setDoc(messageRef, buildTextMessage(conversationId, senderId));
}
