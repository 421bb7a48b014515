import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { ReportReason } from '../../domain/documents/user';
import { buildMediaKey, type MediaKind } from '../../domain/media';
import { getConversations, getMessages, getUsers } from '../../functions/src/core/collections';
import type { ServerContext } from '../../functions/src/core/context';
import { getReports } from '../../functions/src/safety/reports/reportStore';
import { createMember, createPair, deliverMessage, type TestMember } from './factories';
import type { TestServer } from './testServer';

/** The part that the functions tests and the browser tests have in common. */
type Server = ServerContext & Pick<TestServer, 'call'>;

// The "ftyp" box that starts an M4A file.
export const VOICE_BYTES = Buffer.from('\0\0\0\x18ftypM4A \0\0\0\0M4A isom', 'latin1');

export function createPhotoBytes() {
  const image = { width: 64, height: 64, channels: 3, background: 'orange' } as const;
  return sharp({ create: image }).jpeg().toBuffer();
}

export async function readUser(server: Server, userId: string) {
  return (await getUsers(server).doc(userId).get()).data();
}

export async function readConversation(server: Server, conversationId: string) {
  return (await getConversations(server).doc(conversationId).get()).data();
}

export async function readMessage(
  server: Server,
  message: { id: string; conversation_id: string },
) {
  return (await getMessages(server, message.conversation_id).doc(message.id).get()).data();
}

export async function listReportsBy(server: Server, reporterId: string) {
  const { docs } = await getReports(server).where('reporter_id', '==', reporterId).get();
  return docs.map(snapshot => ({ ...snapshot.data(), id: snapshot.id }));
}

export function createModerator(server: Server) {
  return createMember(server, { role: 'moderator' });
}

/** Reports the partner in `conversationId`, and returns the reporter's open report. */
export async function submitReport(
  server: Server,
  reporterId: string,
  conversationId: string,
  statement: { reason?: ReportReason; note?: string } = {},
) {
  const input = { conversation_id: conversationId, reason: 'harassment', ...statement };
  await server.call(reporterId, 'reportMember', input);
  return (await listReportsBy(server, reporterId)).find(report => report.state === 'open')!;
}

export async function reportFromNewMember(
  server: Server,
  reported: TestMember,
  reason: ReportReason = 'harassment',
) {
  const { member, conversation } = await createPair(server, { existingPartner: reported });
  return submitReport(server, member.id, conversation.id, { reason });
}

/** The reports are submitted concurrently. */
export function reportFromNewMembers(server: Server, reported: TestMember, reporterCount: number) {
  return Promise.all(
    Array.from({ length: reporterCount }, () => reportFromNewMember(server, reported)),
  );
}

/** Returns the input of warnMember or suspendMember for `reports`. */
export function buildSanction(reports: { id: string; case_id: string }[]) {
  return { case_id: reports[0].case_id, report_ids: reports.map(({ id }) => id), reason: 'spam' };
}

export async function suspendAfterReport(server: Server, member: TestMember) {
  const moderator = await createModerator(server);
  const report = await reportFromNewMember(server, member);
  await server.call(moderator.id, 'suspendMember', buildSanction([report]));
  return { moderator, report };
}

export function requestDeletion(server: Server, userId: string) {
  return server.call(userId, 'deleteAccount', { confirmation: 'DELETE' });
}

export async function deleteAndPurge(server: TestServer, userId: string) {
  await requestDeletion(server, userId);
  await server.runSweep('purgeDeletedAccounts');
}

/** Stores a voice note or a photo, and delivers its message. */
export async function deliverMedia(
  server: TestServer,
  conversationId: string,
  senderId: string,
  kind: MediaKind,
) {
  const id = randomUUID();
  const key = buildMediaKey({ senderId, conversationId, kind, messageId: id });
  if (kind === 'voice') {
    server.mediaStorage.putObject(key, VOICE_BYTES, 'audio/mp4');
  } else {
    server.mediaStorage.putObject(key, await createPhotoBytes(), 'image/jpeg');
  }
  return deliverMessage(server, conversationId, senderId, {
    id,
    type: kind,
    body: '',
    media_key: key,
  });
}
