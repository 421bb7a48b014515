import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { nanoid } from '@reduxjs/toolkit';
import type { LocalFile, LocalFileStore } from '../ports/storage';

const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;

/** A `uri` is relative to MEDIA_DIRECTORY, because iOS moves the app container on each update. */
function resolvePath(uri: string): string {
  return `${MEDIA_DIRECTORY}/${uri}`;
}

async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

/** Returns an unused location in private storage that backups exclude. */
export async function allocateFile(extension: string): Promise<{ uri: string; path: string }> {
  await mkdir(MEDIA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  const uri = `${nanoid()}.${extension}`;
  return { uri, path: resolvePath(uri) };
}

export async function describeFile(uri: string, mimeType: string): Promise<LocalFile> {
  const { size } = await stat(resolvePath(uri));
  return { uri, mimeType, sizeBytes: size };
}

export const localFileStore: LocalFileStore = {
  resolveUrl: async uri => `file://${resolvePath(uri)}`,

  deleteFile: uri => deletePath(resolvePath(uri)),

  async deleteAllFiles() {
    await deletePath(MEDIA_DIRECTORY);
    // The image and HTTP caches hold received photos. Entries that the OS owns cannot be deleted.
    const cacheEntries = await readDir(CachesDirectoryPath);
    await Promise.allSettled(cacheEntries.map(entry => unlink(entry.path)));
  },
};
