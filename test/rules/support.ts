import { serverTimestamp } from 'firebase/firestore';
import { createPair, type createConversation } from '../support/factories';
import type { TestServer } from '../support/testServer';

/** Rethrows any error other than a denial by the rules. */
export async function getOutcome(request: Promise<unknown>) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if ((error as { code?: string }).code !== 'permission-denied') {
      throw error;
    }
    return 'denied';
  }
}

/** Creates two members in an open conversation, and a client signed in as the first. */
export async function createConnectedPair(
  server: TestServer,
  overrides?: Parameters<typeof createConversation>[3],
) {
  const { member, partner, conversation } = await createPair(server, {
    conversationOverrides: overrides,
  });
  return {
    memberId: member.id,
    partnerId: partner.id,
    conversationId: conversation.id,
    client: server.connectClient(member.id),
  };
}

export type Pair = Awaited<ReturnType<typeof createConnectedPair>>;

export function buildDevice(userId: string) {
  return {
    user_id: userId,
    push_token: 'token',
    voip_token: null,
    platform: 'android',
    updated_at: serverTimestamp(),
  };
}

export function buildSignal(senderId: string) {
  return {
    sender_id: senderId,
    sequence: 0,
    type: 'offer',
    payload: 'v=0',
    created_at: serverTimestamp(),
  };
}
