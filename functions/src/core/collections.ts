import { Timestamp, type CollectionReference } from 'firebase-admin/firestore';
import type { Conversation } from '../../../domain/documents/conversation';
import type { Device } from '../../../domain/documents/device';
import type { Friendship } from '../../../domain/documents/friendship';
import type { MatchRequest } from '../../../domain/documents/matchRequest';
import type { Message } from '../../../domain/documents/message';
import type { User } from '../../../domain/documents/user';
import type { ServerContext } from './context';

type StoredTime<Value> = Value extends number ? Timestamp : Value;

/** A domain document as Firestore holds it: top-level `*_at` fields are Timestamps. */
export type Stored<Document> = {
  [Field in keyof Document]: Field extends `${string}_at`
    ? StoredTime<Document[Field]>
    : Document[Field];
};

export type Collection<Document> = CollectionReference<Stored<Document>>;

type DatabaseContext = Pick<ServerContext, 'db'>;

export function getCollection<Document>(
  { db }: DatabaseContext,
  path: string,
): Collection<Document> {
  return db.collection(path) as Collection<Document>;
}

export function getUsers(context: DatabaseContext): Collection<User> {
  return getCollection(context, 'users');
}

export function getDevices(context: DatabaseContext): Collection<Device> {
  return getCollection(context, 'devices');
}

export function getMatchRequests(context: DatabaseContext): Collection<MatchRequest> {
  return getCollection(context, 'match_requests');
}

export function getConversations(context: DatabaseContext): Collection<Conversation> {
  return getCollection(context, 'conversations');
}

export function getMessages(context: DatabaseContext, conversationId: string): Collection<Message> {
  return getCollection(context, `conversations/${conversationId}/messages`);
}

export function getFriendships(context: DatabaseContext): Collection<Friendship> {
  return getCollection(context, 'friendships');
}

/** Returns the clock's current time plus `offsetMs`. */
export function getTimestamp({ clock }: Pick<ServerContext, 'clock'>, offsetMs = 0): Timestamp {
  return Timestamp.fromMillis(clock.now() + offsetMs);
}
