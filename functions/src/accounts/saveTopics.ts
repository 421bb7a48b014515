import { OperationError } from '../../../domain/errors';
import { getUsers } from '../core/collections';
import type { Handler } from '../core/handler';

export const saveTopics: Handler<'saveTopics'> = async (context, caller, topics) => {
  if (caller.user.onboarding_step === 'public_details') {
    throw new OperationError('onboarding_incomplete');
  }
  await getUsers(context)
    .doc(caller.id)
    .update({ ...topics, onboarding_step: 'complete' });
};
