import { OperationError, requireProvider } from '../../../domain/errors';
import { buildMediaKey, type MediaKeyParts } from '../../../domain/media';
import { buildServerMessage } from '../conversations/buildServerMessage';
import { getMessages } from '../core/collections';
import type { Handler } from '../core/handler';
import { assertValidContent } from './assertValidContent';
import { assertCanSendMedia } from './mediaAccess';

/** Idempotent for one message_id. The transaction stops a photo from landing after a block. */
export const sendPhoto: Handler<'sendPhoto'> = async (context, caller, input) => {
  const storage = requireProvider(context.mediaStorage);
  const parts: MediaKeyParts = {
    senderId: caller.id,
    conversationId: input.conversation_id,
    kind: 'photo',
    messageId: input.message_id,
  };
  const key = buildMediaKey(parts);
  const messageRef = getMessages(context, input.conversation_id).doc(input.message_id);

  await context.db.runTransaction(async transaction => {
    const existingMessage = (await transaction.get(messageRef)).data();
    if (existingMessage?.type === 'photo' && existingMessage.sender_id === caller.id) {
      return;
    }
    await assertCanSendMedia(context, caller, parts, transaction);
    if (existingMessage) {
      throw new OperationError('invalid_input', { field: 'message_id' });
    }
    await assertValidContent(storage, key, 'photo');
    transaction.create(
      messageRef,
      buildServerMessage({
        conversation_id: input.conversation_id,
        sender_id: caller.id,
        type: 'photo',
        media_key: key,
      }),
    );
  });
};
