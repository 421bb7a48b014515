import { getFriendships } from '../core/collections';
import type { ServerContext } from '../core/context';
import { unregisterPhoneNumber } from './contactMatchStore';

/**
 * Deletes a member's phone hash and their friendships in every state. Idempotent. The user's status
 * must already be "deleted", which stops new ones from being created.
 */
export async function deleteFriendData(context: ServerContext, userId: string): Promise<void> {
  await unregisterPhoneNumber(context, userId);
  const { docs } = await getFriendships(context)
    .where('member_ids', 'array-contains', userId)
    .select()
    .get();
  await Promise.all(docs.map(snapshot => snapshot.ref.delete()));
}
