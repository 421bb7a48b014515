import type { MediaAuthorizer, MediaStore } from '../../app/ports/mediaStore';

export const ALREADY_STORED_STATUS = 412;

export function createHttpMediaStore(authorizer: MediaAuthorizer): MediaStore {
  return {
    async put(key, file, onProgress) {
      const uploadUrl = await authorizer.createUploadUrl(key, file);
      if (uploadUrl !== null) {
        const { ok, status } = await fetch(uploadUrl, {
          method: 'PUT',
          headers: { 'Content-Type': file.mimeType },
          body: await (await fetch(file.url)).blob(),
        });
        if (!ok && status !== ALREADY_STORED_STATUS) {
          throw new Error(`Upload of key "${key}" failed with status ${status}`);
        }
      }
      onProgress?.(1);
    },
    getUrl: key => authorizer.createDownloadUrl(key),
    delete: key => authorizer.deleteUnsentMedia(key),
  };
}
