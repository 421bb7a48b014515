import { addDoc, collection, Timestamp } from 'firebase/firestore';
import { setUpTestServer } from '../support/testServer';
import { buildSignal, createConnectedPair, getOutcome, type Pair } from './support';

const server = setUpTestServer();
let pair: Pair;

beforeAll(async () => {
  pair = await createConnectedPair(server);
});

async function sendSignal(changes: object, callState = 'active') {
  const callRef = await server.db
    .collection('calls')
    .add({ member_ids: [pair.memberId, pair.partnerId], state: callState });
  const signals = collection(pair.client, callRef.path, 'signals');
  return getOutcome(addDoc(signals, { ...buildSignal(pair.memberId), ...changes }));
}

test.each([
  ['ringing', 'allowed'],
  ['active', 'allowed'],
  ['ended', 'denied'],
  ['missed', 'denied'],
  ['declined', 'denied'],
])('in the call state %s, a signal is %s', async (callState, expectedOutcome) => {
  expect(await sendSignal({}, callState)).toBe(expectedOutcome);
});

test.each(['offer', 'answer', 'candidate', 'restart'])(
  'a signal of type %s is allowed',
  async type => {
    expect(await sendSignal({ type })).toBe('allowed');
  },
);

test('a signal is denied with the other peer as its sender', async () => {
  expect(await sendSignal({ sender_id: pair.partnerId })).toBe('denied');
});

test.each([
  ['a forged time', { created_at: Timestamp.fromMillis(0) }],
  ['an unknown type', { type: 'text' }],
  ['a sequence that is not an integer', { sequence: '1' }],
  ['a payload that is not a string', { payload: { sdp: 'v=0' } }],
  ['an oversized payload', { payload: 'a'.repeat(20_001) }],
  ['an unknown field', { note: 'Hidden text' }],
])('a signal is denied with %s', async (_description, changes) => {
  expect(await sendSignal(changes)).toBe('denied');
});
