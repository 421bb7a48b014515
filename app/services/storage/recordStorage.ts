import type { KeyValueStorage } from '../../ports/storage';
import { createSerialQueue } from '../async';

/** Increment this, and migrate in readRecord, whenever the shape of a stored record changes. */
const FORMAT_VERSION = 1;

/** Versioned JSON records under one key prefix. */
export interface RecordStorage {
  readRecord<Data>(name: string): Promise<Data | null>;
  listRecordNames(): Promise<string[]>;
  /** Writes are applied in order. Queued writes to one record collapse into the newest. */
  writeRecord(name: string, data: unknown): Promise<void>;
  deleteRecord(name: string): Promise<void>;
  /** Waits for queued writes, and ignores later ones. */
  closeStorage(): Promise<void>;
}

export function createRecordStorage(storage: KeyValueStorage, prefix: string): RecordStorage {
  const enqueueTask = createSerialQueue();
  // An undefined value is a queued deletion.
  const queuedRecords = new Map<string, unknown>();
  let isClosed = false;

  async function flushRecord(name: string): Promise<void> {
    if (!queuedRecords.has(name)) {
      return;
    }
    const data = queuedRecords.get(name);
    if (data === undefined) {
      await storage.removeMany([prefix + name]);
    } else {
      await storage.setItem(prefix + name, JSON.stringify({ version: FORMAT_VERSION, data }));
    }
    if (queuedRecords.get(name) === data) {
      queuedRecords.delete(name);
    }
  }

  async function writeRecord(name: string, data: unknown): Promise<void> {
    if (!isClosed) {
      queuedRecords.set(name, data);
      await enqueueTask(() => flushRecord(name));
    }
  }

  return {
    async readRecord<Data>(name: string) {
      const json = await storage.getItem(prefix + name);
      return json === null ? null : (JSON.parse(json) as { data: Data }).data;
    },
    async listRecordNames() {
      const keys = await listKeys(storage, prefix);
      return keys.map(key => key.slice(prefix.length));
    },
    writeRecord,
    deleteRecord: name => writeRecord(name, undefined),
    closeStorage() {
      isClosed = true;
      return enqueueTask(() => Promise.resolve());
    },
  };
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}
