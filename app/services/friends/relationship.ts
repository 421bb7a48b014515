import { DECLINE_COOLDOWN_MS, type Friendship } from '../../../domain/documents/friendship';

/** A friendship as one of its two members sees it. */
export type Relationship =
  | { status: 'none' }
  | { status: 'declined'; retryAfterMs: number }
  | { status: 'incoming' | 'outgoing' | 'friends'; friendship: Friendship };

/** "declined" is seen only by the requester, and only until they may ask again. */
export function getRelationship(
  friendship: Friendship | undefined,
  userId: string,
  nowMs: number,
): Relationship {
  const isOwnRequest = friendship?.requested_by === userId;
  if (friendship?.state === 'accepted') {
    return { status: 'friends', friendship };
  }
  if (friendship?.state === 'pending') {
    return { status: isOwnRequest ? 'outgoing' : 'incoming', friendship };
  }
  // `nowMs` can precede a decline that has just arrived.
  const elapsedMs = Math.max(0, nowMs - (friendship?.declined_at ?? 0));
  return isOwnRequest && elapsedMs < DECLINE_COOLDOWN_MS
    ? { status: 'declined', retryAfterMs: DECLINE_COOLDOWN_MS - elapsedMs }
    : { status: 'none' };
}
