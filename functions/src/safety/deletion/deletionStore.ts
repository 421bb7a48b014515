import { getCollection, type Collection } from '../../core/collections';
import type { ServerContext } from '../../core/context';

/** deleted_accounts/{userId} exists from the deletion request to the end of the retention period. */
export interface DeletedAccount {
  /** The keyed hash of the e-mail address, which links a late report to its case. */
  identity_id: string;
  /** True once only the retained data is left. */
  is_purged: boolean;
  expires_at: number;
}

/**
 * former_members/{conversationId}_{userId} is the only link between an anonymised conversation and
 * a deleted account. It also records the progress of the purge.
 */
interface FormerMember {
  conversation_id: string;
  user_id: string;
  is_anonymized: boolean;
}

export function getDeletedAccounts(context: ServerContext): Collection<DeletedAccount> {
  return getCollection(context, 'deleted_accounts');
}

export function getFormerMembers(context: ServerContext): Collection<FormerMember> {
  return getCollection(context, 'former_members');
}

export async function findFormerMemberId(
  context: ServerContext,
  conversationId: string,
): Promise<string | null> {
  const { docs } = await getFormerMembers(context)
    .where('conversation_id', '==', conversationId)
    .limit(1)
    .get();
  return docs[0]?.data().user_id ?? null;
}
