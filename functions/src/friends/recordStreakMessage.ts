import type { Timestamp } from 'firebase-admin/firestore';
import { applyMessageDay, getStreakSide } from '../../../domain/streak';
import { toUtcDate } from '../../../domain/time';
import { retryOnConflict } from '../core/conflicts';
import type { ServerContext } from '../core/context';
import { getFriendshipRef } from './friendshipStore';

/**
 * Counts a member's message towards the streak of the UTC day of `createdAt`. Idempotent and
 * independent of order. It costs one read, and one write for a sender's first message of a day.
 */
export async function recordStreakMessage(
  context: ServerContext,
  senderId: string,
  recipientId: string,
  createdAt: Timestamp,
): Promise<void> {
  const createdMs = createdAt.toMillis();
  await retryOnConflict(async () => {
    const snapshot = await getFriendshipRef(context, senderId, recipientId).get();
    const friendship = snapshot.data();
    if (friendship?.state !== 'accepted' || createdMs < (friendship.accepted_at?.toMillis() ?? 0)) {
      return;
    }
    const side = getStreakSide(friendship, senderId);
    const streak = applyMessageDay(friendship, side, toUtcDate(createdMs));
    if (streak) {
      await snapshot.ref.update({ ...streak }, { lastUpdateTime: snapshot.updateTime });
    }
  });
}
