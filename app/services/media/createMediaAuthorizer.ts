import type { MediaAuthorizer } from '../../ports/mediaStore';
import type { CallOperation } from '../api';

export function createMediaAuthorizer(callOperation: CallOperation): MediaAuthorizer {
  return {
    async createUploadUrl(key, file) {
      const { url } = await callOperation('createUploadUrl', {
        key,
        mime_type: file.mimeType,
        size_bytes: file.sizeBytes,
      });
      return url;
    },
    async createDownloadUrl(key) {
      const { url } = await callOperation('createDownloadUrl', { key });
      return url;
    },
    async deleteUnsentMedia(key) {
      await callOperation('deleteUnsentMedia', { key });
    },
  };
}
