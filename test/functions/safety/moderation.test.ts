import { collection, getDocs } from 'firebase/firestore';
import { createMember, createPair, deliverMessage } from '../../support/factories';
import {
  buildSanction,
  createModerator,
  deliverMedia,
  readConversation,
  readMessage,
  readUser,
  reportFromNewMember,
  submitReport,
} from '../../support/safety';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

/** Returns an open report on one message, and a valid input for each operation on it. */
async function createCase(reportedRole: 'member' | 'moderator' = 'member') {
  const reported = await createMember(server, { role: reportedRole });
  const { member: reporter, conversation } = await createPair(server, {
    existingPartner: reported,
  });
  const message = await deliverMessage(server, conversation.id, reported.id, { body: 'Abuse' });
  const report = await submitReport(server, reporter.id, conversation.id);
  const evidenceInput = { report_id: report.id, evidence_id: `${conversation.id}_${message.id}` };
  const inputs = {
    getCase: { case_id: report.case_id },
    listEvidence: { report_id: report.id },
    createEvidenceUrl: evidenceInput,
    dismissReport: { report_id: report.id },
    warnMember: buildSanction([report]),
    suspendMember: buildSanction([report]),
    reinstateMember: { case_id: report.case_id },
    removeMessage: evidenceInput,
  };
  return { moderator: await createModerator(server), reporter, reported, message, report, inputs };
}

describe.each([
  'getCase',
  'listEvidence',
  'createEvidenceUrl',
  'dismissReport',
  'warnMember',
  'suspendMember',
  'reinstateMember',
  'removeMessage',
] as const)('%s', name => {
  test('is refused to a member', async () => {
    const { reporter, inputs } = await createCase();

    await expect(server.call(reporter.id, name, inputs[name])).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('is refused to the moderator whom the report is about', async () => {
    const { reported, inputs } = await createCase('moderator');

    await expect(server.call(reported.id, name, inputs[name])).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

test.each([
  ['listEvidence', 'view_evidence', 'open'],
  ['dismissReport', 'dismiss', 'dismissed'],
  ['warnMember', 'warn', 'actioned'],
  ['suspendMember', 'suspend', 'actioned'],
  ['reinstateMember', 'reinstate', 'open'],
  ['removeMessage', 'remove_message', 'open'],
] as const)('%s is logged as %s and leaves the report %s', async (name, action, state) => {
  const { moderator, report, inputs } = await createCase();

  await server.call(moderator.id, name, inputs[name]);

  const log = await server.db
    .collection('moderation_log')
    .where('case_id', '==', report.case_id)
    .get();
  expect(log.docs.map(entry => entry.data())).toMatchObject([
    { action, moderator_id: moderator.id },
  ]);
  expect(await server.call(moderator.id, 'getCase', inputs.getCase)).toMatchObject({
    reports: [{ state }],
  });
});

test('a moderator cannot read the reported conversation', async () => {
  const { moderator, report } = await createCase();
  const messages = collection(
    server.connectClient(moderator.id),
    `conversations/${report.conversation_id}/messages`,
  );

  await expect(getDocs(messages)).rejects.toMatchObject({ code: 'permission-denied' });
});

test("a case reveals neither private details nor the reporter's identity", async () => {
  const { moderator, reporter, reported, inputs } = await createCase();

  const responses = JSON.stringify([
    await server.call(moderator.id, 'getCase', inputs.getCase),
    await server.call(moderator.id, 'listEvidence', inputs.listEvidence),
  ]);

  expect(responses).toContain(reported.display_name);
  for (const value of [
    reported.real_name,
    reported.birthdate,
    reporter.id,
    reporter.display_name,
  ]) {
    expect(responses).not.toContain(value);
  }
});

test('only one of two concurrent decisions on a report succeeds', async () => {
  const { moderator, inputs } = await createCase();
  const otherModerator = await createModerator(server);

  const results = await Promise.allSettled([
    server.call(moderator.id, 'dismissReport', inputs.dismissReport),
    server.call(otherModerator.id, 'suspendMember', inputs.suspendMember),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'report_already_resolved' } },
  ]);
});

test('a report that the moderator has not seen stays open', async () => {
  const { moderator, reported, inputs } = await createCase();
  await reportFromNewMember(server, reported, 'underage');

  await server.call(moderator.id, 'warnMember', inputs.warnMember);

  const { summary } = await server.call(moderator.id, 'getCase', inputs.getCase);
  expect(summary).toMatchObject({ open_report_count: 1, reasons: ['underage'] });
});

test('a warning stays until the member acknowledges it', async () => {
  const { moderator, reported, inputs } = await createCase();

  await server.call(moderator.id, 'warnMember', inputs.warnMember);
  await reportFromNewMember(server, reported);
  expect((await readUser(server, reported.id))?.warning).toEqual({ reason: 'spam' });

  await server.call(reported.id, 'acknowledgeWarning');
  expect((await readUser(server, reported.id))?.warning).toBeNull();
});

test('a removal empties the message and its preview', async () => {
  const { moderator, message, inputs } = await createCase();

  await server.call(moderator.id, 'removeMessage', inputs.removeMessage);

  expect(await readMessage(server, message)).toMatchObject({ body: '', deleted: true });
  expect(await readConversation(server, message.conversation_id)).toMatchObject({
    last_message: { body: '', deleted: true },
    history_revision: 1,
  });
});

test('the copy of a removed message survives a second report', async () => {
  const { moderator, reporter, message, inputs } = await createCase();
  await server.call(moderator.id, 'removeMessage', inputs.removeMessage);

  await submitReport(server, reporter.id, message.conversation_id, { note: 'More' });

  const { messages } = await server.call(moderator.id, 'listEvidence', inputs.listEvidence);
  expect(messages).toMatchObject([{ body: 'Abuse', deleted: true }]);
});

test("removing a photo deletes the sender's object and keeps the report's copy", async () => {
  const { member, partner, conversation } = await createPair(server);
  const moderator = await createModerator(server);
  const photo = await deliverMedia(server, conversation.id, partner.id, 'photo');
  const report = await submitReport(server, member.id, conversation.id);
  const evidenceId = `${conversation.id}_${photo.id}`;

  await server.call(moderator.id, 'removeMessage', {
    report_id: report.id,
    evidence_id: evidenceId,
  });

  expect(await server.mediaStorage.listKeys('')).toEqual([`reports/${report.id}/${evidenceId}`]);
});
