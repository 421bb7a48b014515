import { loadExcludedIds } from '../../../functions/src/matching/exclusions';
import { createConversation } from '../../support/factories';
import { createBlock, createMembers, setUpMatchingServer } from './matchingFixture';

const server = setUpMatchingServer();

function loadConcurrently(members) {
  return Promise.all(members.map(({ id }) => loadExcludedIds(server, id)));
}

test('members who search at once each receive only their own exclusions', async () => {
  const members = await createMembers(server, 4);
  const [blocker, blocked, firstPartner, secondPartner] = members;
  await createBlock(server, blocker, blocked);
  await createConversation(server, firstPartner, secondPartner);

  expect(await loadConcurrently(members)).toEqual([
    [blocked.id],
    [],
    [secondPartner.id],
    [firstPartner.id],
  ]);
});

test('exclusions are complete in a crowd that needs several queries', async () => {
  const members = await createMembers(server, 40);
  const [first, second] = members;
  const last = members.at(-1)!;
  await createBlock(server, last, second);
  await createConversation(server, first, last);

  const exclusions = await loadConcurrently(members);

  expect([exclusions[0], exclusions.at(-1)]).toEqual([[last.id], [second.id, first.id]]);
});
