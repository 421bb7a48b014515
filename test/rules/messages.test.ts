import { randomUUID } from 'node:crypto';
import { doc, getDoc, setDoc, Timestamp } from 'firebase/firestore';
import {
  MESSAGE_MAX_LENGTH,
  VOICE_MAX_DURATION_S,
  VOICE_MIN_DURATION_S,
  WAVEFORM_BAR_COUNT,
} from '../../domain/limits';
import { buildMediaKey, type MediaKeyParts } from '../../domain/media';
import { HOUR_MS } from '../../domain/time';
import { getTimestamp, getUsers } from '../../functions/src/core/collections';
import { buildTextMessage } from '../support/clientMessages';
import { createMessage } from '../support/factories';
import { setUpTestServer } from '../support/testServer';
import { createConnectedPair, getOutcome, type Pair } from './support';

const server = setUpTestServer();
let pair: Pair;

beforeAll(async () => {
  pair = await createConnectedPair(server);
});

function getMessageRef({ client, conversationId }: Pair, messageId: string = randomUUID()) {
  return doc(client, 'conversations', conversationId, 'messages', messageId);
}

function sendText(sender: Pair, changes: object = {}, messageId?: string) {
  const message = { ...buildTextMessage(sender.conversationId, sender.memberId), ...changes };
  return getOutcome(setDoc(getMessageRef(sender, messageId), message));
}

function sendVoice(changes: object = {}, keyChanges: Partial<MediaKeyParts> = {}) {
  const messageId = randomUUID();
  const { memberId: senderId, conversationId } = pair;
  const voiceFields = {
    type: 'voice',
    body: '',
    media_key: buildMediaKey({ senderId, conversationId, kind: 'voice', messageId, ...keyChanges }),
    duration_s: 5,
    waveform: 'a'.repeat(WAVEFORM_BAR_COUNT),
  };
  return sendText(pair, { ...voiceFields, ...changes }, messageId);
}

describe('a text message', () => {
  test.each([
    ['the maximum number of letters', { body: 'a'.repeat(MESSAGE_MAX_LENGTH) }],
    ['the maximum number of joined emoji', { body: '👨‍👩‍👧‍👦'.repeat(MESSAGE_MAX_LENGTH) }],
    ['a quote', { reply_to_id: randomUUID() }],
    ['a correction', { corrects_id: randomUUID() }],
  ])('is allowed with %s', async (_description, changes) => {
    expect(await sendText(pair, changes)).toBe('allowed');
  });

  test.each([
    ['no sender, as the AI guide has', { sender_id: null }],
    ['a past time', { created_at: Timestamp.fromMillis(Date.now() - HOUR_MS) }],
    ['a future time', { created_at: Timestamp.fromMillis(Date.now() + HOUR_MS) }],
    ['the system type', { type: 'system' }],
    ['an unknown type', { type: 'video' }],
    ['a system event', { event: 'friendship_started' }],
    ['the id of another conversation', { conversation_id: 'other' }],
    ['an empty body', { body: '' }],
    ['an oversized body', { body: 'a'.repeat(64_001) }],
    ['a body that is not a string', { body: ['Hello'] }],
    ['a media key', { media_key: 'members/a/b/photo/c' }],
    ['a duration', { duration_s: 5 }],
    ['a waveform', { waveform: 'a'.repeat(WAVEFORM_BAR_COUNT) }],
    ['the deleted flag', { deleted: true }],
    ['text in place of a quoted id', { reply_to_id: 'You said this' }],
    ['a path in place of a corrected id', { corrects_id: 'other/messages/first' }],
    ['an unknown field', { is_premium: true }],
  ])('is denied with %s', async (_description, changes) => {
    expect(await sendText(pair, changes)).toBe('denied');
  });

  test('is denied with the other member as its sender', async () => {
    expect(await sendText(pair, { sender_id: pair.partnerId })).toBe('denied');
  });

  test.each(Object.keys(buildTextMessage('', '')))(
    'is denied without the field %s',
    async field => {
      const message: Record<string, unknown> = buildTextMessage(pair.conversationId, pair.memberId);
      delete message[field];

      expect(await getOutcome(setDoc(getMessageRef(pair), message))).toBe('denied');
    },
  );

  test('is denied with an id in the format of system messages', async () => {
    expect(await sendText(pair, {}, 'call_1')).toBe('denied');
  });

  test('cannot be overwritten by its sender', async () => {
    const { id } = await createMessage(server, pair.conversationId, pair.memberId);

    expect(await sendText(pair, { body: 'Edited' }, id)).toBe('denied');
  });
});

describe('a voice message', () => {
  test.each([VOICE_MIN_DURATION_S, VOICE_MAX_DURATION_S])(
    'is allowed with a duration of %p',
    async duration => {
      expect(await sendVoice({ duration_s: duration })).toBe('allowed');
    },
  );

  test.each([VOICE_MIN_DURATION_S - 1, VOICE_MAX_DURATION_S + 1, 1.5, '5', null])(
    'is denied with a duration of %p',
    async duration => {
      expect(await sendVoice({ duration_s: duration })).toBe('denied');
    },
  );

  test.each<Partial<MediaKeyParts>>([
    { senderId: 'other' },
    { conversationId: 'other' },
    { messageId: 'other' },
    { kind: 'photo' },
  ])('is denied with the media key of %j', async keyChanges => {
    expect(await sendVoice({}, keyChanges)).toBe('denied');
  });

  test.each([
    ['no media key', { media_key: null }],
    ['a body', { body: 'Hidden text' }],
    ['an oversized waveform', { waveform: 'a'.repeat(WAVEFORM_BAR_COUNT + 1) }],
    ['a waveform that is not hexadecimal', { waveform: 'z'.repeat(WAVEFORM_BAR_COUNT) }],
    ['a correction', { corrects_id: randomUUID() }],
  ])('is denied with %s', async (_description, changes) => {
    expect(await sendVoice(changes)).toBe('denied');
  });
});

test('a well-formed photo message is denied, because only the server writes photos', async () => {
  expect(
    await sendVoice({ type: 'photo', duration_s: null, waveform: null }, { kind: 'photo' }),
  ).toBe('denied');
});

describe.each([
  ['a closed conversation', { closed_at: getTimestamp(server) }],
  ['an unaccepted conversation', { accepted: false }],
  ['an AI conversation', { kind: 'ai' }],
] as const)('in %s', (_description, overrides) => {
  test('a member cannot send', async () => {
    expect(await sendText(await createConnectedPair(server, overrides))).toBe('denied');
  });

  test('a member can read', async () => {
    const reader = await createConnectedPair(server, overrides);
    const { id } = await createMessage(server, reader.conversationId, null);

    expect(await getOutcome(getDoc(getMessageRef(reader, id)))).toBe('allowed');
  });
});

test.each(['suspended', 'deleted'] as const)(
  'the status %s applies to an existing connection',
  async status => {
    const sender = await createConnectedPair(server);
    expect(await sendText(sender)).toBe('allowed');

    await getUsers(server).doc(sender.memberId).update({ status });

    expect(await sendText(sender)).toBe('denied');
  },
);
