import type { DocumentReference } from 'firebase-admin/firestore';
import type { Block } from '../../../../domain/documents/block';
import { DELETED_USER_ID } from '../../../../domain/documents/conversation';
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

/** A block against a deleted member is keyed by conversation, because their id must not remain. */
export function getAnonymousBlockRef(
  context: ServerContext,
  blockerId: string,
  conversationId: string,
): DocumentReference<Stored<Block>> {
  return getBlocks(context).doc(`${blockerId}_${DELETED_USER_ID}_${conversationId}`);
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
