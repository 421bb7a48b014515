import { getAgeGroup } from '../../../domain/age';
import { OperationError } from '../../../domain/errors';
import { queryConversationsBetween } from '../conversations/conversationStore';
import { getUsers } from '../core/collections';
import type { Handler } from '../core/handler';

/** A profile is visible only to members who share a conversation with its owner. */
export const getProfile: Handler<'getProfile'> = async (context, caller, input) => {
  const [userSnapshot, sharedConversations] = await Promise.all([
    getUsers(context).doc(input.user_id).get(),
    queryConversationsBetween(context, caller.id, input.user_id).limit(1).get(),
  ]);
  const user = userSnapshot.data();
  if (!user || user.status === 'deleted' || sharedConversations.empty) {
    throw new OperationError('not_found');
  }
  return {
    id: input.user_id,
    display_name: user.display_name,
    bio: user.bio,
    age_group: getAgeGroup(user.birthdate, context.clock.now()),
    interests: user.interests,
    languages: user.languages,
  };
};
