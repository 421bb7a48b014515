import type { Streak } from '../streak';
import { DAY_MS } from '../time';
import type { SharedByMembers } from './conversation';

/** The time for which a declined requester cannot ask the same member again. */
export const DECLINE_COOLDOWN_MS = 7 * DAY_MS;

/** friendships/{friendshipId} */
export interface Friendship extends SharedByMembers, Streak {
  user_low: string;
  user_high: string;
  conversation_id: string;
  state: 'pending' | 'accepted' | 'declined';
  requested_by: string;
  /** Present in the accepted state. It is Firestore's time, like a message's created_at. */
  accepted_at?: number;
  /** Present in the declined state. */
  declined_at?: number;
}

export function getFriendshipId(userId: string, otherUserId: string): string {
  return [userId, otherUserId].sort().join('_');
}
