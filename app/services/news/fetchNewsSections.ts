import { collection, getDocsFromServer } from 'firebase/firestore';
import type { NewsSection } from '../../../domain/documents/news';
import { OperationError } from '../../../domain/errors';
import { decodeDocument } from '../queries/snapshots';
import type { SessionContext } from '../serviceContext';

/**
 * Reads the section of every category, so that the stored copy stays complete when the member's
 * interests change. Rejects only with an OperationError.
 */
export async function fetchNewsSections({
  firestore,
  store,
}: SessionContext): Promise<NewsSection[]> {
  if (!store.getState().runtime.isOnline) {
    throw new OperationError('offline');
  }
  try {
    // Without a connection, getDocs would succeed from Firestore's empty memory cache, and that
    // result would replace the stored brief.
    const { docs } = await getDocsFromServer(collection(firestore, 'news_sections'));
    return docs.map(decodeDocument<NewsSection>);
  } catch {
    throw new OperationError('server_unavailable');
  }
}
