const CONVERSATION_ID_PREFIX = 'guide_';

/** A member has one AI conversation. Generated ids contain no "_", so they cannot collide with it. */
export function getGuideConversationId(userId: string): string {
  return CONVERSATION_ID_PREFIX + userId;
}
