import { randomUUID } from 'node:crypto';
import { getBirthdayTime } from '../../domain/age';
import { buildMediaKey, MEDIA_LIMITS, SIGNED_URL_TTL_MS } from '../../domain/media';
import {
  createConversation,
  createFriendship,
  createMember,
  createMessage,
} from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

const JPEG_BYTES = Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, ...new Array(60).fill(0)]);
const M4A_BYTES = Uint8Array.from([
  0,
  0,
  0,
  0x1c,
  ...Buffer.from('ftypM4A '),
  ...new Array(60).fill(0),
]);

async function createUpload(kind, { bytes = null, ages = [30, 30], areFriends = true } = {}) {
  const [sender, recipient] = await Promise.all(ages.map(age => createMember(server, { age })));
  const conversation = await createConversation(server, sender, recipient);
  if (areFriends) {
    await createFriendship(server, conversation);
  }
  const messageId = randomUUID();
  const key = buildMediaKey({
    senderId: sender.id,
    conversationId: conversation.id,
    kind,
    messageId,
  });
  const [mimeType] = MEDIA_LIMITS[kind].mimeTypes;
  if (bytes) {
    server.mediaStorage.putObject(key, bytes, mimeType);
  }
  return {
    key,
    sender,
    recipient,
    conversation,
    requestUpload: (userId = sender.id, size_bytes = 64) =>
      server.call(userId, 'createUploadUrl', { key, mime_type: mimeType, size_bytes }),
    sendPhoto: () =>
      server.call(sender.id, 'sendPhoto', {
        conversation_id: conversation.id,
        message_id: messageId,
      }),
    sendVoiceNote: () =>
      createMessage(server, conversation.id, sender.id, {
        id: messageId,
        type: 'voice',
        body: '',
        media_key: key,
      }),
  };
}

describe('createUploadUrl', () => {
  test("refuses another member's key", async () => {
    const { requestUpload, recipient } = await createUpload('voice');

    await expect(requestUpload(recipient.id)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('refuses a file over the size limit', async () => {
    const { requestUpload, sender } = await createUpload('voice');

    await expect(requestUpload(sender.id, MEDIA_LIMITS.voice.maxBytes + 1)).rejects.toMatchObject({
      code: 'media_too_large',
    });
  });

  test('gives no URL for a key that is already stored', async () => {
    const { requestUpload } = await createUpload('voice', { bytes: M4A_BYTES });

    expect(await requestUpload()).toEqual({ url: null });
  });

  test("refuses a teen's photo before it is uploaded", async () => {
    const { requestUpload } = await createUpload('photo', { ages: [16, 16] });

    await expect(requestUpload()).rejects.toMatchObject({ code: 'adults_only' });
  });

  test('reports an empty provider slot', async () => {
    const { requestUpload } = await createUpload('voice');
    server.mediaStorage = null;

    await expect(requestUpload()).rejects.toMatchObject({ code: 'provider_unavailable' });
  });
});

describe('createDownloadUrl', () => {
  test('gives the other member a URL that expires', async () => {
    const { key, recipient, sendVoiceNote } = await createUpload('voice', { bytes: M4A_BYTES });
    await sendVoiceNote();

    const { url } = await server.call(recipient.id, 'createDownloadUrl', { key });

    expect((await server.mediaStorage.fetchUrl(url)).ok).toBe(true);
    await server.clock.advance(SIGNED_URL_TTL_MS + 1);
    expect((await server.mediaStorage.fetchUrl(url)).ok).toBe(false);
  });

  test.each(['member', 'moderator'])('refuses a third %s', async role => {
    const { key, sendVoiceNote } = await createUpload('voice', { bytes: M4A_BYTES });
    await sendVoiceNote();
    const outsider = await createMember(server, { role });

    await expect(server.call(outsider.id, 'createDownloadUrl', { key })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('refuses an upload that no message refers to', async () => {
    const { key, recipient } = await createUpload('photo', { bytes: JPEG_BYTES });

    await expect(server.call(recipient.id, 'createDownloadUrl', { key })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('refuses an image that was sent as a voice note', async () => {
    const { key, recipient, sendVoiceNote } = await createUpload('voice', {
      bytes: JPEG_BYTES,
      ages: [15, 15],
    });
    await sendVoiceNote();

    await expect(server.call(recipient.id, 'createDownloadUrl', { key })).rejects.toMatchObject({
      code: 'media_invalid',
    });
  });
});

describe('deleteUnsentMedia', () => {
  test('deletes an upload that was not sent', async () => {
    const { key, sender } = await createUpload('voice', { bytes: M4A_BYTES });

    await server.call(sender.id, 'deleteUnsentMedia', { key });

    expect(await server.mediaStorage.listKeys(key)).toEqual([]);
  });

  test('refuses to delete sent media', async () => {
    const { key, sender, sendVoiceNote } = await createUpload('voice', { bytes: M4A_BYTES });
    await sendVoiceNote();

    await expect(server.call(sender.id, 'deleteUnsentMedia', { key })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('sendPhoto', () => {
  test('creates one message when it is repeated', async () => {
    const { sendPhoto, conversation, key } = await createUpload('photo', { bytes: JPEG_BYTES });

    await sendPhoto();
    await sendPhoto();

    const { docs } = await server.db.collection(`conversations/${conversation.id}/messages`).get();
    expect(docs.map(message => message.data())).toMatchObject([{ type: 'photo', media_key: key }]);
  });

  test.each([
    ['between non-friends', { areFriends: false }, 'friends_only'],
    ['from a teen to an adult', { ages: [17, 18] }, 'adults_only'],
    ['from an adult to a teen', { ages: [18, 17] }, 'adults_only'],
    ['that is not an image', { bytes: M4A_BYTES }, 'media_invalid'],
    ['that was not uploaded', { bytes: null }, 'not_found'],
    [
      'over the size limit',
      { bytes: new Uint8Array(MEDIA_LIMITS.photo.maxBytes + 1) },
      'media_too_large',
    ],
  ])('refuses a photo %s', async (_description, options, code) => {
    const { sendPhoto } = await createUpload('photo', { bytes: JPEG_BYTES, ...options });

    await expect(sendPhoto()).rejects.toMatchObject({ code });
  });

  test('accepts a photo as soon as the younger friend turns 18', async () => {
    const { sendPhoto, recipient } = await createUpload('photo', {
      bytes: JPEG_BYTES,
      ages: [18, 17],
    });

    server.clock.resetTime(getBirthdayTime(recipient.birthdate, 18));

    await expect(sendPhoto()).resolves.toEqual({});
  });
});
