import type { DocumentReference } from 'firebase-admin/firestore';
import type { Block } from '../../../../domain/documents/block';
import { getCollection, type Collection, type Stored } from '../../core/collections';
import type { ServerContext } from '../../core/context';

export function getBlocks(context: ServerContext): Collection<Block> {
  return getCollection(context, 'blocks');
}

export function getBlockRef(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): DocumentReference<Stored<Block>> {
  return getBlocks(context).doc(`${blockerId}_${blockedId}`);
}

export async function isBlockedEitherWay(
  context: ServerContext,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const snapshots = await context.db.getAll(
    getBlockRef(context, userId, otherUserId),
    getBlockRef(context, otherUserId, userId),
  );
  return snapshots.some(snapshot => snapshot.exists);
}
