import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { getAgeGroup } from '../../../domain/age';
import { getPartnerId, isWritableConversation } from '../../../domain/documents/conversation';
import { getFriendshipId } from '../../../domain/documents/friendship';
import { OperationError } from '../../../domain/errors';
import { parseMediaKey, type MediaKeyParts } from '../../../domain/media';
import { getConversations, getFriendships, getUsers } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { MemberCaller } from '../core/handler';

/** A Transaction, or directReader outside one. */
interface DocumentReader {
  get<Document>(ref: DocumentReference<Document>): Promise<DocumentSnapshot<Document>>;
}

const directReader: DocumentReader = { get: ref => ref.get() };

export function requireMediaKey(key: string): MediaKeyParts {
  const parts = parseMediaKey(key);
  if (!parts) {
    throw new OperationError('invalid_input', { field: 'key' });
  }
  return parts;
}

export function requireOwnMediaKey(key: string, userId: string): MediaKeyParts {
  const parts = requireMediaKey(key);
  if (parts.senderId !== userId) {
    throw new OperationError('forbidden');
  }
  return parts;
}

/** Any media needs a writable conversation. A photo also needs two adults who are friends. */
export async function assertCanSendMedia(
  context: ServerContext,
  caller: MemberCaller,
  { conversationId, kind }: MediaKeyParts,
  reader: DocumentReader = directReader,
): Promise<void> {
  const conversation = (await reader.get(getConversations(context).doc(conversationId))).data();
  if (!conversation?.member_ids.includes(caller.id)) {
    throw new OperationError('not_found');
  }
  const partnerId = getPartnerId(conversation, caller.id);
  if (!isWritableConversation(conversation) || partnerId === null) {
    throw new OperationError('conversation_closed');
  }
  if (kind === 'voice') {
    return;
  }

  const [friendshipSnapshot, partnerSnapshot] = await Promise.all([
    reader.get(getFriendships(context).doc(getFriendshipId(caller.id, partnerId))),
    reader.get(getUsers(context).doc(partnerId)),
  ]);
  const partner = partnerSnapshot.data();
  if (!partner || friendshipSnapshot.data()?.state !== 'accepted') {
    throw new OperationError('friends_only');
  }
  if (
    [caller.user, partner].some(
      user => getAgeGroup(user.birthdate, context.clock.now()) !== 'adult',
    )
  ) {
    throw new OperationError('adults_only');
  }
}
