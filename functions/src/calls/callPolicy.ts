import type { Call } from '../../../domain/documents/call';
import { getFriendshipId } from '../../../domain/documents/friendship';
import type { IceSettings } from '../../../domain/operations/calls';
import { getFriendships, getUsers } from '../core/collections';
import type { ServerContext } from '../core/context';

/**
 * Returns why the two members cannot be in a call, or null if they can. A block ends the
 * friendship, so a blocked caller gets the same refusal as any other non-friend.
 */
export async function findCallRefusal(
  context: ServerContext,
  { caller_id, callee_id }: Pick<Call, 'caller_id' | 'callee_id'>,
): Promise<'friends_only' | 'callee_unavailable' | null> {
  const [friendship, ...users] = await Promise.all([
    getFriendships(context).doc(getFriendshipId(caller_id, callee_id)).get(),
    getUsers(context).doc(caller_id).get(),
    getUsers(context).doc(callee_id).get(),
  ]);
  if (friendship.data()?.state !== 'accepted') {
    return 'friends_only';
  }
  return users.every(user => user.data()?.status === 'active') ? null : 'callee_unavailable';
}

export function issueIceSettings(
  { iceProvider, clock }: ServerContext,
  callId: string,
  { requires_relay }: Pick<Call, 'requires_relay'>,
): IceSettings {
  return iceProvider.createIceSettings({
    callId,
    requiresRelay: requires_relay,
    nowMs: clock.now(),
  });
}
