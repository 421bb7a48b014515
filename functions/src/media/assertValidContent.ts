import { fileTypeFromBuffer } from 'file-type';
import { OperationError } from '../../../domain/errors';
import { MEDIA_LIMITS, type MediaKind } from '../../../domain/media';
import type { MediaStorage } from '../ports/mediaStorage';

// The sample size that file-type recommends.
const SIGNATURE_BYTE_COUNT = 4100;

// A signature identifies the container, not its tracks, so audio-only files can report "video/".
const DETECTED_TYPES: Record<MediaKind, string[]> = {
  voice: ['audio/mp4', 'audio/x-m4a', 'video/mp4', 'video/webm'],
  photo: MEDIA_LIMITS.photo.mimeTypes,
};

/** Checks the stored bytes, because the uploader controls the declared type. */
export async function assertValidContent(
  storage: MediaStorage,
  key: string,
  kind: MediaKind,
): Promise<void> {
  const head = await storage.readHead(key, SIGNATURE_BYTE_COUNT);
  if (!head) {
    throw new OperationError('not_found');
  }
  if (head.sizeBytes > MEDIA_LIMITS[kind].maxBytes) {
    throw new OperationError('media_too_large');
  }
  const detectedType = await fileTypeFromBuffer(head.firstBytes);
  if (!detectedType || !DETECTED_TYPES[kind].includes(detectedType.mime)) {
    throw new OperationError('media_invalid');
  }
}
