export interface UploadFile {
  /** A URL from LocalFileStore.resolveUrl. */
  url: string;
  mimeType: string;
  sizeBytes: number;
}

/** The device side of the operator's media storage. */
export interface MediaStore {
  /** Succeeds without overwriting if `key` is already stored. `onProgress` receives 0 to 1. */
  put(key: string, file: UploadFile, onProgress?: (fraction: number) => void): Promise<void>;
  /** Returns an expiring URL. */
  getUrl(key: string): Promise<string>;
  /** Deletes an upload that no message refers to. */
  delete(key: string): Promise<void>;
}

/**
 * The server's access checks. An adapter has no credentials of its own: it transfers bytes to and
 * from these signed URLs, and lets the errors of these calls propagate.
 */
export interface MediaAuthorizer {
  /** Returns null if `key` is already stored. */
  createUploadUrl(key: string, file: UploadFile): Promise<string | null>;
  createDownloadUrl(key: string): Promise<string>;
  deleteUnsentMedia(key: string): Promise<void>;
}

export type MediaStoreFactory = (authorizer: MediaAuthorizer) => MediaStore;
