import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { setMemberRole } from '../../../functions/src/safety/moderation/setMemberRole';
import { createMember } from '../../support/factories';
import { createModerator, readUser } from '../../support/safety';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

/** The child process inherits FIRESTORE_EMULATOR_HOST. */
function runScript(...args: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'functions/scripts/setModerator.ts', ...args],
    { env: process.env },
  );
}

test('the script grants the role by display name, ignoring case and accents', async () => {
  const member = await createMember(server, { display_name: 'Renée Oak' });

  const { stdout } = await runScript('grant', 'renee', 'oak', '--project', server.projectId);

  expect(stdout).toBe(`Renée Oak (${member.id}) now has the role "moderator".\n`);
  expect((await readUser(server, member.id))?.role).toBe('moderator');
});

test('the script prints its usage without a project', async () => {
  await expect(runScript('grant', 'Anyone')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});

test('a revocation by user id applies to the next operation', async () => {
  const moderator = await createModerator(server);

  await setMemberRole(server, moderator.id, 'member');

  await expect(
    server.call(moderator.id, 'listCases', { queue: 'open', cursor: null }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('a role change is logged', async () => {
  const member = await createMember(server);

  await setMemberRole(server, member.id, 'moderator');

  const log = await server.db
    .collection('moderation_log')
    .where('moderator_id', '==', member.id)
    .get();
  expect(log.docs.map(entry => entry.get('action'))).toEqual(['grant_role']);
});

test('a teen cannot become a moderator', async () => {
  const teen = await createMember(server, { age: 17 });

  await expect(setMemberRole(server, teen.id, 'moderator')).rejects.toThrow('must be an adult');
});

test.each(['Nobody', 'users/someone'])(
  'the unknown member "%s" is named in the error',
  async name => {
    await expect(setMemberRole(server, name, 'moderator')).rejects.toThrow(
      `No member has the display name or user id "${name}"`,
    );
  },
);
