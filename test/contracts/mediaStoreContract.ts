import type { MediaAuthorizer, MediaStoreFactory, UploadFile } from '../../app/ports/mediaStore';
import { OperationError } from '../../domain/errors';
import { MINUTE_MS } from '../../domain/time';
import {
  CONTENT,
  createKey,
  MIME_TYPE,
  readBytes,
  type MediaStorageSubject,
} from './mediaStorageContract';

interface MediaStoreSubject extends MediaStorageSubject {
  createMediaStore: MediaStoreFactory;
}

function buildFile(bytes = CONTENT): UploadFile {
  const url = `data:${MIME_TYPE};base64,${Buffer.from(bytes).toString('base64')}`;
  return { url, mimeType: MIME_TYPE, sizeBytes: bytes.length };
}

export function describeMediaStoreContract(name: string, createSubject: () => MediaStoreSubject) {
  function createFixture(overrides: Partial<MediaAuthorizer> = {}) {
    const { storage, createMediaStore, fetchUrl = fetch, clock = Date } = createSubject();
    const expiresAt = clock.now() + MINUTE_MS;
    const store = createMediaStore({
      createUploadUrl: async (key, { mimeType, sizeBytes }) =>
        (await storage.readHead(key, 1))
          ? null
          : storage.createUploadUrl(key, { mimeType, sizeBytes, expiresAt }),
      createDownloadUrl: key => storage.createDownloadUrl(key, expiresAt),
      deleteUnsentMedia: key => storage.deleteObject(key),
      ...overrides,
    });
    const key = createKey();
    const downloadBytes = async () => readBytes(await fetchUrl(await store.getUrl(key)));
    return { store, storage, key, downloadBytes };
  }

  describe(`MediaStore contract: ${name}`, () => {
    test('getUrl serves the bytes that put stored', async () => {
      const { store, key, downloadBytes } = createFixture();

      await store.put(key, buildFile());

      expect(await downloadBytes()).toEqual(CONTENT);
    });

    test('put reports progress that ends at 1', async () => {
      const { store, key } = createFixture();
      const onProgress = jest.fn();

      await store.put(key, buildFile(), onProgress);

      expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    test('a repeated put succeeds and keeps the first content', async () => {
      const { store, key, downloadBytes } = createFixture();
      await store.put(key, buildFile());

      await store.put(key, buildFile(CONTENT.toReversed()));

      expect(await downloadBytes()).toEqual(CONTENT);
    });

    test('put rejects if the storage refuses the upload', async () => {
      const { store, key } = createFixture();

      await expect(store.put(key, { ...buildFile(), sizeBytes: 1 })).rejects.toBeDefined();
    });

    test('delete removes the object', async () => {
      const { store, storage, key } = createFixture();
      await store.put(key, buildFile());

      await store.delete(key);

      expect(await storage.readHead(key, 1)).toBeNull();
    });

    test("each method propagates the authorizer's error unchanged", async () => {
      const error = new OperationError('forbidden');
      const rejectRequest = () => Promise.reject(error);
      const { store, key } = createFixture({
        createUploadUrl: rejectRequest,
        createDownloadUrl: rejectRequest,
        deleteUnsentMedia: rejectRequest,
      });

      await expect(store.put(key, buildFile())).rejects.toBe(error);
      await expect(store.getUrl(key)).rejects.toBe(error);
      await expect(store.delete(key)).rejects.toBe(error);
    });
  });
}
