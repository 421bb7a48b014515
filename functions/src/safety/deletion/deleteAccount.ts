import * as logger from 'firebase-functions/logger';
import type { User } from '../../../../domain/documents/user';
import { DELETED_ACCOUNT_RETENTION_DAYS } from '../../../../domain/safety/limits';
import { DAY_MS } from '../../../../domain/time';
import { getNameReservationRef } from '../../accounts/displayNames';
import { findIdentity } from '../../accounts/identities';
import { getTimestamp, getUsers } from '../../core/collections';
import { retryOnConflict } from '../../core/conflicts';
import type { ServerContext } from '../../core/context';
import type { Handler } from '../../core/handler';
import { getDeletedAccounts } from './deletionStore';
import { disconnectAccount } from './disconnectAccount';

// The document stays until the purge, so that the member's other devices see the status.
const DELETED_USER_FIELDS: Partial<Omit<User, 'created_at'>> = {
  status: 'deleted',
  real_name: '',
  birthdate: '',
  display_name: '',
  bio: '',
  intents: [],
  interests: [],
  languages: null,
  phone_region: null,
};

/** Revokes the member's access and schedules the purge, in one batch. */
function commitDeletion(context: ServerContext, userId: string): Promise<void> {
  return retryOnConflict(async () => {
    const userSnapshot = await getUsers(context).doc(userId).get();
    const identity = await findIdentity(context, userId);
    // An earlier request has already committed.
    if (!identity) {
      return;
    }

    const batch = context.db.batch();
    batch.delete(identity.ref);
    batch.create(getDeletedAccounts(context).doc(userId), {
      identity_id: identity.id,
      is_purged: false,
      expires_at: getTimestamp(context, DELETED_ACCOUNT_RETENTION_DAYS * DAY_MS),
    });
    const user = userSnapshot.data();
    if (user) {
      batch.update(userSnapshot.ref, DELETED_USER_FIELDS, {
        lastUpdateTime: userSnapshot.updateTime,
      });
    }
    if (user?.display_name) {
      batch.delete(getNameReservationRef(context, user.display_name));
    }
    await batch.commit();
  });
}

/** Idempotent. The purgeDeletedAccounts sweep does the remaining work. */
export const deleteAccount: Handler<'deleteAccount'> = async (context, caller) => {
  await commitDeletion(context, caller.id);
  try {
    await disconnectAccount(context, caller.id);
  } catch (error) {
    // The deletion is committed, so the request has succeeded. The sweep repeats this step.
    logger.error('disconnectAccount failed after the deletion was committed', error);
  }
};
