import { randomUUID } from 'node:crypto';
import { addDoc, collection, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { buildMediaKey } from '../../../domain/media';
import { hashPhoneNumber } from '../../../domain/phone';
import { getMatchRequests } from '../../../functions/src/core/collections';
import {
  createDevice,
  createMember,
  createPair,
  deliverMessage,
  type TestMember,
} from '../../support/factories';
import {
  buildSanction,
  createModerator,
  createPhotoBytes,
  deliverMedia,
  submitReport,
} from '../../support/safety';
import type { TestServer } from '../../support/testServer';

export const MEMBER_PHONE_NUMBER = '+12025550143';
const CONTACT_PHONE_NUMBER = '+12025550144';

/** Returns the id of the matched conversation. */
async function matchMembers(server: TestServer, member: TestMember, partner: TestMember) {
  for (const { id } of [member, partner]) {
    await server.clock.advanceUntilSettled(server.call(id, 'startSearch', { intent: 'company' }));
  }
  return (await getMatchRequests(server).doc(member.id).get()).data()!.matched_conversation_id!;
}

async function sendMessages(server: TestServer, senderId: string, conversationId: string) {
  const messageId = randomUUID();
  const photoKey = buildMediaKey({ senderId, conversationId, kind: 'photo', messageId });
  server.mediaStorage.putObject(photoKey, await createPhotoBytes(), 'image/jpeg');
  await server.call(senderId, 'sendPhoto', {
    conversation_id: conversationId,
    message_id: messageId,
  });
  await deliverMedia(server, conversationId, senderId, 'voice');
  await deliverMessage(server, conversationId, senderId);
}

async function writeReadMarks(server: TestServer, userId: string, conversationId: string) {
  const client = server.connectClient(userId);
  await setDoc(doc(client, 'read_positions', userId), { positions: { [conversationId]: 1 } });
  await setDoc(doc(client, 'conversations', conversationId, 'activity', userId), {
    read_at: serverTimestamp(),
  });
}

async function connectCall(
  server: TestServer,
  callerId: string,
  calleeId: string,
  conversationId: string,
) {
  const { call_id } = await server.call(callerId, 'startCall', {
    conversation_id: conversationId,
    installation_id: 'a',
  });
  await server.call(calleeId, 'answerCall', { call_id, installation_id: 'b' });
  await addDoc(collection(server.connectClient(callerId), 'calls', call_id, 'signals'), {
    sender_id: callerId,
    sequence: 0,
    type: 'offer',
    payload: 'v=0',
    created_at: serverTimestamp(),
  });
}

async function registerPhoneNumber(server: TestServer, userId: string, phoneNumber: string) {
  await server.call(userId, 'sendPhoneCode', { phone_number: phoneNumber, locale: 'en' });
  const [code] = /\d{6}/.exec(server.smsSender.sent.at(-1)!.text)!;
  await server.call(userId, 'verifyPhoneCode', { phone_number: phoneNumber, code });
}

/** Leaves one pending request from the member and one that the member declined. */
async function addContacts(server: TestServer, userId: string) {
  const [contact, requester] = await Promise.all([createMember(server), createMember(server)]);
  await registerPhoneNumber(server, userId, MEMBER_PHONE_NUMBER);
  await registerPhoneNumber(server, contact.id, CONTACT_PHONE_NUMBER);
  const contactHash = hashPhoneNumber(CONTACT_PHONE_NUMBER);
  await server.call(userId, 'matchContacts', { phone_hashes: [contactHash] });
  await server.call(userId, 'addContact', { phone_hash: contactHash });
  await server.call(requester.id, 'addContact', {
    phone_hash: hashPhoneNumber(MEMBER_PHONE_NUMBER),
  });
  await server.call(userId, 'declineFriendRequest', { user_id: requester.id });
}

/** Each report also creates a block. */
async function exchangeReports(server: TestServer, member: TestMember) {
  const { member: other, conversation } = await createPair(server, { existingPartner: member });
  await deliverMedia(server, conversation.id, member.id, 'voice');
  await submitReport(server, member.id, conversation.id);
  const report = await submitReport(server, other.id, conversation.id);
  const moderator = await createModerator(server);
  await server.call(moderator.id, 'warnMember', buildSanction([report]));
}

/** Makes `member` use every feature that stores data. A new feature adds its step here. */
export async function exerciseEveryFeature(server: TestServer, member: TestMember) {
  const friend = await createMember(server);
  await server.call(null, 'sendSignInCode', { email: member.email, locale: 'en' });
  await createDevice(server, member.id);
  await server.call(member.id, 'openGuideChat');
  await server.call(member.id, 'sendGuideMessage', {
    message_id: randomUUID(),
    body: `My name is ${member.real_name}`,
  });

  const conversationId = await matchMembers(server, member, friend);
  await server.call(member.id, 'sendFriendRequest', { conversation_id: conversationId });
  await server.call(friend.id, 'acceptFriendRequest', { user_id: member.id });
  await sendMessages(server, member.id, conversationId);
  await writeReadMarks(server, member.id, conversationId);
  await connectCall(server, member.id, friend.id, conversationId);
  await addContacts(server, member.id);
  await exchangeReports(server, member);
}
