import { randomUUID } from 'node:crypto';
import { doc, setDoc, Timestamp } from 'firebase/firestore';
import { DAY_MS } from '../../domain/time';
import { setUpTestServer } from '../support/testServer';
import { buildDevice, createConnectedPair, getOutcome, type Pair } from './support';

const server = setUpTestServer();
let pair: Pair;

beforeAll(async () => {
  pair = await createConnectedPair(server);
});

function registerDevice(changes: object, idPrefix = pair.memberId) {
  const deviceRef = doc(pair.client, 'devices', `${idPrefix}_${randomUUID()}`);
  return getOutcome(setDoc(deviceRef, { ...buildDevice(pair.memberId), ...changes }));
}

test('an iOS device is allowed with a VoIP token', async () => {
  expect(await registerDevice({ platform: 'ios', voip_token: 'voip' })).toBe('allowed');
});

test("a member cannot register for another member's pushes", async () => {
  expect(await registerDevice({ user_id: pair.partnerId })).toBe('denied');
});

test("a member cannot write under another member's device id", async () => {
  expect(await registerDevice({}, pair.partnerId)).toBe('denied');
});

test.each([
  ['a future time', { updated_at: Timestamp.fromMillis(Date.now() + DAY_MS) }],
  ['an empty token', { push_token: '' }],
  ['an oversized token', { push_token: 'a'.repeat(1025) }],
  ['a VoIP token that is not a string', { voip_token: 1 }],
  ['an unknown platform', { platform: 'web' }],
  ['an unknown field', { is_premium: true }],
])('a device is denied with %s', async (_description, changes) => {
  expect(await registerDevice(changes)).toBe('denied');
});
