import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getMediaPrefix } from '../../../../domain/media';
import { deleteCallData } from '../../calls/endCalls';
import { getMatchRequests, getTimestamp, getUsers, type Stored } from '../../core/collections';
import type { ServerContext } from '../../core/context';
import { deleteGuideData } from '../../guide/deleteGuideData';
import { deleteMediaWithPrefix } from '../deleteMediaWithPrefix';
import { processEach } from '../processEach';
import { anonymizeHistories } from './anonymizeConversations';
import { getDeletedAccounts, getFormerMembers, type DeletedAccount } from './deletionStore';
import { disconnectAccount } from './disconnectAccount';

/** Idempotent. Deletes everything except the data that is retained for late reports. */
async function deleteAccountData(context: ServerContext, userId: string): Promise<void> {
  await disconnectAccount(context, userId);
  await deleteCallData(context, userId);
  await deleteGuideData(context, userId);
  await anonymizeHistories(context, userId);

  const batch = context.db.batch();
  batch.delete(getMatchRequests(context).doc(userId));
  batch.delete(context.db.collection('read_positions').doc(userId));
  batch.delete(getUsers(context).doc(userId));
  await batch.commit();
}

async function deleteRetainedData(context: ServerContext, userId: string): Promise<void> {
  await deleteMediaWithPrefix(context, getMediaPrefix(userId));
  const formerMembers = await getFormerMembers(context).where('user_id', '==', userId).get();
  await processEach(formerMembers.docs, formerMember => formerMember.ref.delete());
}

async function purgeAccount(
  context: ServerContext,
  account: QueryDocumentSnapshot<Stored<DeletedAccount>>,
): Promise<void> {
  // This runs again at expiry, for the writes of requests that were in flight at the deletion.
  await deleteAccountData(context, account.id);
  if (account.data().expires_at.toMillis() > context.clock.now()) {
    await account.ref.update({ is_purged: true });
    return;
  }
  await deleteRetainedData(context, account.id);
  await account.ref.delete();
}

/** An account's document changes only after its work is done, so the next run resumes a crash. */
export async function purgeDeletedAccounts(context: ServerContext): Promise<void> {
  const [unpurged, expired] = await Promise.all([
    getDeletedAccounts(context).where('is_purged', '==', false).get(),
    getDeletedAccounts(context).where('expires_at', '<=', getTimestamp(context)).get(),
  ]);
  const accounts = [...unpurged.docs, ...expired.docs.filter(account => account.data().is_purged)];
  await processEach(accounts, account => purgeAccount(context, account));
}
