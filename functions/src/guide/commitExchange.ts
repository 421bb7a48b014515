import { FieldValue } from 'firebase-admin/firestore';
import type { AgeGroup } from '../../../domain/age';
import type { Message } from '../../../domain/documents/message';
import { advanceBreakTimer } from '../../../domain/guide/breakReminder';
import { getGuideConversationId } from '../../../domain/guide/conversation';
import type { GuideReservation, GuideUsage } from '../../../domain/guide/usage';
import { toUtcDate } from '../../../domain/time';
import { buildServerMessage } from '../conversations/buildServerMessage';
import { getMessages, type Stored } from '../core/collections';
import type { ServerContext } from '../core/context';
import { getUsageRef } from './usageStore';

/** One attempt at answering a member's message. */
export interface GuideRequest {
  userId: string;
  ageGroup: AgeGroup;
  messageId: string;
  body: string;
  /** Decides the UTC date that the message counts towards. */
  receivedMs: number;
  reservation: GuideReservation;
  /** The usage document as read after appending `reservation`. */
  usage: Stored<GuideUsage>;
}

type MessageContent = Pick<Message, 'type'> &
  Partial<Pick<Message, 'sender_id' | 'body' | 'event' | 'reply_to_id'>>;

export interface GuideAnswer {
  content: MessageContent;
  /** Whether the exchange counts towards the daily limit. */
  isCounted: boolean;
}

/** Replaces the reservation with a count, and removes expired reservations and earlier dates. */
function buildCountChanges(
  { usage, reservation, receivedMs }: GuideRequest,
  isCounted: boolean,
): Record<string, FieldValue> {
  const today = toUtcDate(receivedMs);
  const earlierDates = Object.keys(usage.message_counts).filter(date => date < today);
  const expiredReservations = usage.reservations.filter(other => other.expires_ms <= receivedMs);
  return {
    ...Object.fromEntries(
      earlierDates.map(date => [`message_counts.${date}`, FieldValue.delete()]),
    ),
    [`message_counts.${today}`]: FieldValue.increment(isCounted ? 1 : 0),
    reservations: FieldValue.arrayRemove(reservation, ...expiredReservations),
  };
}

/** Atomically writes the member's message, its answer, any break reminder and the usage. */
export async function commitExchange(
  context: ServerContext,
  request: GuideRequest,
  answer: GuideAnswer,
): Promise<void> {
  const { userId, messageId, usage, receivedMs } = request;
  const conversationId = getGuideConversationId(userId);
  const batch = context.db.batch();

  function addMessage(id: string, content: MessageContent): void {
    batch.create(
      getMessages(context, conversationId).doc(id),
      buildServerMessage({ ...content, conversation_id: conversationId }),
    );
  }

  // Messages of one batch share created_at, so their ids decide the order.
  addMessage(messageId, { type: 'text', sender_id: userId, body: request.body });
  addMessage(`${messageId}_answer`, { ...answer.content, reply_to_id: messageId });
  batch.update(getUsageRef(context, userId), buildCountChanges(request, answer.isCounted));

  // A reminder under crisis resources would read as a dismissal, so it waits for the next message.
  if (request.ageGroup === 'teen' && answer.content.event !== 'crisis_resources') {
    const { timer, isReminderDue } = advanceBreakTimer(usage.break_timer, receivedMs);
    if (isReminderDue) {
      addMessage(`${messageId}_break`, {
        type: 'system',
        event: 'break_reminder',
        reply_to_id: messageId,
      });
    }
    batch.update(getUsageRef(context, userId), { break_timer: timer });
  }
  await batch.commit();
}
