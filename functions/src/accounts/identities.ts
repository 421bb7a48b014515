import { randomUUID } from 'node:crypto';
import type { DocumentSnapshot, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { User } from '../../../domain/documents/user';
import { OperationError } from '../../../domain/errors';
import { getCollection, getUsers, type Collection, type Stored } from '../core/collections';
import { retryOnConflict } from '../core/conflicts';
import type { ServerContext } from '../core/context';
import { computeKeyedHash } from '../core/keyedHash';
import { isIdentitySuspended } from '../safety/moderation/caseStore';

/**
 * identities/{keyed hash of the e-mail address}. Auth users hold no address, so an Auth user
 * created by password cannot claim someone else's.
 */
interface Identity {
  user_id: string;
}

export interface Account {
  identitySnapshot: DocumentSnapshot<Stored<Identity>>;
  /** The user document does not exist before the first onboarding step. */
  userSnapshot: DocumentSnapshot<Stored<User>>;
}

function getIdentities(context: ServerContext): Collection<Identity> {
  return getCollection(context, 'identities');
}

/** Throws suspended if the address belonged to a deleted account that is still suspended. */
export async function getOrCreateUserId(context: ServerContext, email: string): Promise<string> {
  const identityRef = getIdentities(context).doc(computeKeyedHash(context, 'email', email));
  return retryOnConflict(async () => {
    const identity = (await identityRef.get()).data();
    if (identity) {
      return identity.user_id;
    }
    if (await isIdentitySuspended(context, identityRef.id)) {
      throw new OperationError('suspended');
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

/** Returns the account that now has the address of `identityId`, or null if there is none. */
export async function findAccount(
  context: ServerContext,
  identityId: string,
): Promise<Account | null> {
  const identitySnapshot = await getIdentities(context).doc(identityId).get();
  const identity = identitySnapshot.data();
  return identity
    ? { identitySnapshot, userSnapshot: await getUsers(context).doc(identity.user_id).get() }
    : null;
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
