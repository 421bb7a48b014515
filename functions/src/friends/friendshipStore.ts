import type { DocumentReference } from 'firebase-admin/firestore';
import { getFriendshipId, type Friendship } from '../../../domain/documents/friendship';
import { getFriendships, type Stored } from '../core/collections';
import type { ServerContext } from '../core/context';

export function getFriendshipRef(
  context: ServerContext,
  userId: string,
  otherUserId: string,
): DocumentReference<Stored<Friendship>> {
  return getFriendships(context).doc(getFriendshipId(userId, otherUserId));
}
