/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  removeMany(keys: string[]): Promise<void>;
}

/** A recording or photo in the app's private storage. `uri` stays valid across restarts. */
export interface LocalFile {
  uri: string;
  /** One of the types in MEDIA_LIMITS, without parameters. */
  mimeType: string;
  sizeBytes: number;
}

export interface LocalFileStore {
  /** Returns a URL from which an Image, the audio player or an upload can read the file. */
  resolveUrl(uri: string): Promise<string>;
  /** Succeeds if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
