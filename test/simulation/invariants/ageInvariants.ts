import { isTeenAt } from '../calendar';
import { listParticipants, type Simulation } from '../simulation';

/** Covers matches, Adds from contacts and new friendships. */
export function checkIntroductions(simulation: Simulation) {
  const { commitLog, results } = simulation;

  function checkAgeGroups(caseId: string, conversationId: string, simulatedMs: number) {
    const accounts = listParticipants(simulation, conversationId);
    const birthdates = accounts.map(({ birthdate }) => birthdate).join(' and ');
    results.recordCheck(
      'ageGroups',
      caseId,
      new Set(accounts.map(account => isTeenAt(account, simulatedMs))).size === 1,
      `joined members born ${birthdates} at ${new Date(simulatedMs).toISOString()}`,
    );
  }

  for (const { id, simulatedMs } of commitLog.conversations.values()) {
    checkAgeGroups(`conversation ${id}`, id, simulatedMs);
  }
  for (const message of commitLog.messages.values()) {
    if (message.event === 'friendship_started') {
      checkAgeGroups(message.id, message.conversation_id, message.simulatedMs);
    }
  }
}

/** A case is a photo that a member tried to send while either side was a teen. */
export function checkPhotos(simulation: Simulation) {
  const { clock, commitLog, membersById, results } = simulation;
  const photos = [...membersById.values()]
    .flatMap(member => member.sentMessages)
    .filter(({ content }) => content.type === 'photo');
  for (const photo of photos) {
    const stored = commitLog.messages.get(photo.id);
    const simulatedMs = stored?.simulatedMs ?? clock.toSimulatedTime(photo.realQueuedMs);
    const accounts = listParticipants(simulation, photo.conversationId);
    if (accounts.some(account => isTeenAt(account, simulatedMs))) {
      results.recordCheck('teenPhotos', `photo ${photo.id}`, !stored, 'was stored');
    }
  }
}
