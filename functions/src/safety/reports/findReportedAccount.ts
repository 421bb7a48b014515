import { getPartnerId, type SharedByMembers } from '../../../../domain/documents/conversation';
import type { WithId } from '../../../../domain/documents/withId';
import { findIdentity } from '../../accounts/identities';
import { getUsers } from '../../core/collections';
import type { ServerContext } from '../../core/context';
import { findFormerMemberId, getDeletedAccounts } from '../deletion/deletionStore';
import type { Report } from './reportStore';

export interface ReportedAccount {
  userId: string;
  identityId: string;
  /** Null if the account is deleted. */
  profile: Report['reported_profile'];
}

/** Returns the reporter's partner, or null once a deleted partner's retention period has ended. */
export async function findReportedAccount(
  context: ServerContext,
  reporterId: string,
  conversation: WithId<SharedByMembers>,
): Promise<ReportedAccount | null> {
  const userId =
    getPartnerId(conversation, reporterId) ?? (await findFormerMemberId(context, conversation.id));
  if (userId === null) {
    return null;
  }

  // deleteAccount replaces the identity with the deleted account atomically, so reading them in
  // this order always finds one.
  const user = (await getUsers(context).doc(userId).get()).data();
  const identity = await findIdentity(context, userId);
  if (user && identity) {
    const profile = { display_name: user.display_name, bio: user.bio };
    return { userId, identityId: identity.id, profile };
  }
  const deletedAccount = (await getDeletedAccounts(context).doc(userId).get()).data();
  return deletedAccount ? { userId, identityId: deletedAccount.identity_id, profile: null } : null;
}
