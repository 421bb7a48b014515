export interface UploadConstraints {
  mimeType: string;
  sizeBytes: number;
  expiresAt: number;
}

interface ObjectHead {
  sizeBytes: number;
  firstBytes: Uint8Array;
}

/** The server side of the operator's media storage: a private bucket with signed URLs. */
export interface MediaStorage {
  /** The URL accepts one PUT of exactly `sizeBytes` before `expiresAt`, and never overwrites. */
  createUploadUrl(key: string, constraints: UploadConstraints): Promise<string>;
  /** The URL serves the object with its uploaded MIME type, and range requests, until `expiresAt`. */
  createDownloadUrl(key: string, expiresAt: number): Promise<string>;
  /** Returns the size and at most `byteCount` leading bytes, or null if `key` is not stored. */
  readHead(key: string, byteCount: number): Promise<ObjectHead | null>;
  listKeys(prefix: string): Promise<string[]>;
  /** Does nothing if `sourceKey` is not stored. */
  copyObject(sourceKey: string, destinationKey: string): Promise<void>;
  /** Does nothing if `key` is not stored. */
  deleteObject(key: string): Promise<void>;
}
