import type { ServerContext } from '../core/context';
import { processEach } from './processEach';

export async function deleteMediaWithPrefix(
  { mediaStorage }: ServerContext,
  prefix: string,
): Promise<void> {
  if (mediaStorage) {
    await processEach(await mediaStorage.listKeys(prefix), key => mediaStorage.deleteObject(key));
  }
}
