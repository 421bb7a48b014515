import { openDB } from 'idb';
import type { KeyValueStorage, LocalFile, LocalFileStore } from '../../../app/ports/storage';

export interface BrowserFileStore extends LocalFileStore {
  saveFile(blob: Blob): Promise<LocalFile>;
}

const OBJECT_STORE_NAME = 'files';

export function createKeyValueStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    removeMany: async keys => keys.forEach(key => localStorage.removeItem(prefix + key)),
  };
}

export function createFileStore(databaseName: string): BrowserFileStore {
  const database = openDB(databaseName, 1, {
    upgrade: newDatabase => newDatabase.createObjectStore(OBJECT_STORE_NAME),
  });
  return {
    async saveFile(blob) {
      const uri = `indexeddb:${crypto.randomUUID()}`;
      await (await database).put(OBJECT_STORE_NAME, blob, uri);
      return { uri, mimeType: blob.type, sizeBytes: blob.size };
    },
    async resolveUrl(uri) {
      const blob: Blob | undefined = await (await database).get(OBJECT_STORE_NAME, uri);
      if (!blob) {
        throw new Error(`No file is stored at uri "${uri}"`);
      }
      return URL.createObjectURL(blob);
    },
    deleteFile: async uri => (await database).delete(OBJECT_STORE_NAME, uri),
    deleteAllFiles: async () => (await database).clear(OBJECT_STORE_NAME),
  };
}
