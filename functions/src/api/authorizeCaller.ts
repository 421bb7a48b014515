import { OperationError } from '../../../domain/errors';
import type { AccessLevel } from '../../../domain/operations/definition';
import { getUsers } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { AuthenticatedCaller } from '../core/handler';

/** Reads status and role from the user document, so that a change applies to existing tokens. */
export async function authorizeCaller(
  context: ServerContext,
  userId: string,
  access: Exclude<AccessLevel, 'public'>,
): Promise<AuthenticatedCaller> {
  const user = (await getUsers(context).doc(userId).get()).data() ?? null;
  if (access === 'authenticated') {
    return { id: userId, user };
  }
  if (user?.status === 'deleted') {
    throw new OperationError('unauthenticated');
  }
  if (user?.status === 'suspended') {
    throw new OperationError('suspended');
  }
  if (!user || (access !== 'onboarding' && user.onboarding_step !== 'complete')) {
    throw new OperationError('onboarding_incomplete');
  }
  if (access === 'moderator' && user.role !== 'moderator') {
    throw new OperationError('forbidden');
  }
  return { id: userId, user };
}
