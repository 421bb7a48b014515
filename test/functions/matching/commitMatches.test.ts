import { splitIntoBatches } from '../../../domain/batches';
import { commitMatches } from '../../../functions/src/matching/commitMatch';
import { queryQueue, toCandidate } from '../../../functions/src/matching/requestStore';
import {
  createMembers,
  enqueueRequests,
  readConversations,
  setUpMatchingServer,
} from './matchingFixture';

const server = setUpMatchingServer();

test('a cancellation drops only its own pair from a batch', async () => {
  await enqueueRequests(server, await createMembers(server, 6));
  const pairs = splitIntoBatches(
    (await queryQueue(server, 'adult-company').get()).docs.map(toCandidate),
    2,
  );
  await server.call(pairs[1][0].user_id, 'cancelSearch');

  const matches = await commitMatches(server, pairs);

  expect(matches.map(({ pair }) => pairs.indexOf(pair))).toEqual([0, 2]);
  expect(await readConversations(server)).toHaveLength(2);
});
