import { deleteAuthUser } from '../../accounts/identities';
import { endCallsOfUser } from '../../calls/endCalls';
import { getDevices } from '../../core/collections';
import type { ServerContext } from '../../core/context';
import { deleteFriendData } from '../../friends/deleteFriendData';
import { cancelRunningSearch } from '../../matching/cancelRunningSearch';
import { deleteBlockData } from '../blocks/deleteBlockData';
import { processEach } from '../processEach';
import { leaveConversations } from './anonymizeConversations';

/** The idempotent part of a deletion that the member and their partners notice. */
export async function disconnectAccount(context: ServerContext, userId: string): Promise<void> {
  await cancelRunningSearch(context, userId);
  await endCallsOfUser(context, userId);
  await leaveConversations(context, userId);
  await deleteFriendData(context, userId);
  await deleteBlockData(context, userId);
  const devices = await getDevices(context).where('user_id', '==', userId).get();
  await processEach(devices.docs, device => device.ref.delete());
  await deleteAuthUser(context, userId);
}
