import {
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  setDoc,
  type DocumentReference,
  type FirestoreError,
} from 'firebase/firestore';
import { isWritableConversation, type Conversation } from '../../../domain/documents/conversation';
import { OperationError, requireProvider } from '../../../domain/errors';
import { getGuideConversationId } from '../../../domain/guide/conversation';
import {
  updateOutboxEntry,
  type MediaContent,
  type OutboxEntry,
} from '../../redux/slices/outboxSlice';
import { decodeDocument } from '../queries/snapshots';
import type { SessionContext } from '../serviceContext';
import { getMessagesRef } from '../messages/messageQueries';
import { buildEntryMediaKey, buildOutgoingMessage } from './buildOutgoingMessage';

const PROGRESS_STEP_COUNT = 20;

function isPermissionDenied(error: unknown): boolean {
  return (error as FirestoreError).code === 'permission-denied';
}

async function uploadMedia(
  session: SessionContext,
  entry: OutboxEntry,
  { type, file }: MediaContent,
): Promise<void> {
  const url = await session.ports.files.resolveUrl(file.uri);
  await requireProvider(session.mediaStore).put(
    buildEntryMediaKey(entry, session.userId, type),
    { url, mimeType: file.mimeType, sizeBytes: file.sizeBytes },
    fraction => {
      // Each change of the outbox is persisted, so progress advances in steps.
      const uploadProgress = Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      session.store.dispatch(updateOutboxEntry({ id: entry.id, uploadProgress }));
    },
  );
}

/**
 * A denial does not name its cause. Resolves if an earlier attempt stored the message, and throws a
 * permanent refusal only if the account or the conversation explains the denial.
 */
async function resolveDenial(
  { firestore, userId }: SessionContext,
  messageRef: DocumentReference,
  conversationId: string,
): Promise<void> {
  const user = await getDocFromServer(doc(firestore, 'users', userId));
  if (user.get('status') !== 'active') {
    throw new OperationError('conversation_closed');
  }
  // A transaction reads from the server, whereas getDoc can answer from a listener that lags behind.
  const message = await runTransaction(firestore, transaction => transaction.get(messageRef));
  if (message.get('sender_id') === userId) {
    return;
  }
  const conversation = await getDocFromServer(doc(firestore, 'conversations', conversationId));
  const isWritable = isWritableConversation(decodeDocument<Conversation>(conversation));
  throw new OperationError(isWritable ? 'server_unavailable' : 'conversation_closed');
}

async function writeMessage(session: SessionContext, entry: OutboxEntry): Promise<void> {
  const messageRef = doc(getMessagesRef(session, entry.conversationId), entry.id);
  try {
    await setDoc(messageRef, {
      ...buildOutgoingMessage(entry, session.userId),
      created_at: serverTimestamp(),
    });
  } catch (error) {
    if (!isPermissionDenied(error)) {
      throw error;
    }
    await resolveDenial(session, messageRef, entry.conversationId);
  }
}

/** Resolves when the server has the message. Safe to repeat for the same entry. */
export async function deliverEntry(session: SessionContext, entry: OutboxEntry): Promise<void> {
  const { content } = entry;
  if (content.type === 'text' && entry.conversationId === getGuideConversationId(session.userId)) {
    await session.callOperation('sendGuideMessage', { message_id: entry.id, body: content.body });
    return;
  }
  if (content.type !== 'text') {
    await uploadMedia(session, entry, content);
  }
  if (content.type === 'photo') {
    await session.callOperation('sendPhoto', {
      conversation_id: entry.conversationId,
      message_id: entry.id,
    });
    return;
  }
  await writeMessage(session, entry);
}
