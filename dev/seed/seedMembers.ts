import { INTENTS } from '../../domain/catalog';
import { getOrCreateUserId } from '../../functions/src/accounts/identities';
import { executeOperation } from '../../functions/src/api/executeOperation';
import { getUsers } from '../../functions/src/core/collections';
import type { ServerContext } from '../../functions/src/core/context';
import { registerPhoneNumber } from '../../functions/src/friends/contactMatchStore';
import { HOST } from '../addresses';
import { getBirthdateForAge } from './getBirthdateForAge';
import { TEST_LOGINS, type TestLogin } from './testLogins';

/** Onboards through the real operations. An onboarded member keeps their edits. */
async function seedMember(context: ServerContext, login: TestLogin): Promise<void> {
  const userId = await getOrCreateUserId(context, login.email);
  const userRef = getUsers(context).doc(userId);
  const user = (await userRef.get()).data();
  if (user && (user.onboarding_step === 'complete' || user.status !== 'active')) {
    return;
  }
  const identity = { userId, ipAddress: HOST };
  await executeOperation(context, identity, 'savePrivateDetails', {
    real_name: `${login.displayName} Example`,
    birthdate: user?.birthdate ?? getBirthdateForAge(login.age, context.clock.now()),
  });
  await executeOperation(context, identity, 'savePublicDetails', {
    display_name: login.displayName,
    bio: login.bio,
  });
  await executeOperation(context, identity, 'saveTopics', {
    intents: login.languages
      ? ['language_practice']
      : INTENTS.filter(intent => intent !== 'language_practice'),
    interests: login.interests,
    languages: login.languages ?? null,
  });
  await registerPhoneNumber(context, userId, login.phoneNumber, 'US');
  if (login.isModerator) {
    await userRef.update({ role: 'moderator' });
  }
}

/** A login that cannot be seeded, such as one whose name another member has taken, is skipped. */
export async function seedMembers(context: ServerContext): Promise<void> {
  await Promise.all(
    TEST_LOGINS.map(login =>
      seedMember(context, login).catch(error => console.warn(`Skipped ${login.email}: ${error}`)),
    ),
  );
}
