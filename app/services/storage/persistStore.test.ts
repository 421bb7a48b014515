import { updateDraft } from '../../redux/slices/draftsSlice';
import { createAppStore } from '../../redux/store';
import { persistMemberState } from './persistStore';
import { createRecordStorage } from './recordStorage';

// A record as format version 1 wrote it. Every later version must still open it.
const VERSION_1_RECORD = `{"version":1,"data":{
  "outbox":[{"id":"m1","conversationId":"c1","content":{"type":"text","body":"Unsent","correctsId":null},
    "replyToId":null,"queuedAt":1799409600000,"status":"sending","refusalCode":null,"uploadProgress":0}],
  "drafts":{"c1":{"text":"Draft","replyToId":null,"correction":null,"recording":null}}}}`;

async function openStorage(storage) {
  const session = {
    store: createAppStore(),
    memberStorage: createRecordStorage(storage, 'member/a/'),
  };
  await persistMemberState(session);
  return session;
}

test('the outbox and drafts of format version 1 are restored', async () => {
  const { store } = await openStorage({
    getItem: async key => (key === 'member/a/state' ? VERSION_1_RECORD : null),
  });

  expect(store.getState()).toMatchObject({
    outbox: [{ id: 'm1', status: 'sending', content: { body: 'Unsent' } }],
    drafts: { c1: { text: 'Draft' } },
  });
});

test('a failed save is reported to the screens', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { store, memberStorage } = await openStorage({
    getItem: async () => null,
    setItem: () => Promise.reject(new Error('Disk full')),
  });

  store.dispatch(updateDraft({ conversationId: 'c1', text: 'Draft' }));
  await memberStorage.closeStorage();

  expect(store.getState().runtime.hasStorageFailed).toBe(true);
});
