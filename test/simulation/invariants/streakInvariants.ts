import { isDeepStrictEqual } from 'node:util';
import { DAY_MS, toUtcDate } from '../../../domain/time';
import { getFriendships } from '../../../functions/src/core/collections';
import type { CommittedMessage } from '../server/commitLog';
import type { Simulation } from '../simulation';

/** The streak rule applied once to each message, in order. It shares no code with the product. */
function computeModelStreak(messages: CommittedMessage[]) {
  const startMs =
    messages.findLast(({ event }) => event === 'friendship_started')?.simulatedMs ?? 0;
  const senderIdsByDay = new Map<number, Set<string>>();
  for (const { sender_id, simulatedMs } of messages) {
    if (sender_id !== null && simulatedMs >= startMs) {
      const day = Math.floor(simulatedMs / DAY_MS);
      senderIdsByDay.set(day, (senderIdsByDay.get(day) ?? new Set<string>()).add(sender_id));
    }
  }

  let count = 0;
  let lastDay: number | null = null;
  for (const [day, senderIds] of senderIdsByDay) {
    if (senderIds.size === 2) {
      count = lastDay === day - 1 ? count + 1 : 1;
      lastDay = day;
    }
  }
  return { count, lastDay: lastDay === null ? null : toUtcDate(lastDay * DAY_MS) };
}

export async function checkStreaks({ clock, commitLog, results, server }: Simulation) {
  const { docs } = await getFriendships(server).get();
  for (const snapshot of docs.filter(item => item.data().state === 'accepted')) {
    const friendship = snapshot.data();
    const actual = { count: friendship.streak_count, lastDay: friendship.streak_last_day };
    const expected = computeModelStreak(commitLog.listMessages(friendship.conversation_id));
    results.countEvent(`streak of length ${expected.count} at a checkpoint`);
    results.recordCheck(
      'streaks',
      `friendship ${snapshot.id} on ${toUtcDate(clock.now())}`,
      isDeepStrictEqual(actual, expected),
      `has ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
    );
  }
}
