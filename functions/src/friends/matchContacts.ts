import { splitIntoBatches } from '../../../domain/batches';
import type { MatchedContact } from '../../../domain/operations/friends';
import { MAX_DISJUNCTION_COUNT } from '../core/batchedReads';
import { getUsers } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { Handler, MemberCaller } from '../core/handler';
import { enforceRateLimit } from '../core/rateLimit';
import { isBlockedEitherWay } from '../safety/blocks/blockStore';
import { getContactMatches, type ContactMatch } from './contactMatchStore';
import { CONTACT_HASH_LIMIT } from './limits';
import { isSameAgeGroup } from './eligibility';

// An empty query is billed as one read, whereas getAll bills each missing document.
async function findContactMatches(
  context: ServerContext,
  phoneHashes: string[],
): Promise<ContactMatch[]> {
  const snapshots = await Promise.all(
    splitIntoBatches(phoneHashes, MAX_DISJUNCTION_COUNT).map(batch =>
      getContactMatches(context).where('phone_hash', 'in', batch).get(),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs.map(snapshot => snapshot.data()));
}

async function loadVisibleContact(
  context: ServerContext,
  caller: MemberCaller,
  match: ContactMatch,
): Promise<MatchedContact | null> {
  if (match.user_id === caller.id) {
    return null;
  }
  const user = (await getUsers(context).doc(match.user_id).get()).data();
  const isVisible =
    user?.status === 'active' &&
    isSameAgeGroup(context, caller.user, user) &&
    !(await isBlockedEitherWay(context, caller.id, match.user_id));
  return isVisible ? { ...match, display_name: user.display_name } : null;
}

/** The uploaded hashes are only counted. They are neither stored nor logged. */
export const matchContacts: Handler<'matchContacts'> = async (context, caller, input) => {
  const phoneHashes = [...new Set(input.phone_hashes)];
  const limitKey = `contactHashes:${caller.id}`;
  await enforceRateLimit(context, limitKey, CONTACT_HASH_LIMIT, phoneHashes.length);

  const matches = await findContactMatches(context, phoneHashes);
  const contacts = await Promise.all(
    matches.map(match => loadVisibleContact(context, caller, match)),
  );
  return { matches: contacts.filter(contact => contact !== null) };
};
