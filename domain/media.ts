import { MINUTE_MS } from './time';

export const SIGNED_URL_TTL_MS = 10 * MINUTE_MS;

const MEDIA_KINDS = ['voice', 'photo'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

const MEBIBYTE = 1024 * 1024;

export const MEDIA_LIMITS: Record<MediaKind, { maxBytes: number; mimeTypes: string[] }> = {
  voice: { maxBytes: 4 * MEBIBYTE, mimeTypes: ['audio/mp4', 'audio/webm'] },
  photo: { maxBytes: 5 * MEBIBYTE, mimeTypes: ['image/jpeg', 'image/png'] },
};

export interface MediaKeyParts {
  senderId: string;
  conversationId: string;
  kind: MediaKind;
  messageId: string;
}

/** Every key that `senderId` uploads starts with this prefix. */
export function getMediaPrefix(senderId: string): string {
  return `members/${senderId}/`;
}

/** firestore.rules builds the same key to validate a voice message. */
export function buildMediaKey({
  senderId,
  conversationId,
  kind,
  messageId,
}: MediaKeyParts): string {
  return `${getMediaPrefix(senderId)}${conversationId}/${kind}/${messageId}`;
}

export function parseMediaKey(key: string): MediaKeyParts | null {
  const [, senderId, conversationId, kindSegment, messageId] =
    /^members\/([\w-]+)\/([\w-]+)\/(\w+)\/([\w-]+)$/.exec(key) ?? [];
  const kind = MEDIA_KINDS.find(candidate => candidate === kindSegment);
  return senderId && conversationId && kind && messageId
    ? { senderId, conversationId, kind, messageId }
    : null;
}
