import { DAY_MS } from '../../../domain/time';
import { getOrCreateUserId } from '../../../functions/src/accounts/identities';
import { getMatchRequests } from '../../../functions/src/core/collections';
import { issueVerificationCode } from '../../../functions/src/core/verificationCodes';
import { writeClientMessage } from '../../support/clientMessages';
import {
  createConversation,
  createFriendship,
  createMember,
  createPair,
} from '../../support/factories';
import {
  buildSanction,
  createModerator,
  deleteAndPurge,
  readUser,
  reportFromNewMember,
  reportFromNewMembers,
  requestDeletion,
  submitReport,
  suspendAfterReport,
} from '../../support/safety';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

async function readStatus(userId: string) {
  return (await readUser(server, userId))?.status;
}

async function signIn(email: string) {
  const code = await issueVerificationCode(server, email);
  return server.call(null, 'verifySignInCode', { email, code });
}

async function createReportedMember(reporterCount: number) {
  const [reported, moderator] = await Promise.all([createMember(server), createModerator(server)]);
  return {
    reported,
    moderator,
    reports: await reportFromNewMembers(server, reported, reporterCount),
  };
}

describe('automatic suspension', () => {
  test('one member reporting three times suspends nobody', async () => {
    const { member, partner } = await createPair(server);

    for (const reason of ['spam', 'harassment', 'other'] as const) {
      const conversation = await createConversation(server, member, partner);
      await submitReport(server, member.id, conversation.id, { reason });
    }

    expect(await readStatus(partner.id)).toBe('active');
  });

  test('three concurrent reporters suspend the member', async () => {
    const { reported } = await createReportedMember(3);

    expect(await readUser(server, reported.id)).toMatchObject({
      status: 'suspended',
      suspension: { source: 'automatic', reason: 'harassment' },
    });
  });

  test('the third report makes the next write with the old token fail', async () => {
    const { partner, conversation } = await createPair(server);
    const client = server.connectClient(partner.id);
    await reportFromNewMembers(server, partner, 2);
    await writeClientMessage(client, conversation.id, partner.id);

    await reportFromNewMember(server, partner);

    await expect(writeClientMessage(client, conversation.id, partner.id)).rejects.toMatchObject({
      code: 'permission-denied',
    });
    await expect(
      server.call(partner.id, 'startSearch', { intent: 'company' }),
    ).rejects.toMatchObject({ code: 'suspended' });
  });

  test('a report from an Add that was never accepted does not count', async () => {
    const { reported } = await createReportedMember(2);
    const reporter = await createMember(server);
    const conversation = await createConversation(server, reporter, reported, { accepted: false });

    await submitReport(server, reporter.id, conversation.id);

    expect(await readStatus(reported.id)).toBe('active');
  });

  test('only the dismissal that brings the count under three lifts it', async () => {
    const { reported, moderator, reports } = await createReportedMember(4);

    await server.call(moderator.id, 'dismissReport', { report_id: reports[0].id });
    expect(await readStatus(reported.id)).toBe('suspended');

    await server.call(moderator.id, 'dismissReport', { report_id: reports[1].id });
    expect(await readUser(server, reported.id)).toMatchObject({
      status: 'active',
      suspension: null,
    });
  });

  test('repeating a dismissed report does not restore it', async () => {
    const { reported, moderator, reports } = await createReportedMember(3);
    await server.call(moderator.id, 'dismissReport', { report_id: reports[0].id });

    await submitReport(server, reports[0].reporter_id, reports[0].conversation_id);

    expect(await readStatus(reported.id)).toBe('active');
  });

  test('a warning on its reports lifts it', async () => {
    const { reported, moderator, reports } = await createReportedMember(3);

    await server.call(moderator.id, 'warnMember', buildSanction(reports));

    expect(await readStatus(reported.id)).toBe('active');
  });

  test('after a reinstatement, only a new reporter restores it', async () => {
    const { reported, moderator, reports } = await createReportedMember(3);
    await server.call(moderator.id, 'reinstateMember', { case_id: reports[0].case_id });

    await submitReport(server, reports[0].reporter_id, reports[0].conversation_id, {
      note: 'Again',
    });
    expect(await readStatus(reported.id)).toBe('active');

    await reportFromNewMember(server, reported);
    expect(await readStatus(reported.id)).toBe('suspended');
  });
});

describe("a moderator's suspension", () => {
  test('stays after the remaining reports are dismissed', async () => {
    const { reported, moderator, reports } = await createReportedMember(2);
    await server.call(moderator.id, 'suspendMember', buildSanction([reports[0]]));

    await server.call(moderator.id, 'dismissReport', { report_id: reports[1].id });

    expect(await readUser(server, reported.id)).toMatchObject({
      status: 'suspended',
      suspension: { source: 'moderator', reason: 'spam' },
    });
  });

  test('cancels a running search', async () => {
    const member = await createMember(server);
    await server.clock.advanceUntilSettled(
      server.call(member.id, 'startSearch', { intent: 'company' }),
    );

    await suspendAfterReport(server, member);

    expect((await getMatchRequests(server).doc(member.id).get()).get('state')).toBe('cancelled');
  });

  test('ends a live call', async () => {
    const { member, partner, conversation } = await createPair(server);
    await createFriendship(server, conversation);
    const { call_id } = await server.call(member.id, 'startCall', {
      conversation_id: conversation.id,
      installation_id: 'a',
    });
    await server.call(partner.id, 'answerCall', { call_id, installation_id: 'b' });

    await suspendAfterReport(server, member);

    expect(await server.call(partner.id, 'getCallStatus', { call_id })).toMatchObject({
      state: 'ended',
    });
  });
});

describe('after account deletion', () => {
  /** Returns a report that is submitted after its subject was deleted and `signUpAgain` has run. */
  async function reportDeletedMember<Result>(signUpAgain: (email: string) => Promise<Result>) {
    const { member, partner, conversation } = await createPair(server);
    await deleteAndPurge(server, partner.id);
    const newAccount = await signUpAgain(partner.email);
    return {
      newAccount,
      report: await submitReport(server, member.id, conversation.id),
      moderator: await createModerator(server),
    };
  }

  test('a suspended address cannot sign in, also after every retention period', async () => {
    const member = await createMember(server);
    await suspendAfterReport(server, member);
    await requestDeletion(server, member.id);
    await server.clock.advance(91 * DAY_MS);
    await server.runSweep('purgeDeletedAccounts');
    await server.runSweep('expireReports');

    await expect(signIn(member.email)).rejects.toMatchObject({ code: 'suspended' });
  });

  test('a reinstated address can sign in', async () => {
    const member = await createMember(server);
    const { moderator, report } = await suspendAfterReport(server, member);
    await deleteAndPurge(server, member.id);

    await server.call(moderator.id, 'reinstateMember', { case_id: report.case_id });

    expect(await signIn(member.email)).toEqual({ custom_token: expect.any(String) });
  });

  test('a reinstatement does not reactivate the deleted account', async () => {
    const member = await createMember(server);
    const { moderator, report } = await suspendAfterReport(server, member);
    await requestDeletion(server, member.id);

    await server.call(moderator.id, 'reinstateMember', { case_id: report.case_id });

    expect(await readStatus(member.id)).toBe('deleted');
  });

  test('open reports count against a new account with the same address', async () => {
    const { reported } = await createReportedMember(2);
    await deleteAndPurge(server, reported.id);
    const newAccount = await createMember(server, { email: reported.email });

    await reportFromNewMember(server, newAccount);

    expect(await readStatus(newAccount.id)).toBe('suspended');
  });

  test('a late suspension applies to a new account with the same address', async () => {
    const { newAccount, moderator, report } = await reportDeletedMember(email =>
      createMember(server, { email }),
    );

    await server.call(moderator.id, 'suspendMember', buildSanction([report]));

    expect(await readStatus(newAccount.id)).toBe('suspended');
  });

  test('a late suspension stops a sign-up that has not started onboarding', async () => {
    const {
      newAccount: userId,
      moderator,
      report,
    } = await reportDeletedMember(email => getOrCreateUserId(server, email));

    await server.call(moderator.id, 'suspendMember', buildSanction([report]));

    await expect(
      server.call(userId, 'savePrivateDetails', { real_name: 'Name', birthdate: '1990-01-01' }),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
