import { randomUUID } from 'node:crypto';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getCollection, type Collection, type Stored } from '../core/collections';
import { retryOnConflict } from '../core/conflicts';
import type { ServerContext } from '../core/context';
import { computeKeyedHash } from '../core/keyedHash';

/**
 * identities/{keyed hash of the e-mail address}. Auth users hold no address, so an Auth user
 * created by password cannot claim someone else's.
 */
interface Identity {
  user_id: string;
}

function getIdentities(context: ServerContext): Collection<Identity> {
  return getCollection(context, 'identities');
}

export async function getOrCreateUserId(context: ServerContext, email: string): Promise<string> {
  const identityRef = getIdentities(context).doc(computeKeyedHash(context, 'email', email));
  return retryOnConflict(async () => {
    const identity = (await identityRef.get()).data();
    if (identity) {
      return identity.user_id;
    }
    const userId = randomUUID();
    await identityRef.create({ user_id: userId });
    return userId;
  });
}

export async function findIdentity(
  context: ServerContext,
  userId: string,
): Promise<QueryDocumentSnapshot<Stored<Identity>> | undefined> {
  const { docs } = await getIdentities(context).where('user_id', '==', userId).limit(1).get();
  return docs[0];
}

export async function deleteAuthUser(context: ServerContext, userId: string): Promise<void> {
  try {
    await context.auth.deleteUser(userId);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') {
      throw error;
    }
  }
}
