import { operations } from '../../../domain/operations';
import { MAX_STATEMENT_COUNT } from '../../../domain/safety/limits';
import { DAY_MS } from '../../../domain/time';
import { isBlockedEitherWay } from '../../../functions/src/safety/blocks/blockStore';
import { createMember, createMessage, createPair } from '../../support/factories';
import {
  createModerator,
  deleteAndPurge,
  deliverMedia,
  listReportsBy,
  requestDeletion,
  submitReport,
  VOICE_BYTES,
} from '../../support/safety';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

async function listEvidence(reportId: string) {
  const moderator = await createModerator(server);
  return (await server.call(moderator.id, 'listEvidence', { report_id: reportId })).messages;
}

async function downloadEvidence(reportId: string, evidenceId: string) {
  const moderator = await createModerator(server);
  const { url } = await server.call(moderator.id, 'createEvidenceUrl', {
    report_id: reportId,
    evidence_id: evidenceId,
  });
  return Buffer.from(await (await server.mediaStorage.fetchUrl(url)).arrayBuffer());
}

test('a report is stored open and blocks the reported member', async () => {
  const { member, partner, conversation } = await createPair(server);

  const report = await submitReport(server, member.id, conversation.id, {
    reason: 'spam',
    note: ' Sells coins\n',
  });

  expect(report).toMatchObject({
    reported_id: partner.id,
    conversation_id: conversation.id,
    reason: 'spam',
    note: 'Sells coins',
    state: 'open',
  });
  expect(await isBlockedEitherWay(server, member.id, partner.id)).toBe(true);
});

test('a report copies the last 20 messages, oldest first', async () => {
  const { member, partner, conversation } = await createPair(server);
  const bodies = Array.from({ length: 23 }, (_, index) => `Message ${index}`);
  for (const body of bodies) {
    await createMessage(server, conversation.id, partner.id, { body });
  }

  const report = await submitReport(server, member.id, conversation.id);

  expect((await listEvidence(report.id)).map(({ body }) => body)).toEqual(bodies.slice(3));
});

test('messages that together exceed the document size limit can be reported', async () => {
  const { member, partner, conversation } = await createPair(server);
  const body = 'é'.repeat(64_000);
  await Promise.all(
    Array.from({ length: 20 }, () => createMessage(server, conversation.id, partner.id, { body })),
  );

  const report = await submitReport(server, member.id, conversation.id);

  expect(await listEvidence(report.id)).toHaveLength(20);
});

test.each<[string, (userId: string, conversationId: string) => Promise<unknown>]>([
  ['blocks', (userId, id) => server.call(userId, 'blockMember', { conversation_id: id })],
  [
    'ends the conversation',
    (userId, id) => server.call(userId, 'endConversation', { conversation_id: id }),
  ],
  ['requests deletion', userId => requestDeletion(server, userId)],
  ['is purged', userId => deleteAndPurge(server, userId)],
])(
  'a report has its text and media after the sender %s',
  async (_description, leaveConversation) => {
    const { member, partner, conversation } = await createPair(server);
    await createMessage(server, conversation.id, partner.id, { body: 'Abuse' });
    await createMessage(server, conversation.id, member.id, { body: 'Stop' });
    await deliverMedia(server, conversation.id, partner.id, 'voice');
    await leaveConversation(partner.id, conversation.id);

    const report = await submitReport(server, member.id, conversation.id);

    const evidence = await listEvidence(report.id);
    expect(report.reported_id).toBe(partner.id);
    expect(evidence).toMatchObject([
      { author: 'reported', body: 'Abuse' },
      { author: 'reporter', body: 'Stop' },
      { author: 'reported', type: 'voice' },
    ]);
    expect(await downloadEvidence(report.id, evidence[2].id)).toEqual(VOICE_BYTES);
  },
);

test('a report after the retention period has the text but no account or media', async () => {
  const { member, partner, conversation } = await createPair(server);
  await createMessage(server, conversation.id, partner.id, { body: 'Abuse' });
  await deliverMedia(server, conversation.id, partner.id, 'voice');
  await requestDeletion(server, partner.id);
  await server.clock.advance(14 * DAY_MS);
  await server.runSweep('purgeDeletedAccounts');

  const report = await submitReport(server, member.id, conversation.id);

  expect(report.reported_id).toBe('deleted');
  expect(await listEvidence(report.id)).toMatchObject([{ body: 'Abuse' }, { has_media: false }]);
});

test('a copy whose bytes are not of its kind is not served to a moderator', async () => {
  const { member, partner, conversation } = await createPair(server);
  const photo = await deliverMedia(server, conversation.id, partner.id, 'photo');
  server.mediaStorage.putObject(photo.media_key!, Buffer.from('<html></html>'), 'image/jpeg');

  const report = await submitReport(server, member.id, conversation.id);

  const [evidence] = await listEvidence(report.id);
  await expect(downloadEvidence(report.id, evidence.id)).rejects.toMatchObject({
    code: 'media_invalid',
  });
});

test('a retry completes a failed media copy and adds no statement', async () => {
  const { member, partner, conversation } = await createPair(server);
  await deliverMedia(server, conversation.id, partner.id, 'voice');
  jest.spyOn(server.mediaStorage, 'copyObject').mockRejectedValueOnce(new Error('Unavailable'));
  await expect(submitReport(server, member.id, conversation.id)).rejects.toThrow('Unavailable');

  const report = await submitReport(server, member.id, conversation.id);

  const [evidence] = await listEvidence(report.id);
  expect(report.statements).toHaveLength(1);
  expect(await downloadEvidence(report.id, evidence.id)).toEqual(VOICE_BYTES);
});

test('a second report from the same member joins the first and can raise its reason', async () => {
  const { member, conversation } = await createPair(server);
  const statements = [
    { reason: 'spam', note: 'First' },
    { reason: 'underage', note: 'Second' },
  ] as const;

  for (const statement of statements) {
    await submitReport(server, member.id, conversation.id, statement);
  }

  expect(await listReportsBy(server, member.id)).toMatchObject([
    { reason: 'underage', statements },
  ]);
});

test('a report refuses statements past its limit', async () => {
  const { member, conversation } = await createPair(server);
  for (let index = 0; index < MAX_STATEMENT_COUNT; index += 1) {
    await submitReport(server, member.id, conversation.id, { note: `Note ${index}` });
  }

  await expect(
    submitReport(server, member.id, conversation.id, { note: 'One more' }),
  ).rejects.toMatchObject({ code: 'report_full' });
});

test('the note limit counts grapheme clusters', async () => {
  const { member, conversation } = await createPair(server);
  const note = '👩‍👩‍👧‍👦'.repeat(500);

  expect(await submitReport(server, member.id, conversation.id, { note })).toMatchObject({ note });
});

test.each([
  ['note_too_long', { reason: 'spam', note: 'a'.repeat(501) }],
  ['reason_required', { reason: 'boring' }],
  ['reason_required', {}],
  ['invalid_input', { reason: 'spam', state: 'actioned' }],
])('invalid input is refused with %s and blocks nobody', async (code, fields) => {
  const { member, partner, conversation } = await createPair(server);

  await expect(
    server.call(member.id, 'reportMember', { conversation_id: conversation.id, ...fields }),
  ).rejects.toMatchObject({ code });

  expect(await isBlockedEitherWay(server, member.id, partner.id)).toBe(false);
});

test('a moderator cannot obtain a copy by reporting the conversation of others', async () => {
  const { conversation } = await createPair(server);
  const moderator = await createModerator(server);

  await expect(submitReport(server, moderator.id, conversation.id)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a report past the rate limit is refused with the time to try again', async () => {
  const member = await createMember(server);
  const { maxCount } = operations.reportMember.rateLimit;
  await Promise.allSettled(
    Array.from({ length: maxCount }, () => submitReport(server, member.id, 'missing')),
  );

  await expect(submitReport(server, member.id, 'missing')).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAfterMs: expect.any(Number) },
  });
});

test('a report, its copies and its case are deleted after 90 days', async () => {
  const { member, partner, conversation } = await createPair(server);
  await deliverMedia(server, conversation.id, partner.id, 'voice');
  const report = await submitReport(server, member.id, conversation.id);

  await server.clock.advance(90 * DAY_MS - 1);
  await server.runSweep('expireReports');
  expect(await listEvidence(report.id)).toHaveLength(1);

  await server.clock.advance(1);
  await server.runSweep('expireReports');
  expect(await listReportsBy(server, member.id)).toEqual([]);
  expect((await server.db.collection(`reports/${report.id}/evidence`).get()).size).toBe(0);
  expect((await server.db.doc(`moderation_cases/${report.case_id}`).get()).exists).toBe(false);
  expect(await server.mediaStorage.listKeys('reports/')).toEqual([]);
});
