import { OperationError } from '../../../domain/errors';
import { hashPhoneNumber } from '../../../domain/phone';
import { getCollection, getUsers, type Collection } from '../core/collections';
import type { ServerContext } from '../core/context';

/** contact_matches/{phone_hash}. The id allows one account for each number. */
export interface ContactMatch {
  phone_hash: string;
  user_id: string;
}

export function getContactMatches(context: ServerContext): Collection<ContactMatch> {
  return getCollection(context, 'contact_matches');
}

/**
 * Makes `e164` the member's only number. Carriers reassign numbers, so an earlier owner loses it.
 */
export async function registerPhoneNumber(
  context: ServerContext,
  userId: string,
  e164: string,
  region: string,
): Promise<void> {
  const phoneHash = hashPhoneNumber(e164);
  const matchRef = getContactMatches(context).doc(phoneHash);
  const userRef = getUsers(context).doc(userId);

  await context.db.runTransaction(async transaction => {
    const [userSnapshot, matchSnapshot, ownMatches] = await Promise.all([
      transaction.get(userRef),
      transaction.get(matchRef),
      transaction.get(getContactMatches(context).where('user_id', '==', userId)),
    ]);
    if (!userSnapshot.exists || userSnapshot.data()?.status === 'deleted') {
      throw new OperationError('unauthenticated');
    }
    const previousOwnerId = matchSnapshot.data()?.user_id;
    if (previousOwnerId === userId) {
      return;
    }
    if (previousOwnerId !== undefined) {
      transaction.update(getUsers(context).doc(previousOwnerId), { phone_region: null });
    }
    ownMatches.forEach(snapshot => transaction.delete(snapshot.ref));
    transaction.set(matchRef, { phone_hash: phoneHash, user_id: userId });
    transaction.update(userRef, { phone_region: region });
  });
}

/** Idempotent. It succeeds after the user document has been deleted. */
export async function unregisterPhoneNumber(context: ServerContext, userId: string): Promise<void> {
  const userRef = getUsers(context).doc(userId);
  await context.db.runTransaction(async transaction => {
    const [userSnapshot, ownMatches] = await Promise.all([
      transaction.get(userRef),
      transaction.get(getContactMatches(context).where('user_id', '==', userId)),
    ]);
    ownMatches.forEach(snapshot => transaction.delete(snapshot.ref));
    if (userSnapshot.data()?.phone_region) {
      transaction.update(userRef, { phone_region: null });
    }
  });
}
