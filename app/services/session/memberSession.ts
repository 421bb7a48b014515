import { disableNetwork, enableNetwork, terminate } from 'firebase/firestore';
import { observeStore } from '../../redux/store';
import { runDetached } from '../async';
import type { AppContext, SessionContext } from '../serviceContext';
import { createMediaAuthorizer } from '../media/createMediaAuthorizer';
import { startMessagePrefetch } from '../messages/prefetchMessages';
import { startOutboxWorker } from '../outbox/outboxWorker';
import { createQueryClient } from '../queries/createQueryClient';
import { createLiveQueryRegistry } from '../queries/liveQueries';
import { persistQueries } from '../queries/persistQueries';
import { persistMemberState } from '../storage/persistStore';
import { createRecordStorage } from '../storage/recordStorage';
import { createVoicePlayer, type VoicePlayer } from '../voice/voicePlayer';
import { createVoiceRecorder, type VoiceRecorder } from '../voice/voiceRecorder';

export const MEMBER_KEY_PREFIX = 'member/';

export interface MemberSession extends SessionContext {
  voicePlayer: VoicePlayer;
  voiceRecorder: VoiceRecorder;
  /** Stops playback, and keeps a running recording as a draft. It never rejects. */
  stopAudio(): Promise<unknown>;
  /** Stops every listener and worker. It deletes no stored data. */
  stopSession(): Promise<void>;
}

function createSessionContext(context: AppContext, userId: string): SessionContext {
  const { ports, callOperation } = context;
  const queryClient = createQueryClient();
  return {
    ...context,
    userId,
    queryClient,
    firestore: ports.firebase.createFirestore(),
    liveQueries: createLiveQueryRegistry(context, queryClient),
    memberStorage: createRecordStorage(ports.storage, `${MEMBER_KEY_PREFIX}${userId}/`),
    mediaStore: ports.createMediaStore?.(createMediaAuthorizer(callOperation)) ?? null,
  };
}

// Left to itself, Firestore notices a restored connection only after a backoff of up to a minute.
async function applyConnectivity(
  { firestore, queryClient }: SessionContext,
  isOnline: boolean,
): Promise<void> {
  if (!isOnline) {
    await disableNetwork(firestore);
    return;
  }
  await enableNetwork(firestore);
  await queryClient.refetchQueries({
    type: 'active',
    predicate: query => query.state.status === 'error',
  });
}

/** Restores the member's stored data and starts their workers. It needs no network. */
export async function startMemberSession(
  context: AppContext,
  userId: string,
): Promise<MemberSession> {
  const { store } = context;
  const session = createSessionContext(context, userId);
  const voicePlayer = createVoicePlayer(session);
  const voiceRecorder = createVoiceRecorder(session, voicePlayer);

  const stopAudio = (): Promise<unknown> =>
    Promise.allSettled([voiceRecorder.stopRecording('keep'), voicePlayer.stopPlayback()]);

  const subscriptions = await Promise.all([persistMemberState(session), persistQueries(session)]);
  if (!store.getState().runtime.isOnline) {
    runDetached('applyConnectivity', applyConnectivity(session, false));
  }
  subscriptions.push(
    observeStore(
      store,
      state => state.runtime.isOnline,
      isOnline => runDetached('applyConnectivity', applyConnectivity(session, isOnline)),
    ),
    observeStore(
      store,
      state => state.runtime.isForeground,
      isForeground => {
        if (!isForeground) {
          void stopAudio();
        }
      },
    ),
    startOutboxWorker(session),
    startMessagePrefetch(session),
  );

  return {
    ...session,
    voicePlayer,
    voiceRecorder,
    stopAudio,
    async stopSession() {
      await stopAudio();
      subscriptions.forEach(unsubscribe => unsubscribe());
      session.liveQueries.stopAllQueries();
      session.queryClient.clear();
      await Promise.all([session.memberStorage.closeStorage(), terminate(session.firestore)]);
    },
  };
}
