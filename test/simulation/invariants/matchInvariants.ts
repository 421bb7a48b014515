import { getConversations } from '../../../functions/src/core/collections';
import { getQueuedRequests, isSearchRunning } from '../../../functions/src/matching/requestStore';
import type { Simulation } from '../simulation';

/** Each of a member's matches needs a startSearch of its own that ran since their previous match. */
export function checkMatches({ api, commitLog, membersById, results }: Simulation) {
  const matches = [...commitLog.conversations.values()]
    .filter(({ intent }) => intent !== null)
    .sort((first, second) => first.realCommitMs - second.realCommitMs);

  for (const memberId of membersById.keys()) {
    const unusedSearches = new Set(
      api.requests.filter(({ name, userId }) => name === 'startSearch' && userId === memberId),
    );
    const ownMatches = matches.filter(({ member_ids }) => member_ids.includes(memberId));
    for (const [index, match] of ownMatches.entries()) {
      const previousMatchMs = ownMatches[index - 1]?.realCommitMs ?? 0;
      const search = [...unusedSearches].find(
        ({ input, realStartMs, realEndMs }) =>
          input.intent === match.intent &&
          realStartMs <= match.realCommitMs &&
          realEndMs >= previousMatchMs,
      );
      results.recordCheck(
        'matches',
        `conversation ${match.id}`,
        search !== undefined,
        `member ${memberId} had not searched since their previous match`,
      );
      if (search) {
        unusedSearches.delete(search);
      }
    }
  }
}

/** The sweep has run since every lease expired, so it has recovered each killed holder's pool. */
export async function checkWaitingSearchers({ results, server }: Simulation) {
  const { docs } = await getQueuedRequests(server).get();
  const requests = docs.map(item => item.data()).filter(item => isSearchRunning(server, item));
  for (const request of requests) {
    const partner = requests.find(
      other =>
        other !== request &&
        other.age_group === request.age_group &&
        other.intent === request.intent &&
        other.languages?.native === request.languages?.learning &&
        !other.excluded_ids.includes(request.user_id) &&
        !request.excluded_ids.includes(other.user_id),
    );
    results.recordCheck(
      'stranded',
      `search of ${request.user_id} at ${request.created_at.toMillis()}`,
      partner === undefined,
      `is compatible with that of ${partner?.user_id}`,
    );
  }
}

export async function checkOpenConversations({ results, server }: Simulation) {
  const { docs } = await getConversations(server).get();
  const openPairs = new Set<string>();
  for (const conversation of docs.filter(item => item.data().closed_at === null)) {
    const pair = conversation.data().member_ids.join(' and ');
    results.recordCheck(
      'pairs',
      `conversation ${conversation.id}`,
      !openPairs.has(pair),
      `${pair} have another open conversation`,
    );
    openPairs.add(pair);
  }
}
