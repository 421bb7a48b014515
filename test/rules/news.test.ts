import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { createMember } from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const PERMISSION_DENIED = { code: 'permission-denied' };
const MEMBER_READABLE_PATHS = ['news_items/item', 'news_sections/general'];
const FEED_STATE_PATH = 'news_feeds/feed';
const ALL_PATHS = [...MEMBER_READABLE_PATHS, FEED_STATE_PATH];

async function connectMember(fields: Parameters<typeof createMember>[1] = {}) {
  return server.connectClient((await createMember(server, fields)).id);
}

beforeAll(() => Promise.all(ALL_PATHS.map(path => server.db.doc(path).set({ title: 'Harbour' }))));

describe.each(MEMBER_READABLE_PATHS)('reading %s', path => {
  test('is allowed for an active member', async () => {
    const snapshot = await getDoc(doc(await connectMember(), path));
    expect(snapshot.exists()).toBe(true);
  });

  test('is denied to a suspended member', async () => {
    const client = await connectMember({ status: 'suspended' });
    await expect(getDoc(doc(client, path))).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('is denied when signed out', async () => {
    const client = server.connectClient(null);
    await expect(getDoc(doc(client, path))).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

test('a member cannot read the state of a feed', async () => {
  const reference = doc(await connectMember(), FEED_STATE_PATH);
  await expect(getDoc(reference)).rejects.toMatchObject(PERMISSION_DENIED);
});

describe.each(['member', 'moderator'] as const)('a %s', role => {
  test.each(ALL_PATHS)('cannot write %s', async path => {
    const client = await connectMember({ role });
    const fields = { title: 'Edited' };

    await expect(setDoc(doc(client, `${path}-new`), fields)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
    await expect(updateDoc(doc(client, path), fields)).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(deleteDoc(doc(client, path))).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
