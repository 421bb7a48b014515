import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { User } from '../../../domain/documents/user';
import { OperationError } from '../../../domain/errors';
import { hashPhoneNumber } from '../../../domain/phone';
import { getCollection, getUsers, type Collection, type Stored } from '../core/collections';
import { retryOnConflict } from '../core/conflicts';
import type { ServerContext } from '../core/context';

/** contact_matches/{phone_hash}. The id allows one account for each number. */
export interface ContactMatch {
  phone_hash: string;
  user_id: string;
}

interface Registration {
  user: DocumentSnapshot<Stored<User>>;
  match: DocumentSnapshot<ContactMatch> | undefined;
}

export function getContactMatches(context: ServerContext): Collection<ContactMatch> {
  return getCollection(context, 'contact_matches');
}

/** The user is read first, so a precondition on it covers a number that is added in between. */
async function loadRegistration(context: ServerContext, userId: string): Promise<Registration> {
  const user = await getUsers(context).doc(userId).get();
  const { docs } = await getContactMatches(context).where('user_id', '==', userId).get();
  return { user, match: docs[0] };
}

/** Makes `e164` the member's only number. Carriers reassign numbers, so an earlier owner loses it. */
export async function registerPhoneNumber(
  context: ServerContext,
  userId: string,
  e164: string,
  region: string,
): Promise<void> {
  const phoneHash = hashPhoneNumber(e164);
  await retryOnConflict(async () => {
    const [{ user, match: oldMatch }, newMatch] = await Promise.all([
      loadRegistration(context, userId),
      getContactMatches(context).doc(phoneHash).get(),
    ]);
    if (!user.exists || user.data()?.status === 'deleted') {
      throw new OperationError('unauthenticated');
    }
    const previousOwnerId = newMatch.data()?.user_id;
    if (previousOwnerId === userId) {
      return;
    }

    const batch = context.db.batch();
    batch.update(user.ref, { phone_region: region }, { lastUpdateTime: user.updateTime });
    if (oldMatch) {
      batch.delete(oldMatch.ref, { lastUpdateTime: oldMatch.updateTime });
    }
    if (previousOwnerId === undefined) {
      batch.create(newMatch.ref, { phone_hash: phoneHash, user_id: userId });
    } else {
      batch.update(newMatch.ref, { user_id: userId }, { lastUpdateTime: newMatch.updateTime });
      batch.update(getUsers(context).doc(previousOwnerId), { phone_region: null });
    }
    await batch.commit();
  });
}

/** Idempotent. It succeeds after the user document has been deleted. */
export async function unregisterPhoneNumber(context: ServerContext, userId: string): Promise<void> {
  await retryOnConflict(async () => {
    const { user, match } = await loadRegistration(context, userId);
    if (!match) {
      return;
    }
    const batch = context.db.batch().delete(match.ref, { lastUpdateTime: match.updateTime });
    if (user.exists) {
      batch.update(user.ref, { phone_region: null }, { lastUpdateTime: user.updateTime });
    }
    await batch.commit();
  });
}
