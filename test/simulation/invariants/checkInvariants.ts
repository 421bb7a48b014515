import { getUsers } from '../../../functions/src/core/collections';
import type { Simulation } from '../simulation';
import { checkIntroductions, checkPhotos } from './ageInvariants';
import { checkBlocks } from './blockInvariants';
import { checkNobodyIsBusy } from './callInvariants';
import { checkDeviceHistories } from './historyInvariants';
import { checkMatches, checkOpenConversations, checkWaitingSearchers } from './matchInvariants';
import { checkMessages } from './messageInvariants';
import { checkStreaks } from './streakInvariants';
import { checkTriggerEffects } from './triggerInvariants';

/** The simulation must be settled. */
export async function checkInvariants(simulation: Simulation) {
  const { server, privacy } = simulation;
  const { docs } = await getUsers(server).get();
  const activeIds = new Set(
    docs.filter(user => user.data().status === 'active').map(({ id }) => id),
  );

  checkIntroductions(simulation);
  checkPhotos(simulation);
  checkMatches(simulation);
  await checkOpenConversations(simulation);
  await checkWaitingSearchers(simulation);
  await checkBlocks(simulation);
  await checkMessages(simulation, activeIds);
  await checkDeviceHistories(simulation, activeIds);
  await checkTriggerEffects(simulation);
  await checkStreaks(simulation);
  await checkNobodyIsBusy(simulation);
  for (const { payload } of server.pushSender.sent) {
    privacy.inspectPayload(payload.recipient_id, JSON.stringify(payload));
  }
}
