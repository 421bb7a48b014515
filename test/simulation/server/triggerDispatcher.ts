import { Timestamp } from 'firebase-admin/firestore';
import type { Message } from '../../../domain/documents/message';
import { SECOND_MS, waitForDelay } from '../../../domain/time';
import { handleMessageCreated } from '../../../functions/src/conversations/handleMessageCreated';
import { getConversations, type Stored } from '../../../functions/src/core/collections';
import { retryOnConflict } from '../../../functions/src/core/conflicts';
import { getFriendshipRef } from '../../../functions/src/friends/friendshipStore';
import { handleDeviceWritten } from '../../../functions/src/push/handleDeviceWritten';
import type { Environment } from '../environment';
import type { Invocations } from './invocations';

const MAX_USUAL_DELAY_MS = SECOND_MS;
const MAX_FAULT_DELAY_MS = 16 * SECOND_MS;
const MAX_ATTEMPT_COUNT = 5;

/** Delivers each event to its trigger at least once and in any order, as Cloud Functions does. */
export class TriggerDispatcher {
  pendingDeliveryCount = 0;
  private readonly environment: Environment;
  private readonly invocations: Invocations;
  /** The time of the newest delivered message, by conversation id. */
  private readonly newestDeliveredTimes = new Map<string, number>();

  constructor(environment: Environment, invocations: Invocations) {
    this.environment = environment;
    this.invocations = invocations;
  }

  dispatchDeviceWritten(deviceId: string) {
    this.dispatchEvent('onDeviceWritten', () =>
      handleDeviceWritten(this.environment.server, deviceId),
    );
  }

  /** The event carries the simulated time, which decides the day of the streak. */
  dispatchMessageCreated(messageId: string, message: Stored<Message>, simulatedMs: number) {
    this.dispatchEvent('onMessageCreated', async () => {
      this.countReordering(message.conversation_id, simulatedMs);
      await this.convertAcceptanceTime(message.conversation_id);
      await handleMessageCreated(this.environment.server, messageId, {
        ...message,
        created_at: Timestamp.fromMillis(simulatedMs),
      });
    });
  }

  private dispatchEvent(name: string, runTrigger: () => Promise<void>) {
    void this.deliverEvent(name, runTrigger);
    while (this.environment.faults.drawFault('repeatTrigger')) {
      void this.deliverEvent(name, runTrigger);
    }
  }

  private async deliverEvent(name: string, runTrigger: () => Promise<void>) {
    const { clock, faults, random, results } = this.environment;
    const maxDelayMs = faults.drawFault('delayTrigger') ? MAX_FAULT_DELAY_MS : MAX_USUAL_DELAY_MS;
    this.pendingDeliveryCount += 1;
    for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount += 1) {
      await waitForDelay(clock, random.drawFraction() * maxDelayMs);
      const { status } = await this.invocations.runInvocation(name, runTrigger);
      results.countEvent(`trigger ${name}: ${status}`);
      if (status === 'fulfilled') {
        break;
      }
    }
    this.pendingDeliveryCount -= 1;
  }

  private countReordering(conversationId: string, simulatedMs: number) {
    if (simulatedMs < (this.newestDeliveredTimes.get(conversationId) ?? 0)) {
      this.environment.results.countEvent('trigger delivered after that of a newer message');
    } else {
      this.newestDeliveredTimes.set(conversationId, simulatedMs);
    }
  }

  /** The trigger compares accepted_at with the message's time, so both must be simulated times. */
  private async convertAcceptanceTime(conversationId: string) {
    const { server, clock } = this.environment;
    const conversation = await getConversations(server).doc(conversationId).get();
    const [firstId, secondId] = conversation.data()?.member_ids ?? [];
    if (!secondId) {
      return;
    }
    await retryOnConflict(async () => {
      const friendship = await getFriendshipRef(server, firstId, secondId).get();
      const acceptedMs = friendship.data()?.accepted_at?.toMillis() ?? 0;
      const isRealTime = acceptedMs > clock.now();
      if (isRealTime) {
        await friendship.ref.update(
          { accepted_at: Timestamp.fromMillis(clock.toSimulatedTime(acceptedMs)) },
          { lastUpdateTime: friendship.updateTime },
        );
      }
    });
  }
}
