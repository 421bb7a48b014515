import { doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';
import { HOUR_MS } from '../../domain/time';
import { getTimestamp } from '../../functions/src/core/collections';
import { setUpTestServer } from '../support/testServer';
import { createConnectedPair, getOutcome, type Pair } from './support';

const server = setUpTestServer();
const PAST_TIME = Timestamp.fromMillis(Date.now() - HOUR_MS);
const FUTURE_TIME = Timestamp.fromMillis(Date.now() + HOUR_MS);

function writeActivity({ client, conversationId, memberId }: Pair, fields: object) {
  const activityRef = doc(client, 'conversations', conversationId, 'activity', memberId);
  return getOutcome(setDoc(activityRef, fields, { merge: true }));
}

describe('shared activity', () => {
  test.each([
    ['a past read mark', { read_at: PAST_TIME }],
    ['typing at the server time', { typing_at: serverTimestamp() }],
    ['the end of typing', { typing_at: null }],
  ])('is allowed with %s', async (_description, fields) => {
    expect(await writeActivity(await createConnectedPair(server), fields)).toBe('allowed');
  });

  test.each([
    ['a future read mark', { read_at: FUTURE_TIME }],
    ['a read mark that is not a time', { read_at: 'Hidden text' }],
    ['a forged typing time', { typing_at: FUTURE_TIME }],
    ['an unknown field', { note: 'Hidden text' }],
  ])('is denied with %s', async (_description, fields) => {
    expect(await writeActivity(await createConnectedPair(server), fields)).toBe('denied');
  });

  test('accepts a read mark beside an earlier typing time', async () => {
    const pair = await createConnectedPair(server);
    await writeActivity(pair, { typing_at: serverTimestamp() });

    expect(await writeActivity(pair, { read_at: PAST_TIME })).toBe('allowed');
  });

  test.each([
    ['closed', { closed_at: getTimestamp(server) }],
    ['unaccepted', { accepted: false }],
  ])('is denied if the conversation is %s', async (_description, overrides) => {
    const pair = await createConnectedPair(server, overrides);

    expect(await writeActivity(pair, { typing_at: serverTimestamp() })).toBe('denied');
  });
});

describe('private read positions', () => {
  test.each([
    ['positions that are not a map', { positions: [1] }],
    ['an unknown field', { positions: {}, is_premium: true }],
  ])('are denied with %s', async (_description, fields) => {
    const { client, memberId } = await createConnectedPair(server);

    expect(await getOutcome(setDoc(doc(client, 'read_positions', memberId), fields))).toBe(
      'denied',
    );
  });
});
