import type { CallOperation } from '../../app/services/api';
import type { MatchScope } from '../../app/services/contacts/matchCache';
import { syncMatches } from '../../app/services/contacts/syncMatches';
import { createRecordStorage } from '../../app/services/storage/recordStorage';
import { OperationError } from '../../domain/errors';
import { MAX_HASHES_PER_REQUEST } from '../../domain/operations/friends';
import { hashPhoneNumber } from '../../domain/phone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { createMemberWithPhone, generatePhoneNumber } from '../fixtures/friends';
import { createMember } from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const DEFAULT_SCOPE: MatchScope = { ageGroup: 'adult', hiddenConversationCount: 0 };

function generateHash() {
  return hashPhoneNumber(generatePhoneNumber());
}

/** Returns a device that has already synced one member's hash and one unregistered hash. */
async function createSyncedDevice() {
  const [member, contact] = await Promise.all([
    createMember(server),
    createMemberWithPhone(server),
  ]);
  const hashes = [contact.phoneHash, generateHash()];
  const items = new Map<string, string>();
  const memberStorage = createRecordStorage(
    {
      getItem: async key => items.get(key) ?? null,
      async setItem(key, value) {
        items.set(key, value);
      },
      getAllKeys: async () => [...items.keys()],
      removeMany: async keys => keys.forEach(key => items.delete(key)),
    },
    '',
  );
  const callOperation = jest.fn((name, input) => server.call(member.id, name, input));

  async function runSync({
    phoneHashes = hashes,
    scope = DEFAULT_SCOPE,
    isManualRefresh = false,
  } = {}) {
    callOperation.mockClear();
    const sync = syncMatches(
      { memberStorage, callOperation: callOperation as CallOperation },
      new Set(phoneHashes),
      { scope, isManualRefresh },
      { clock: server.clock, signal: new AbortController().signal },
    );
    const result = await server.clock.advanceUntilSettled(sync);
    const sentHashes = callOperation.mock.calls.flatMap(([, input]) => input.phone_hashes);
    return { ...result, sentHashes };
  }

  await runSync();
  return { contact, hashes, callOperation, runSync };
}

test('a second sync answers from the cache', async () => {
  const { contact, runSync } = await createSyncedDevice();
  expect(await runSync()).toMatchObject({ sentHashes: [], matches: [{ user_id: contact.id }] });
});

test('only a new number is sent', async () => {
  const { hashes, runSync } = await createSyncedDevice();
  const newHash = generateHash();
  expect((await runSync({ phoneHashes: [...hashes, newHash] })).sentHashes).toEqual([newHash]);
});

test('a match is stale after an hour', async () => {
  const { contact, runSync } = await createSyncedDevice();
  await server.call(contact.id, 'removePhoneNumber');
  await server.clock.advance(HOUR_MS);
  expect(await runSync()).toMatchObject({ sentHashes: [contact.phoneHash], matches: [] });
});

test('every number is stale after a day, and new numbers are sent first', async () => {
  const { hashes, runSync } = await createSyncedDevice();
  const newHash = generateHash();
  await server.clock.advance(DAY_MS);

  const { sentHashes } = await runSync({ phoneHashes: [...hashes, newHash] });

  expect(sentHashes).toEqual([newHash, ...hashes]);
});

test('a manual refresh sends every number that is a minute old', async () => {
  const { hashes, runSync } = await createSyncedDevice();
  await server.clock.advance(MINUTE_MS);
  expect((await runSync({ isManualRefresh: true })).sentHashes).toEqual(hashes);
});

test("the member's own block makes the matches stale", async () => {
  const { contact, runSync } = await createSyncedDevice();
  const scope = { ...DEFAULT_SCOPE, hiddenConversationCount: 1 };
  expect((await runSync({ scope })).sentHashes).toEqual([contact.phoneHash]);
});

test('a change of age group discards the cache, even offline', async () => {
  const { callOperation, runSync } = await createSyncedDevice();
  callOperation.mockRejectedValue(new OperationError('offline'));
  expect((await runSync({ scope: { ...DEFAULT_SCOPE, ageGroup: 'teen' } })).matches).toEqual([]);
});

test('offline, stale matches are returned with the error', async () => {
  const { contact, callOperation, runSync } = await createSyncedDevice();
  await server.clock.advance(DAY_MS);
  callOperation.mockRejectedValue(new OperationError('offline'));

  expect(await runSync()).toMatchObject({
    matches: [{ user_id: contact.id }],
    matchError: { code: 'offline' },
  });
});

test('a sync resumes at the batch that failed', async () => {
  const { callOperation, runSync } = await createSyncedDevice();
  const phoneHashes = Array.from({ length: MAX_HASHES_PER_REQUEST + 1 }, generateHash);
  callOperation
    .mockResolvedValueOnce({ matches: [] })
    .mockRejectedValueOnce(new OperationError('server_unavailable'));
  await runSync({ phoneHashes });

  expect((await runSync({ phoneHashes })).sentHashes).toEqual(phoneHashes.slice(-1));
});
