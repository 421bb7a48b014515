import { getAgeGroup } from '../../../../domain/age';
import type { User } from '../../../../domain/documents/user';
import { documentIdSchema } from '../../../../domain/operations/definition';
import { getNameReservationRef } from '../../accounts/displayNames';
import { getUsers, type Stored } from '../../core/collections';
import type { ServerContext } from '../../core/context';
import { addLogEntryToBatch } from './moderationLog';

type OperatorContext = Pick<ServerContext, 'db' | 'clock'>;

// A user id is longer than any display name, so `nameOrId` cannot match two members.
async function findUser(
  context: OperatorContext,
  nameOrId: string,
): Promise<Stored<User> | undefined> {
  const reservation = (await getNameReservationRef(context, nameOrId).get()).data();
  const userId = reservation?.user_id ?? documentIdSchema.safeParse(nameOrId.trim()).data;
  return userId === undefined ? undefined : (await getUsers(context).doc(userId).get()).data();
}

/** Sets and logs the role of the member with this display name or user id. Returns the member. */
export async function setMemberRole(
  context: OperatorContext,
  nameOrId: string,
  role: User['role'],
): Promise<Stored<User>> {
  const user = await findUser(context, nameOrId);
  if (!user || user.status === 'deleted') {
    throw new Error(`No member has the display name or user id "${nameOrId}"`);
  }
  if (role === 'moderator' && getAgeGroup(user.birthdate, context.clock.now()) !== 'adult') {
    throw new Error(`Member "${nameOrId}" is a teen. A moderator must be an adult`);
  }

  const batch = context.db.batch();
  batch.update(getUsers(context).doc(user.auth_subject), { role });
  addLogEntryToBatch(context, batch, {
    action: role === 'moderator' ? 'grant_role' : 'revoke_role',
    moderator_id: user.auth_subject,
  });
  await batch.commit();
  return { ...user, role };
}
