import { randomUUID } from 'node:crypto';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { OperationError } from '../../../domain/errors';
import type { GuideReservation, GuideUsage } from '../../../domain/guide/usage';
import { MINUTE_MS } from '../../../domain/time';
import { getCollection, type Stored } from '../core/collections';
import { tryWrite } from '../core/conflicts';
import type { ServerContext } from '../core/context';

// The callable's own timeout, so a reservation outlasts the request that holds it.
const RESERVATION_TTL_MS = MINUTE_MS;

export function getUsageRef(
  context: ServerContext,
  userId: string,
): DocumentReference<Stored<GuideUsage>> {
  return getCollection<GuideUsage>(context, 'guide_usage').doc(userId);
}

/**
 * Appends a reservation and reads the document back. An append has no precondition, so concurrent
 * requests never retry. Throws not_found unless the member has accepted the offer.
 */
export async function addReservation(
  context: ServerContext,
  userId: string,
  messageId: string,
): Promise<{ reservation: GuideReservation; usage: Stored<GuideUsage> }> {
  const usageRef = getUsageRef(context, userId);
  const reservation: GuideReservation = {
    attempt_id: randomUUID(),
    message_id: messageId,
    expires_ms: context.clock.now() + RESERVATION_TTL_MS,
  };
  const isAppended = await tryWrite(
    usageRef.update({ reservations: FieldValue.arrayUnion(reservation) }),
  );
  const usage = isAppended ? (await usageRef.get()).data() : undefined;
  if (!usage) {
    throw new OperationError('not_found');
  }
  return { reservation, usage };
}

export async function releaseReservation(
  context: ServerContext,
  userId: string,
  reservation: GuideReservation,
): Promise<void> {
  await tryWrite(
    getUsageRef(context, userId).update({ reservations: FieldValue.arrayRemove(reservation) }),
  );
}
