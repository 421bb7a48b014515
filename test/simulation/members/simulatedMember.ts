import type { OutboxContent, OutboxEntry } from '../../../app/redux/slices/outboxSlice';
import { observeStore } from '../../../app/redux/store';
import { createUserQuery } from '../../../app/services/account/userDocument';
import { createConversationListQuery } from '../../../app/services/conversations/conversationQueries';
import { createFriendshipsQuery } from '../../../app/services/friends/friendshipsQuery';
import { createMatchRequestQuery } from '../../../app/services/matching/matchRequestQuery';
import { createHistoryQuery } from '../../../app/services/messages/messageQueries';
import type { HistoryVersion } from '../../../app/services/messages/storedHistory';
import { startDeviceRegistration } from '../../../app/services/notifications/deviceRegistration';
import { enqueueMessage } from '../../../app/services/outbox/outboxActions';
import type { LiveQuery } from '../../../app/services/queries/liveQueries';
import { createBlocksQuery } from '../../../app/services/safety/blocksQuery';
import type { SessionContext } from '../../../app/services/serviceContext';
import type { createMemberWithPhone } from '../../fixtures/friends';
import { NodeDevice, type RunningApp } from '../../support/nodeDevice';
import type { Endpoint } from '../../support/proxy/endpoint';
import type { Environment } from '../environment';
import { pollUntil } from '../pollUntil';
import type { ApiServer } from '../server/apiServer';
import { openFirestoreProxy } from '../server/firestoreProxy';

type Account = Awaited<ReturnType<typeof createMemberWithPhone>>;
type MemberEnvironment = Environment & { api: ApiServer };
type QueryFactory<Data> = (session: SessionContext) => LiveQuery<Data>;

/** A message that the member sent, and what their app last said about it. */
export interface SentMessage extends Pick<OutboxEntry, 'id' | 'conversationId' | 'content'> {
  realQueuedMs: number;
  /** "acknowledged" means that the app removed the entry without being told to discard it. */
  status: OutboxEntry['status'] | 'acknowledged';
  isDiscarded: boolean;
  /** Later messages overtake an upload that waits for a manual retry. */
  hasFailedUpload: boolean;
}

const REFRESH_TIMEOUT_MS = 1000;

const createFirstPageQuery = (session: SessionContext) => createConversationListQuery(session, 1);

const RETAINED_QUERIES: QueryFactory<unknown>[] = [
  createUserQuery,
  createFirstPageQuery,
  createFriendshipsQuery,
  createMatchRequestQuery,
  createBlocksQuery,
];

/** A member and their phone. It does what the screens do: retain queries and call the services. */
export class SimulatedMember {
  readonly account: Account;
  readonly device: NodeDevice;
  readonly sentMessages: SentMessage[] = [];
  app!: RunningApp;
  visibleConversation: HistoryVersion | null = null;
  private readonly environment: MemberEnvironment;
  private endpoints: Endpoint[] = [];
  private releaseHistory?: () => void;
  private stopObservingOutbox?: () => void;

  constructor(environment: MemberEnvironment, account: Account) {
    this.environment = environment;
    this.account = account;
    this.device = new NodeDevice(environment.server, account.id);
  }

  async launchApp() {
    const { api, faults, privacy } = this.environment;
    const functions = await api.openEndpoint();
    const firestore = await openFirestoreProxy(faults, payload =>
      privacy.inspectPayload(this.account.id, payload),
    );
    this.endpoints = [functions, firestore];
    this.app = await this.device.launchApp({
      firestore: firestore.port,
      functions: functions.port,
    });

    const { session, store } = this.app;
    RETAINED_QUERIES.forEach(createQuery => session.liveQueries.retainQuery(createQuery(session)));
    startDeviceRegistration(session);
    this.recordOutbox(store.getState().outbox);
    this.stopObservingOutbox = observeStore(
      store,
      state => state.outbox,
      outbox => this.recordOutbox(outbox),
    );
  }

  async killApp() {
    this.stopObservingOutbox?.();
    this.leaveConversation();
    const termination = this.app.killApp();
    this.endpoints.forEach(endpoint => endpoint.closeEndpoint());
    await termination;
  }

  /** Sign-out clears the outbox, which acknowledges nothing. */
  async signOut() {
    this.stopObservingOutbox?.();
    await this.app.sessions.signOut();
  }

  /** Going offline also fails the requests that are in flight. */
  setOnline(isOnline: boolean) {
    this.device.setOnline(isOnline);
    if (!isOnline) {
      this.endpoints.forEach(endpoint => endpoint.resetConnections());
    }
  }

  /** Waits briefly for the listeners, which were detached in the background, to catch up. */
  async enterForeground() {
    if (this.device.isForeground) {
      return;
    }
    const { session } = this.app;
    const startMs = Date.now();
    const isRefreshed = (createQuery: QueryFactory<unknown>) =>
      (session.queryClient.getQueryState(createQuery(session).queryKey)?.dataUpdatedAt ?? 0) >
      startMs;
    this.device.setForeground(true);
    await pollUntil(
      () => !this.device.isOnline || RETAINED_QUERIES.every(isRefreshed),
      REFRESH_TIMEOUT_MS,
    );
  }

  /** Returns what the device has cached, which can be out of date. */
  readQuery<Data>(createQuery: QueryFactory<Data>) {
    const { session } = this.app;
    return session.queryClient.getQueryData<Data>(createQuery(session).queryKey);
  }

  listConversations() {
    return this.readQuery(createFirstPageQuery) ?? [];
  }

  listFriendships(state: 'pending' | 'accepted') {
    const friendships = this.readQuery(createFriendshipsQuery) ?? [];
    return friendships.filter(friendship => friendship.state === state);
  }

  openConversation(conversation: HistoryVersion) {
    this.leaveConversation();
    const { session } = this.app;
    const historyQuery = createHistoryQuery(session, conversation);
    const releaseQuery = session.liveQueries.retainQuery(historyQuery);
    this.visibleConversation = conversation;
    this.releaseHistory = () => {
      releaseQuery();
      session.queryClient.removeQueries({ queryKey: historyQuery.queryKey });
    };
  }

  leaveConversation() {
    this.releaseHistory?.();
    this.releaseHistory = undefined;
    this.visibleConversation = null;
  }

  sendMessage(conversationId: string, content: OutboxContent) {
    const id = enqueueMessage(this.app.session, conversationId, content);
    this.sentMessages.push({
      id,
      conversationId,
      content,
      realQueuedMs: Date.now(),
      status: 'sending',
      isDiscarded: false,
      hasFailedUpload: false,
    });
  }

  private recordOutbox(outbox: OutboxEntry[]) {
    for (const message of this.sentMessages.filter(({ isDiscarded }) => !isDiscarded)) {
      message.status = outbox.find(({ id }) => id === message.id)?.status ?? 'acknowledged';
      message.hasFailedUpload ||= message.status === 'upload_failed';
    }
  }
}
