import { DELETED_USER_ID } from '../../../domain/documents/conversation';
import { getBlocks } from '../../../functions/src/safety/blocks/blockStore';
import { deleteBlockData } from '../../../functions/src/safety/blocks/deleteBlockData';
import { createBlockDocument } from '../../fixtures/friends';
import { createMember } from '../../support/factories';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

test('a deletion and the purge sweep can anonymise one block at the same time', async () => {
  const [blocker, leaver] = await Promise.all([createMember(server), createMember(server)]);
  await createBlockDocument(server, blocker, leaver);

  await Promise.all([deleteBlockData(server, leaver.id), deleteBlockData(server, leaver.id)]);

  const { docs } = await getBlocks(server).where('blocker_id', '==', blocker.id).get();
  expect(docs.map(block => block.data().blocked_id)).toEqual([DELETED_USER_ID]);
});
