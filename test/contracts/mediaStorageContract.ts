import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { MediaStorage } from '../../functions/src/ports/mediaStorage';

export interface MediaStorageSubject {
  storage: MediaStorage;
  /** Requests a signed URL. The default is fetch. */
  fetchUrl?(url: string, init?: RequestInit): Promise<Response>;
  /** The clock by which URLs expire. The default waits in real time. */
  clock?: { now(): number; advance(durationMs: number): unknown };
}

export const CONTENT = Uint8Array.from([0, 255, 13, 10, 128, 7, 200, 1]);
export const MIME_TYPE = 'audio/mp4';

const SHORT_TTL_MS = 2 * SECOND_MS;
const REAL_CLOCK = { now: Date.now, advance: (durationMs: number) => setTimeout(durationMs) };

export function createKey(prefix = `contract/${randomUUID()}/`) {
  return `${prefix}voice/${randomUUID()}`;
}

export async function readBytes(response: Response) {
  return new Uint8Array(await response.arrayBuffer());
}

export function describeMediaStorageContract(
  name: string,
  createSubject: () => MediaStorageSubject,
) {
  describe(`MediaStorage contract: ${name}`, () => {
    let storage: MediaStorage;
    let fetchUrl: NonNullable<MediaStorageSubject['fetchUrl']>;
    let clock: NonNullable<MediaStorageSubject['clock']>;
    let key: string;

    beforeEach(() => {
      ({ storage, fetchUrl = fetch, clock = REAL_CLOCK } = createSubject());
      key = createKey();
    });

    function createUploadUrl(objectKey: string, ttlMs = MINUTE_MS) {
      return storage.createUploadUrl(objectKey, {
        mimeType: MIME_TYPE,
        sizeBytes: CONTENT.length,
        expiresAt: clock.now() + ttlMs,
      });
    }

    function createDownloadUrl(objectKey: string, ttlMs = MINUTE_MS) {
      return storage.createDownloadUrl(objectKey, clock.now() + ttlMs);
    }

    function putBytes(url: string, body = CONTENT) {
      return fetchUrl(url, { method: 'PUT', headers: { 'Content-Type': MIME_TYPE }, body });
    }

    async function uploadObject(objectKey: string) {
      expect((await putBytes(await createUploadUrl(objectKey))).ok).toBe(true);
    }

    async function expectStoredContent(objectKey: string) {
      const response = await fetchUrl(await createDownloadUrl(objectKey));
      expect(response.headers.get('Content-Type')).toBe(MIME_TYPE);
      expect(await readBytes(response)).toEqual(CONTENT);
    }

    test('serves the uploaded bytes with their MIME type', async () => {
      await uploadObject(key);

      await expectStoredContent(key);
    });

    test('serves a range request', async () => {
      await uploadObject(key);

      const response = await fetchUrl(await createDownloadUrl(key), {
        headers: { Range: 'bytes=2-4' },
      });

      expect(response.status).toBe(206);
      expect(await readBytes(response)).toEqual(CONTENT.slice(2, 5));
    });

    test('never overwrites, even through a URL issued before the first upload', async () => {
      const earlierUrl = await createUploadUrl(key);
      await uploadObject(key);

      expect((await putBytes(earlierUrl, CONTENT.toReversed())).ok).toBe(false);

      await expectStoredContent(key);
    });

    test.each([-1, 1])(
      'refuses a body whose size differs by %i from the signed size',
      async difference => {
        const response = await putBytes(
          await createUploadUrl(key),
          new Uint8Array(CONTENT.length + difference),
        );

        expect(response.ok).toBe(false);
        expect(await storage.readHead(key, 1)).toBeNull();
      },
    );

    test('refuses an expired upload URL', async () => {
      const url = await createUploadUrl(key, SHORT_TTL_MS);
      await clock.advance(2 * SHORT_TTL_MS);

      expect((await putBytes(url)).ok).toBe(false);
    });

    test('refuses an expired download URL', async () => {
      await uploadObject(key);
      const url = await createDownloadUrl(key, SHORT_TTL_MS);
      await clock.advance(2 * SHORT_TTL_MS);

      expect((await fetchUrl(url)).ok).toBe(false);
    });

    test('refuses an altered URL', async () => {
      await uploadObject(key);

      expect((await fetchUrl((await createDownloadUrl(key)).slice(0, -4))).ok).toBe(false);
    });

    test('refuses a download through an upload URL', async () => {
      const uploadUrl = await createUploadUrl(key);
      await putBytes(uploadUrl);

      expect((await fetchUrl(uploadUrl)).ok).toBe(false);
    });

    test('refuses an upload through a download URL', async () => {
      expect((await putBytes(await createDownloadUrl(key))).ok).toBe(false);
    });

    test.each([3, 4100])(
      'readHead returns the size and at most %i leading bytes',
      async byteCount => {
        await uploadObject(key);

        const head = await storage.readHead(key, byteCount);

        expect(head?.sizeBytes).toBe(CONTENT.length);
        expect(Uint8Array.from(head!.firstBytes)).toEqual(CONTENT.slice(0, byteCount));
      },
    );

    test('listKeys returns only the keys with the prefix', async () => {
      const prefix = `contract/${randomUUID()}/`;
      const expectedKeys = [createKey(prefix), createKey(prefix)].sort();
      await Promise.all([...expectedKeys, key].map(uploadObject));

      expect((await storage.listKeys(prefix)).sort()).toEqual(expectedKeys);
    });

    test('a copy outlives its source', async () => {
      const copyKey = createKey();
      await uploadObject(key);

      await storage.copyObject(key, copyKey);
      await storage.deleteObject(key);

      await expectStoredContent(copyKey);
    });

    test('copyObject does nothing if the source is not stored', async () => {
      await storage.copyObject(createKey(), key);

      expect(await storage.readHead(key, 1)).toBeNull();
    });

    test('deleteObject ends access through a URL that has not expired', async () => {
      await uploadObject(key);
      const url = await createDownloadUrl(key);

      await storage.deleteObject(key);

      expect((await fetchUrl(url)).ok).toBe(false);
      expect(await storage.listKeys(key)).toEqual([]);
    });

    test('deleteObject succeeds if the key is not stored', async () => {
      await expect(storage.deleteObject(key)).resolves.toBeUndefined();
    });
  });
}
