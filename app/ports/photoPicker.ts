import type { LocalFile } from './storage';

export interface PhotoPicker {
  /** Returns a re-encoded copy with no location metadata, or null if the user cancels. */
  pickPhoto(): Promise<LocalFile | null>;
}
