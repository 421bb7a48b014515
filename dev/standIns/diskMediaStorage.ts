import { createHmac } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type { MediaStorage, UploadConstraints } from '../../functions/src/ports/mediaStorage';

type MediaGrant =
  | ({ method: 'PUT'; key: string } & UploadConstraints)
  | { method: 'GET'; key: string; expiresAt: number };

export interface DiskMediaStorage extends MediaStorage {
  /** Returns the grant of a signed URL, or null if `signature` does not match. */
  verifyGrant(encodedGrant: string, signature: string): MediaGrant | null;
  findObject(key: string): { filePath: string; mimeType: string } | null;
  writeObject(key: string, bytes: Uint8Array, mimeType: string): void;
}

const SIGNING_KEY = 'development-only';
const CONTENT_FILE = 'content';
const MIME_TYPE_FILE = 'mime-type';

function computeSignature(encodedGrant: string): string {
  return createHmac('sha256', SIGNING_KEY).update(encodedGrant).digest('base64url');
}

/** Each object is a directory named by its key. The stand-in server at `origin` serves the URLs. */
export function createDiskMediaStorage(dataDirectory: string, origin: string): DiskMediaStorage {
  const mediaDirectory = path.join(dataDirectory, 'media');
  fs.mkdirSync(mediaDirectory, { recursive: true });

  function getObjectPath(key: string, fileName = ''): string {
    return path.join(mediaDirectory, encodeURIComponent(key), fileName);
  }

  function signUrl(grant: MediaGrant): string {
    const encodedGrant = Buffer.from(JSON.stringify(grant)).toString('base64url');
    return `${origin}/media/${encodedGrant}/${computeSignature(encodedGrant)}`;
  }

  const storage: DiskMediaStorage = {
    verifyGrant: (encodedGrant, signature) =>
      signature === computeSignature(encodedGrant)
        ? JSON.parse(Buffer.from(encodedGrant, 'base64url').toString())
        : null,

    findObject(key) {
      const filePath = getObjectPath(key, CONTENT_FILE);
      return fs.existsSync(filePath)
        ? { filePath, mimeType: fs.readFileSync(getObjectPath(key, MIME_TYPE_FILE), 'utf8') }
        : null;
    },

    writeObject(key, bytes, mimeType) {
      fs.mkdirSync(getObjectPath(key), { recursive: true });
      fs.writeFileSync(getObjectPath(key, MIME_TYPE_FILE), mimeType);
      fs.writeFileSync(getObjectPath(key, CONTENT_FILE), bytes);
    },

    createUploadUrl: async (key, constraints) => signUrl({ method: 'PUT', key, ...constraints }),

    createDownloadUrl: async (key, expiresAt) => signUrl({ method: 'GET', key, expiresAt }),

    async readHead(key, byteCount) {
      const object = storage.findObject(key);
      if (!object) {
        return null;
      }
      const bytes = new Uint8Array(fs.readFileSync(object.filePath));
      return { sizeBytes: bytes.length, firstBytes: bytes.slice(0, byteCount) };
    },

    listKeys: async prefix =>
      fs
        .readdirSync(mediaDirectory)
        .map(decodeURIComponent)
        .filter(key => key.startsWith(prefix)),

    async copyObject(sourceKey, destinationKey) {
      const object = storage.findObject(sourceKey);
      if (object) {
        storage.writeObject(destinationKey, fs.readFileSync(object.filePath), object.mimeType);
      }
    },

    deleteObject: async key => fs.rmSync(getObjectPath(key), { recursive: true, force: true }),
  };
  return storage;
}
