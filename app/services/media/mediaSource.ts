import { requireProvider } from '../../../domain/errors';
import type { SessionContext } from '../serviceContext';

/** Where a voice note or photo is read from. */
export interface MediaSource {
  /** Identifies the media in caches and in the player. */
  id: string;
  resolveUrl(): Promise<string>;
}

export function createLocalSource({ ports }: SessionContext, uri: string): MediaSource {
  return { id: uri, resolveUrl: () => ports.files.resolveUrl(uri) };
}

export function createRemoteSource({ mediaStore }: SessionContext, mediaKey: string): MediaSource {
  return { id: mediaKey, resolveUrl: async () => requireProvider(mediaStore).getUrl(mediaKey) };
}
