import type { PrivateDetails } from '../../../domain/accountFields';
import { getAgeGroup, hasReachedAge, isPlausibleBirthdate, MINIMUM_AGE } from '../../../domain/age';
import { DEFAULT_PREFERENCES, type User } from '../../../domain/documents/user';
import { OperationError } from '../../../domain/errors';
import { getTimestamp, getUsers, type Stored } from '../core/collections';
import { retryOnConflict } from '../core/conflicts';
import type { ServerContext } from '../core/context';
import type { Handler } from '../core/handler';
import { deleteAuthUser, findIdentity } from './identities';

export function buildNewUser(
  context: ServerContext,
  userId: string,
  details: PrivateDetails,
): Stored<User> {
  return {
    ...details,
    auth_subject: userId,
    age_group: getAgeGroup(details.birthdate, context.clock.now()),
    display_name: '',
    bio: '',
    intents: [],
    interests: [],
    languages: null,
    onboarding_step: 'public_details',
    role: 'member',
    status: 'active',
    suspension: null,
    warning: null,
    hidden_conversation_ids: [],
    phone_region: null,
    preferences: DEFAULT_PREFERENCES,
    created_at: getTimestamp(context),
  };
}

export const savePrivateDetails: Handler<'savePrivateDetails'> = async (
  context,
  caller,
  details,
) => {
  const nowMs = context.clock.now();
  if (!isPlausibleBirthdate(details.birthdate, nowMs)) {
    throw new OperationError('birthdate_invalid', { field: 'birthdate' });
  }
  // An ID token outlives its deleted account by up to an hour, and must not create a new one.
  const identity = await findIdentity(context, caller.id);
  if (!identity) {
    throw new OperationError('unauthenticated');
  }

  // The details of an underage applicant are never stored.
  if (!caller.user && !hasReachedAge(details.birthdate, MINIMUM_AGE, nowMs)) {
    await deleteAuthUser(context, caller.id);
    await identity.ref.delete();
    throw new OperationError('underage');
  }

  const userRef = getUsers(context).doc(caller.id);
  await retryOnConflict(async () => {
    const existingUser = (await userRef.get()).data();
    if (!existingUser) {
      await userRef.create(buildNewUser(context, caller.id, details));
    } else if (existingUser.birthdate !== details.birthdate) {
      throw new OperationError('birthdate_already_set', { field: 'birthdate' });
    }
  });
};
