import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Conversation } from '../../../domain/documents/conversation';
import type { Message } from '../../../domain/documents/message';
import { getConversations, getDevices, type Stored } from '../../../functions/src/core/collections';
import type { Environment } from '../environment';
import type { TriggerDispatcher } from './triggerDispatcher';

type Committed<Document> = Stored<Document> & {
  id: string;
  realCommitMs: number;
  simulatedMs: number;
};

export type CommittedMessage = Committed<Message>;

/** The emulator resends a query's whole result at each change, so the listeners' results are small. */
const WINDOW_SIZE = 6;

function watchNewestDocuments(
  query: Query,
  timeField: string,
  onChange: (snapshots: QueryDocumentSnapshot[]) => void,
) {
  query
    .orderBy(timeField, 'desc')
    .limit(WINDOW_SIZE)
    .onSnapshot(snapshot =>
      onChange(snapshot.docChanges().flatMap(({ type, doc }) => (type === 'removed' ? [] : [doc]))),
    );
}

/**
 * Every conversation and message as it was created, before a deletion could anonymise it. It is
 * also the source of the triggers' events.
 */
export class CommitLog {
  readonly conversations = new Map<string, Committed<Conversation>>();
  readonly messages = new Map<string, CommittedMessage>();
  private readonly environment: Environment;
  private readonly triggers: TriggerDispatcher;

  constructor(environment: Environment, triggers: TriggerDispatcher) {
    this.environment = environment;
    this.triggers = triggers;
  }

  startListening() {
    const { server } = this.environment;
    watchNewestDocuments(getConversations(server), 'created_at', snapshots =>
      this.recordConversations(snapshots),
    );
    watchNewestDocuments(server.db.collectionGroup('messages'), 'created_at', snapshots =>
      this.recordMessages(snapshots),
    );
    watchNewestDocuments(getDevices(server), 'updated_at', snapshots =>
      snapshots.forEach(({ id }) => this.triggers.dispatchDeviceWritten(id)),
    );
  }

  /** Records what the listeners have missed or not reported yet. */
  async synchronizeLog() {
    const { server } = this.environment;
    this.recordConversations((await getConversations(server).get()).docs);
    this.recordMessages((await server.db.collectionGroup('messages').get()).docs);
  }

  /** Returns a conversation's messages in the order in which the app lists them. */
  listMessages(conversationId: string) {
    return [...this.messages.values()]
      .filter(message => message.conversation_id === conversationId)
      .sort(
        (first, second) =>
          first.created_at.toMillis() - second.created_at.toMillis() ||
          (first.id < second.id ? -1 : 1),
      );
  }

  private recordConversations(snapshots: QueryDocumentSnapshot[]) {
    for (const snapshot of snapshots.filter(({ id }) => !this.conversations.has(id))) {
      const conversation = snapshot.data() as Stored<Conversation>;
      this.conversations.set(snapshot.id, {
        ...conversation,
        id: snapshot.id,
        realCommitMs: snapshot.createTime.toMillis(),
        simulatedMs: conversation.created_at.toMillis(),
      });
      const origin = conversation.intent === null ? 'contact' : 'match';
      this.environment.results.countEvent(`stored conversation: ${origin}`);
    }
  }

  private recordMessages(snapshots: QueryDocumentSnapshot[]) {
    const { clock, results } = this.environment;
    for (const snapshot of snapshots.filter(({ id }) => !this.messages.has(id))) {
      const message = snapshot.data() as Stored<Message>;
      const simulatedMs = clock.toSimulatedTime(message.created_at.toMillis());
      this.messages.set(snapshot.id, {
        ...message,
        id: snapshot.id,
        realCommitMs: snapshot.createTime.toMillis(),
        simulatedMs,
      });
      results.countEvent(`stored message: ${message.event ?? message.type}`);
      this.triggers.dispatchMessageCreated(snapshot.id, message, simulatedMs);
    }
  }
}
