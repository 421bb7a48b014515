import { OperationError, requireProvider } from '../../../domain/errors';
import {
  buildMediaKey,
  MEDIA_LIMITS,
  SIGNED_URL_TTL_MS,
  type MediaKeyParts,
} from '../../../domain/media';
import { requireConversation } from '../conversations/conversationStore';
import { getMessages } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { Handler } from '../core/handler';
import { assertValidContent } from './assertValidContent';
import { assertCanSendMedia, requireMediaKey, requireOwnMediaKey } from './mediaAccess';

async function isMediaSent(context: ServerContext, parts: MediaKeyParts): Promise<boolean> {
  const message = (
    await getMessages(context, parts.conversationId).doc(parts.messageId).get()
  ).data();
  return message?.media_key === buildMediaKey(parts);
}

export const createUploadUrl: Handler<'createUploadUrl'> = async (context, caller, input) => {
  const storage = requireProvider(context.mediaStorage);
  const parts = requireOwnMediaKey(input.key, caller.id);
  const limits = MEDIA_LIMITS[parts.kind];
  if (input.size_bytes > limits.maxBytes) {
    throw new OperationError('media_too_large');
  }
  if (!limits.mimeTypes.includes(input.mime_type)) {
    throw new OperationError('media_invalid');
  }
  if (await storage.readHead(input.key, 1)) {
    return { url: null };
  }
  await assertCanSendMedia(context, caller, parts);
  const url = await storage.createUploadUrl(input.key, {
    mimeType: input.mime_type,
    sizeBytes: input.size_bytes,
    expiresAt: context.clock.now() + SIGNED_URL_TTL_MS,
  });
  return { url };
};

/** Serves only media that a message refers to, so an upload alone cannot reach the other member. */
export const createDownloadUrl: Handler<'createDownloadUrl'> = async (context, caller, { key }) => {
  const storage = requireProvider(context.mediaStorage);
  const parts = requireMediaKey(key);
  const [isSent] = await Promise.all([
    isMediaSent(context, parts),
    requireConversation(context, parts.conversationId, caller.id),
  ]);
  if (!isSent) {
    throw new OperationError('not_found');
  }
  await assertValidContent(storage, key, parts.kind);
  const expiresAt = context.clock.now() + SIGNED_URL_TTL_MS;
  return { url: await storage.createDownloadUrl(key, expiresAt), expires_at: expiresAt };
};

export const deleteUnsentMedia: Handler<'deleteUnsentMedia'> = async (context, caller, { key }) => {
  const storage = requireProvider(context.mediaStorage);
  if (await isMediaSent(context, requireOwnMediaKey(key, caller.id))) {
    throw new OperationError('forbidden');
  }
  await storage.deleteObject(key);
};
