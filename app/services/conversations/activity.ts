import {
  doc,
  serverTimestamp,
  setDoc,
  Timestamp,
  type DocumentReference,
} from 'firebase/firestore';
import type { MemberActivity, ReadPositions } from '../../../domain/documents/conversation';
import type { SessionContext } from '../serviceContext';
import type { LiveQuery } from '../queries/liveQueries';
import { buildPersistedKey } from '../queries/persistQueries';
import { watchDocument } from '../queries/snapshots';

type Positions = ReadPositions['positions'];

const READ_POSITIONS_KEY = buildPersistedKey('readPositions');

function getActivityRef(
  { firestore }: SessionContext,
  conversationId: string,
  userId: string,
): DocumentReference {
  return doc(firestore, 'conversations', conversationId, 'activity', userId);
}

function getReadPositionsRef({ firestore, userId }: SessionContext): DocumentReference {
  return doc(firestore, 'read_positions', userId);
}

// Positions only advance, so the server's copy cannot undo reading that was done offline.
function mergeWithCachedPositions(
  { queryClient }: SessionContext,
  positions: Positions,
): Positions {
  const merged = { ...queryClient.getQueryData<Positions>(READ_POSITIONS_KEY) };
  for (const [conversationId, positionMs] of Object.entries(positions)) {
    merged[conversationId] = Math.max(positionMs, merged[conversationId] ?? 0);
  }
  return merged;
}

export function createReadPositionsQuery(session: SessionContext): LiveQuery<Positions> {
  return {
    queryKey: READ_POSITIONS_KEY,
    subscribe: ({ onData, onError }) =>
      watchDocument<ReadPositions>(getReadPositionsRef(session), {
        onData: document => onData(mergeWithCachedPositions(session, document?.positions ?? {})),
        onError,
      }),
  };
}

export function createActivityQuery(
  session: SessionContext,
  conversationId: string,
  partnerId: string,
): LiveQuery<MemberActivity | null> {
  return {
    queryKey: ['activity', conversationId],
    subscribe: observer =>
      watchDocument<MemberActivity>(getActivityRef(session, conversationId, partnerId), observer),
  };
}

/** Clears the member's own unread badge. The partner cannot see this. */
export function saveReadPosition(
  session: SessionContext,
  conversationId: string,
  positionMs: number,
): Promise<void> {
  const positions = { [conversationId]: positionMs };
  session.queryClient.setQueryData(
    READ_POSITIONS_KEY,
    mergeWithCachedPositions(session, positions),
  );
  return setDoc(getReadPositionsRef(session), { positions }, { merge: true });
}

export function publishReadReceipt(
  session: SessionContext,
  conversationId: string,
  positionMs: number,
): Promise<void> {
  return setDoc(
    getActivityRef(session, conversationId, session.userId),
    { read_at: Timestamp.fromMillis(positionMs) },
    { merge: true },
  );
}

export function publishTyping(session: SessionContext, conversationId: string): Promise<void> {
  return setDoc(
    getActivityRef(session, conversationId, session.userId),
    { typing_at: serverTimestamp() },
    { merge: true },
  );
}
