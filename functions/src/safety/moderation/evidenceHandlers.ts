import type { WriteBatch } from 'firebase-admin/firestore';
import { MESSAGE_DEFAULTS } from '../../../../domain/documents/message';
import { OperationError, requireProvider } from '../../../../domain/errors';
import { SIGNED_URL_TTL_MS } from '../../../../domain/media';
import type { ParsedInput } from '../../../../domain/operations';
import { getConversations, getMessages, type Stored } from '../../core/collections';
import { retryOnConflict } from '../../core/conflicts';
import type { ServerContext } from '../../core/context';
import type { Handler } from '../../core/handler';
import { assertValidContent } from '../../media/assertValidContent';
import { getEvidence, type Evidence } from '../reports/reportStore';
import { addLogEntryToBatch } from './moderationLog';
import { requireCaseOfReport } from './moderatorAccess';

/** Throws not_found unless the report has a copy of this message and a member wrote it. */
async function requireEvidence(
  context: ServerContext,
  { report_id, evidence_id }: ParsedInput<'removeMessage'>,
): Promise<Stored<Evidence>> {
  const evidence = (await getEvidence(context, report_id).doc(evidence_id).get()).data();
  if (!evidence || evidence.author === 'system') {
    throw new OperationError('not_found');
  }
  return evidence;
}

export const listEvidence: Handler<'listEvidence'> = async (context, caller, { report_id }) => {
  const moderationCase = await requireCaseOfReport(context, caller.id, report_id);
  const batch = context.db.batch();
  addLogEntryToBatch(context, batch, {
    action: 'view_evidence',
    moderator_id: caller.id,
    case_id: moderationCase.id,
    report_ids: [report_id],
  });
  const [{ docs }] = await Promise.all([getEvidence(context, report_id).get(), batch.commit()]);

  const messages = docs.map(snapshot => {
    const evidence = snapshot.data();
    return {
      ...evidence,
      id: snapshot.id,
      has_media: evidence.media_key !== null,
      created_at: evidence.created_at.toMillis(),
    };
  });
  return { messages: messages.toSorted((first, second) => first.created_at - second.created_at) };
};

export const createEvidenceUrl: Handler<'createEvidenceUrl'> = async (context, caller, input) => {
  const storage = requireProvider(context.mediaStorage);
  await requireCaseOfReport(context, caller.id, input.report_id);
  const { media_key, type } = await requireEvidence(context, input);
  if (media_key === null || (type !== 'voice' && type !== 'photo')) {
    throw new OperationError('not_found');
  }
  await assertValidContent(storage, media_key, type);
  const expiresAt = context.clock.now() + SIGNED_URL_TTL_MS;
  return { url: await storage.createDownloadUrl(media_key, expiresAt), expires_at: expiresAt };
};

/** Deletes the media at once, because the batch clears the only reference to its key. */
async function removeOriginalMessage(
  context: ServerContext,
  batch: WriteBatch,
  { conversation_id, message_id }: Stored<Evidence>,
): Promise<void> {
  const messageRef = getMessages(context, conversation_id).doc(message_id);
  const message = (await messageRef.get()).data();
  if (message?.media_key) {
    await context.mediaStorage?.deleteObject(message.media_key);
  }
  const snapshot = await getConversations(context).doc(conversation_id).get();
  const conversation = snapshot.data();
  // The conversation no longer exists once both members have deleted their accounts.
  if (!message || !conversation) {
    return;
  }

  const preview = conversation.last_message;
  batch.update(messageRef, { ...MESSAGE_DEFAULTS, deleted: true });
  batch.update(
    snapshot.ref,
    {
      last_message: preview?.id === message_id ? { ...preview, body: '', deleted: true } : preview,
      history_revision: conversation.history_revision + 1,
    },
    { lastUpdateTime: snapshot.updateTime },
  );
}

/** Idempotent. The report stays open and keeps its copy of the content. */
export const removeMessage: Handler<'removeMessage'> = async (context, caller, input) => {
  const { report_id, evidence_id } = input;
  const moderationCase = await requireCaseOfReport(context, caller.id, report_id);
  const evidence = await requireEvidence(context, input);
  await retryOnConflict(async () => {
    const batch = context.db.batch();
    await removeOriginalMessage(context, batch, evidence);
    batch.update(getEvidence(context, report_id).doc(evidence_id), { deleted: true });
    addLogEntryToBatch(context, batch, {
      action: 'remove_message',
      moderator_id: caller.id,
      case_id: moderationCase.id,
      report_ids: [report_id],
      evidence_id,
    });
    await batch.commit();
  });
};
