import { doc, updateDoc } from 'firebase/firestore';
import type { User, UserPreferences } from '../../../domain/documents/user';
import type { WithId } from '../../../domain/documents/withId';
import { OperationError } from '../../../domain/errors';
import type { SessionContext } from '../serviceContext';
import type { LiveQuery } from '../queries/liveQueries';
import { buildPersistedKey } from '../queries/persistQueries';
import { watchDocument } from '../queries/snapshots';

/** The data is null until the first onboarding step creates the document. */
export function createUserQuery({
  firestore,
  userId,
}: SessionContext): LiveQuery<WithId<User> | null> {
  return {
    queryKey: buildPersistedKey('user'),
    subscribe: observer => watchDocument<User>(doc(firestore, 'users', userId), observer),
  };
}

export async function savePreference(
  { firestore, store, userId }: SessionContext,
  name: keyof UserPreferences,
  value: boolean,
): Promise<void> {
  // Firestore would queue the write in memory only, and lose it at a restart.
  if (!store.getState().runtime.isOnline) {
    throw new OperationError('offline');
  }
  await updateDoc(doc(firestore, 'users', userId), { [`preferences.${name}`]: value });
}
