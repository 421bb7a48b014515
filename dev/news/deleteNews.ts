import type { ServerContext } from '../../functions/src/core/context';

/** Made-up and live articles share feed ids, so stored news would mix into the next run or test. */
export async function deleteNews({ db }: Pick<ServerContext, 'db'>): Promise<void> {
  for (const path of ['news_feeds', 'news_items', 'news_sections']) {
    await db.recursiveDelete(db.collection(path));
  }
}
