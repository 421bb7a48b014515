import type { WriteBatch } from 'firebase-admin/firestore';
import type { Message } from '../../../../domain/documents/message';
import { buildMediaKey } from '../../../../domain/media';
import { EVIDENCE_MESSAGE_COUNT } from '../../../../domain/safety/limits';
import { getMessages, type Stored } from '../../core/collections';
import type { ServerContext } from '../../core/context';
import { processEach } from '../processEach';
import { getEvidence, getEvidenceMediaPrefix, type Evidence } from './reportStore';

interface MessageCopy {
  evidenceId: string;
  fields: Omit<Stored<Evidence>, 'media_key'>;
  sourceMediaKey: string | null;
}

function getAuthor(message: Stored<Message>, reporterId: string): Evidence['author'] {
  if (message.type === 'system') {
    return 'system';
  }
  return message.sender_id === reporterId ? 'reporter' : 'reported';
}

/** Deletion clears media_key, which contains the sender's id, while the object is still retained. */
function getSourceMediaKey(
  messageId: string,
  { type, media_key, deleted, conversation_id }: Stored<Message>,
  reportedId: string | null,
): string | null {
  const isMedia = type === 'voice' || type === 'photo';
  if (!isMedia || deleted || media_key !== null || reportedId === null) {
    return media_key;
  }
  return buildMediaKey({
    senderId: reportedId,
    conversationId: conversation_id,
    kind: type,
    messageId,
  });
}

function getCopyMediaKey(reportId: string, evidenceId: string): string {
  return `${getEvidenceMediaPrefix(reportId)}${evidenceId}`;
}

export async function loadMessageCopies(
  context: ServerContext,
  conversationId: string,
  reporterId: string,
  reportedId: string | null,
): Promise<MessageCopy[]> {
  const { docs } = await getMessages(context, conversationId)
    .orderBy('created_at', 'desc')
    .limit(EVIDENCE_MESSAGE_COUNT)
    .get();
  return docs.map(snapshot => {
    const message = snapshot.data();
    return {
      evidenceId: `${conversationId}_${snapshot.id}`,
      sourceMediaKey: getSourceMediaKey(snapshot.id, message, reportedId),
      fields: {
        conversation_id: conversationId,
        message_id: snapshot.id,
        author: getAuthor(message, reporterId),
        type: message.type,
        body: message.body,
        duration_s: message.duration_s,
        waveform: message.waveform,
        event: message.event,
        deleted: message.deleted,
        created_at: message.created_at,
      },
    };
  });
}

/** Keeps existing copies, because a moderator may since have emptied the original message. */
export async function addEvidenceToBatch(
  context: ServerContext,
  batch: WriteBatch,
  reportId: string,
  copies: MessageCopy[],
): Promise<void> {
  const evidence = getEvidence(context, reportId);
  const existingIds = new Set((await evidence.select().get()).docs.map(({ id }) => id));
  for (const { evidenceId, fields, sourceMediaKey } of copies) {
    if (!existingIds.has(evidenceId)) {
      const mediaKey = sourceMediaKey === null ? null : getCopyMediaKey(reportId, evidenceId);
      batch.create(evidence.doc(evidenceId), { ...fields, media_key: mediaKey });
    }
  }
}

export function copyEvidenceMedia(
  { mediaStorage }: ServerContext,
  reportId: string,
  copies: MessageCopy[],
): Promise<void> {
  return processEach(copies, async ({ evidenceId, sourceMediaKey }) => {
    if (sourceMediaKey !== null) {
      await mediaStorage?.copyObject(sourceMediaKey, getCopyMediaKey(reportId, evidenceId));
    }
  });
}
