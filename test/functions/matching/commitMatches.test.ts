import { splitIntoBatches } from '../../../domain/batches';
import { commitMatches } from '../../../functions/src/matching/commitMatch';
import { enqueueRequest } from '../../../functions/src/matching/enqueueRequest';
import { queryQueue, toCandidate } from '../../../functions/src/matching/requestStore';
import { createMember } from '../../support/factories';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

test('a cancellation drops only its own pair from a batch', async () => {
  const members = await Promise.all(Array.from({ length: 6 }, () => createMember(server)));
  await Promise.all(members.map(({ id }) => enqueueRequest(server, id, 'company')));
  const pairs = splitIntoBatches(
    (await queryQueue(server, 'adult-company').get()).docs.map(toCandidate),
    2,
  );
  await server.call(pairs[1][0].user_id, 'cancelSearch');

  const matches = await commitMatches(server, pairs);

  expect(matches.map(({ pair }) => pairs.indexOf(pair))).toEqual([0, 2]);
  expect((await server.db.collection('conversations').get()).size).toBe(2);
});
