import { randomInt, randomUUID } from 'node:crypto';
import { getBirthdateForAge } from '../../dev/seed/getBirthdateForAge';
import type { Conversation } from '../../domain/documents/conversation';
import type { Device } from '../../domain/documents/device';
import { getFriendshipId, type Friendship } from '../../domain/documents/friendship';
import type { Message } from '../../domain/documents/message';
import type { User } from '../../domain/documents/user';
import { getNameReservationRef } from '../../functions/src/accounts/displayNames';
import { getOrCreateUserId } from '../../functions/src/accounts/identities';
import { buildNewUser } from '../../functions/src/accounts/savePrivateDetails';
import { buildServerMessage } from '../../functions/src/conversations/buildServerMessage';
import { buildHumanConversation } from '../../functions/src/conversations/conversationStore';
import { handleMessageCreated } from '../../functions/src/conversations/handleMessageCreated';
import {
  getConversations,
  getDevices,
  getFriendships,
  getMessages,
  getTimestamp,
  getUsers,
  type Stored,
} from '../../functions/src/core/collections';
import type { ServerContext } from '../../functions/src/core/context';

export type TestMember = Stored<User> & { id: string; email: string };
export type MemberOverrides = Partial<Stored<User>> & { age?: number; email?: string };

/** Creates an onboarded member, 30 by default, with an identity, a reserved name and an Auth user. */
export async function createMember(
  context: ServerContext,
  { age = 30, email = `${randomUUID()}@example.com`, ...overrides }: MemberOverrides = {},
): Promise<TestMember> {
  const id = await getOrCreateUserId(context, email);
  const birthdate = overrides.birthdate ?? getBirthdateForAge(age, context.clock.now());
  const user: Stored<User> = {
    ...buildNewUser(context, id, { real_name: 'Private Realname', birthdate }),
    display_name: `Member ${randomInt(1e8, 1e9)}`,
    intents: ['company', 'shared_interest', 'new_perspective'],
    interests: ['music', 'books'],
    onboarding_step: 'complete',
    ...overrides,
  };
  await Promise.all([
    getUsers(context).doc(id).create(user),
    getNameReservationRef(context, user.display_name).set({ user_id: id }),
    context.auth.createUser({ uid: id }),
  ]);
  return { ...user, id, email };
}

/** Creates an open, accepted human conversation, as a match does. */
export async function createConversation(
  context: ServerContext,
  first: TestMember,
  second: TestMember,
  overrides: Partial<Stored<Conversation>> = {},
) {
  const conversation = {
    ...buildHumanConversation(context, [first, second], { intent: 'company', accepted: true }),
    ...overrides,
  };
  const { id } = await getConversations(context).add(conversation);
  return { ...conversation, id };
}

interface PairOptions {
  existingPartner?: TestMember;
  memberOverrides?: MemberOverrides;
  conversationOverrides?: Partial<Stored<Conversation>>;
}

/** Creates two members, or one beside `existingPartner`, and their conversation. */
export async function createPair(
  context: ServerContext,
  { existingPartner, memberOverrides, conversationOverrides }: PairOptions = {},
) {
  const [member, partner] = await Promise.all([
    createMember(context, memberOverrides),
    existingPartner ?? createMember(context, memberOverrides),
  ]);
  const conversation = await createConversation(context, member, partner, conversationOverrides);
  return { member, partner, conversation };
}

/** Creates an accepted friendship between the two members of `conversation`. */
export async function createFriendship(
  context: ServerContext,
  conversation: Stored<Conversation> & { id: string },
  overrides: Partial<Stored<Friendship>> = {},
) {
  const [userLow, userHigh] = conversation.member_ids;
  const id = getFriendshipId(userLow, userHigh);
  const friendship: Stored<Friendship> = {
    user_low: userLow,
    user_high: userHigh,
    member_ids: conversation.member_ids,
    member_names: conversation.member_names,
    conversation_id: conversation.id,
    state: 'accepted',
    requested_by: userLow,
    streak_count: 0,
    streak_last_day: null,
    day_flags: { a: null, b: null },
    ...overrides,
  };
  await getFriendships(context).doc(id).set(friendship);
  return { ...friendship, id };
}

export async function createDevice(
  context: ServerContext,
  userId: string,
  overrides: Partial<Stored<Device>> = {},
) {
  const id = `${userId}_${randomUUID()}`;
  const device: Stored<Device> = {
    user_id: userId,
    push_token: randomUUID(),
    voip_token: null,
    platform: 'android',
    updated_at: getTimestamp(context),
    ...overrides,
  };
  await getDevices(context).doc(id).create(device);
  return { ...device, id };
}

/** Writes a text message without running its trigger. */
export async function createMessage(
  context: ServerContext,
  conversationId: string,
  senderId: string | null,
  { id = randomUUID(), ...overrides }: Partial<Stored<Message>> & { id?: string } = {},
) {
  const messageRef = getMessages(context, conversationId).doc(id);
  await messageRef.create({
    ...buildServerMessage({
      conversation_id: conversationId,
      sender_id: senderId,
      type: 'text',
      body: 'Hello',
    }),
    ...overrides,
  });
  return { ...(await messageRef.get()).data()!, id };
}

/** Writes a text message and runs its trigger in-process. */
export async function deliverMessage(...args: Parameters<typeof createMessage>) {
  const [context] = args;
  const { id, ...message } = await createMessage(...args);
  await handleMessageCreated(context, id, message);
  return { ...message, id };
}
