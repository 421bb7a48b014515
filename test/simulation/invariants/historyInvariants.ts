import { isDeepStrictEqual } from 'node:util';
import { createHistoryQuery } from '../../../app/services/messages/messageQueries';
import {
  getStoredHistory,
  type HistoryVersion,
} from '../../../app/services/messages/storedHistory';
import type { SimulatedMember } from '../members/simulatedMember';
import { pollUntil } from '../pollUntil';
import { SETTLE_TIMEOUT_MS } from '../settleSimulation';
import type { Simulation } from '../simulation';

/** The screen shows an outbox entry, such as a failed upload, in place of its message. */
function listShownIds(
  { app }: SimulatedMember,
  history: { messages: { id: string }[] } | undefined,
) {
  const outboxIds = app.store.getState().outbox.map(({ id }) => id);
  return (history?.messages ?? []).map(({ id }) => id).filter(id => !outboxIds.includes(id));
}

function describeDifference(shownIds: string[], storedIds: string[]) {
  const indexes = shownIds.map(id => storedIds.indexOf(id));
  return `shows the indexes [${indexes}] of ${storedIds.length} stored messages`;
}

/** The copy for offline reading may lack messages, but must not repeat, reorder or invent any. */
function checkOfflineHistory(
  { commitLog, results }: Simulation,
  member: SimulatedMember,
  conversation: HistoryVersion,
) {
  const shownIds = listShownIds(member, getStoredHistory(member.app.session, conversation));
  const storedIds = commitLog.listMessages(conversation.id).map(({ id }) => id);
  const expectedIds = storedIds.filter(id => shownIds.includes(id));
  if (shownIds.length > 0) {
    results.recordCheck(
      'histories',
      `offline copy of ${conversation.id} for ${member.account.id}`,
      isDeepStrictEqual(shownIds, expectedIds),
      describeDifference(shownIds, storedIds),
    );
  }
}

/** The open conversation must converge on the newest stored messages, with no gap. */
async function checkVisibleHistory(
  { commitLog, results }: Simulation,
  member: SimulatedMember,
  conversation: HistoryVersion,
) {
  const storedIds = listShownIds(member, { messages: commitLog.listMessages(conversation.id) });
  const readHistory = () => member.readQuery(session => createHistoryQuery(session, conversation));
  // Reconnects, because the emulator can skip a listener's update when another one closes.
  const { device } = member;
  const wasForeground = device.isForeground;
  member.setOnline(false);
  member.setOnline(true);
  device.setForeground(true);
  const hasConverged = await pollUntil(() => {
    const shownIds = listShownIds(member, readHistory());
    return isDeepStrictEqual(shownIds, storedIds.slice(-shownIds.length));
  }, SETTLE_TIMEOUT_MS);
  device.setForeground(wasForeground);
  results.recordCheck(
    'histories',
    `open conversation ${conversation.id} for ${member.account.id}`,
    hasConverged,
    describeDifference(listShownIds(member, readHistory()), storedIds),
  );
}

export async function checkDeviceHistories(simulation: Simulation, activeIds: Set<string>) {
  const activeMembers = simulation.members.filter(({ account }) => activeIds.has(account.id));
  await Promise.all(
    activeMembers.map(async member => {
      for (const conversation of member.listConversations()) {
        checkOfflineHistory(simulation, member, conversation);
      }
      if (member.visibleConversation) {
        await checkVisibleHistory(simulation, member, member.visibleConversation);
      }
    }),
  );
}
