import type { RecentMessage } from './documents/conversation';

/** Badges show counts below this number exactly, and "9+" from it. */
export const RECENT_MESSAGE_COUNT = 10;

/**
 * Returns `recentMessages` with `message` inserted in order, or null if the list already has the
 * message or is full of newer ones. Any delivery order gives the same final list.
 */
export function insertRecentMessage(
  recentMessages: RecentMessage[],
  message: RecentMessage,
): RecentMessage[] | null {
  if (recentMessages.some(recent => recent.id === message.id)) {
    return null;
  }
  const updated = [...recentMessages, message]
    .sort(
      (first, second) => first.created_ms - second.created_ms || (first.id < second.id ? -1 : 1),
    )
    .slice(-RECENT_MESSAGE_COUNT);
  return updated.includes(message) ? updated : null;
}

/** Counts the partner's messages after both `readPositionMs` and the member's own last message. */
export function countUnreadMessages(
  recentMessages: RecentMessage[],
  userId: string,
  readPositionMs: number,
): number {
  const lastOwnIndex = recentMessages.map(message => message.sender_id).lastIndexOf(userId);
  return recentMessages
    .slice(lastOwnIndex + 1)
    .filter(message => message.sender_id !== null && message.created_ms > readPositionMs).length;
}
