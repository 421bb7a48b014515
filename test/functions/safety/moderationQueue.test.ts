import { REPORT_REASONS } from '../../../domain/documents/user';
import type { OperationOutput } from '../../../domain/operations';
import type { ModerationQueue } from '../../../domain/safety/moderationViews';
import { MINUTE_MS } from '../../../domain/time';
import { createMember } from '../../support/factories';
import { createModerator, reportFromNewMember, suspendAfterReport } from '../../support/safety';
import { createTestServer, type TestServer } from '../../support/testServer';

const LARGE_QUEUE_TIMEOUT_MS = 3 * MINUTE_MS;

// The queue is global, so each test needs an empty database.
let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.close());

async function listPages(moderatorId: string, queue: ModerationQueue = 'open') {
  const pages: OperationOutput<'listCases'>[] = [];
  do {
    const cursor = pages.at(-1)?.next_cursor ?? null;
    pages.push(await server.call(moderatorId, 'listCases', { queue, cursor }));
  } while (pages.at(-1)?.next_cursor);
  return pages.map(page => page.cases);
}

test(
  '200 open reports are grouped by person and paged, urgent first and then oldest',
  async () => {
    const moderator = await createModerator(server);
    const urgentCases = [];
    const otherCases = [];
    for (let index = 0; index < 40; index += 1) {
      await server.clock.advance(MINUTE_MS);
      const reported = await createMember(server);
      const reason = REPORT_REASONS[index % REPORT_REASONS.length];
      const reasons = [reason, 'spam', 'spam', 'spam', 'spam'] as const;
      await Promise.all(reasons.map(item => reportFromNewMember(server, reported, item)));

      const expectedCase = {
        member: { id: reported.id },
        open_report_count: 5,
        queued_at: server.clock.now(),
      };
      if (reason === 'underage' || reason === 'sexual_content') {
        urgentCases.push(expectedCase);
      } else {
        otherCases.push(expectedCase);
      }
    }

    const pages = await listPages(moderator.id);

    expect(pages.map(page => page.length)).toEqual([25, 15]);
    expect(pages.flat()).toMatchObject([...urgentCases, ...otherCases]);
  },
  LARGE_QUEUE_TIMEOUT_MS,
);

test('a case waits from its oldest open report', async () => {
  const [reported, moderator] = await Promise.all([createMember(server), createModerator(server)]);
  const reports = [];
  for (let index = 0; index < 3; index += 1) {
    reports.push(await reportFromNewMember(server, reported));
    await server.clock.advance(MINUTE_MS);
  }

  await server.call(moderator.id, 'dismissReport', { report_id: reports[0].id });

  expect(await listPages(moderator.id)).toMatchObject([
    [{ queued_at: reports[1].created_at.toMillis() }],
  ]);
});

test('a suspension moves the case to the suspended queue', async () => {
  const member = await createMember(server);

  const { moderator } = await suspendAfterReport(server, member);

  expect(await listPages(moderator.id, 'open')).toEqual([[]]);
  expect(await listPages(moderator.id, 'suspended')).toMatchObject([
    [{ member: { id: member.id } }],
  ]);
});

test("a moderator's own case is listed only for other moderators", async () => {
  const [reported, other] = await Promise.all([createModerator(server), createModerator(server)]);

  await reportFromNewMember(server, reported);

  expect(await listPages(reported.id)).toEqual([[]]);
  expect(await listPages(other.id)).toMatchObject([[{ member: { id: reported.id } }]]);
});

test('the queue is refused to a member', async () => {
  const member = await createMember(server);

  await expect(listPages(member.id)).rejects.toMatchObject({ code: 'forbidden' });
});
