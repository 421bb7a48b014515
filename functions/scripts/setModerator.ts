import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { systemClock } from '../../domain/time';
import { setMemberRole } from '../src/safety/moderation/setMemberRole';

const USAGE =
  'Usage: npm run moderator -- <grant|revoke> <display name or user id> --project <project id>';

/** Authenticates with Application Default Credentials. The project has no default. */
async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const [command, ...nameWords] = positionals;
  if ((command !== 'grant' && command !== 'revoke') || nameWords.length === 0 || !values.project) {
    throw new Error(USAGE);
  }

  const db = getFirestore(initializeApp({ projectId: values.project }));
  const role = command === 'grant' ? 'moderator' : 'member';
  const user = await setMemberRole({ db, clock: systemClock }, nameWords.join(' '), role);
  console.log(`${user.display_name} (${user.auth_subject}) now has the role "${user.role}".`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
