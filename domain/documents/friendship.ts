import type { CalendarDate } from '../time';
import type { SharedByMembers } from './conversation';

/** friendships/{friendshipId} */
export interface Friendship extends SharedByMembers {
  user_low: string;
  user_high: string;
  conversation_id: string;
  state: 'pending' | 'accepted' | 'declined';
  requested_by: string;
  streak_count: number;
  streak_last_day: CalendarDate | null;
  /** The last UTC day on which user_low (a) and user_high (b) sent a message. */
  day_flags: { a: CalendarDate | null; b: CalendarDate | null };
}

export function getFriendshipId(userId: string, otherUserId: string): string {
  return [userId, otherUserId].sort().join('_');
}
