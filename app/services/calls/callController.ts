import { OperationError, requireProvider } from '../../../domain/errors';
import { callPushSchema, type CallPush } from '../../../domain/push';
import type { SystemCallEvent } from '../../ports/calls';
import type { CallPartner } from '../../redux/slices/callSlice';
import { observeStore } from '../../redux/store';
import { createSerialQueue, runDetached } from '../async';
import type { AppContext } from '../serviceContext';
import type { SessionManager } from '../session/sessionManager';
import { createCallReceiver } from './callReceiver';
import { createCallRegistry } from './callRegistry';
import { answerIncomingCall } from './incomingCall';
import { placeCall } from './outgoingCall';

/** The progress and the outcome of a call are in the store, at `call.current`. */
export interface CallController {
  /** Rejects if the device is offline or has no push provider, or during a call with someone else. */
  startCall(partner: CallPartner): Promise<void>;
  /** Rings for `push`, unless its call has ended or the device already knows it. */
  receiveCall(push: CallPush): Promise<void>;
  answerCall(): Promise<void>;
  /** Cancels, declines or ends the call, according to its phase. */
  hangUpCall(): void;
  setMuted(isMuted: boolean): void;
  setSpeakerOn(isSpeakerOn: boolean): Promise<void>;
}

/** Runs with or without any screen, because a call can ring in a headless start. */
export function startCallController(context: AppContext, sessions: SessionManager): CallController {
  const { store, i18n, ports } = context;
  const { systemScreen } = ports.calls;
  const registry = createCallRegistry();
  const { getLiveCall } = registry;
  const receiver = createCallReceiver(context, sessions, registry);
  // In a cold start, "answered" must wait until "displayed" has created the call.
  const enqueueEvent = createSerialQueue();

  async function handleSystemEvent(event: SystemCallEvent): Promise<void> {
    if (event.type === 'displayed') {
      await receiver.applyPush(event.push);
      return;
    }
    const call = getLiveCall();
    if (call?.getState().callId !== event.callId) {
      return;
    }
    if (event.type === 'controls_changed') {
      call.updateState(event.controls);
    } else if (event.type === 'answered') {
      runDetached('answerIncomingCall', answerIncomingCall(call));
    } else {
      call.endCall('hung_up');
    }
  }

  async function startCall(partner: CallPartner): Promise<void> {
    const { session } = sessions.getState();
    const liveCall = getLiveCall();
    if (liveCall?.getState().conversationId === partner.conversationId) {
      return answerIncomingCall(liveCall);
    }
    if (liveCall) {
      throw new OperationError('already_in_call');
    }
    if (!session) {
      throw new OperationError('unauthenticated');
    }
    assertCallsAvailable(context);
    await placeCall(registry.createCall(session, { ...partner, callId: null, phase: 'starting' }));
  }

  function hangUpCall(): void {
    getLiveCall()?.endCall('hung_up');
  }

  systemScreen.startListening(
    event =>
      runDetached(
        'handleSystemEvent',
        enqueueEvent(() => handleSystemEvent(event)),
      ),
    {
      channelName: i18n.t('call.notifications.ongoingChannel'),
      title: i18n.t('call.notifications.ongoing'),
    },
  );
  ports.pushGateway?.onMessage(async data => {
    const push = callPushSchema.safeParse(data).data;
    if (push) {
      await receiver.verifyPush(push);
    }
  });
  // Sign-out clears lastUserId first, while the request that ends the call can still authenticate.
  observeStore(store, state => state.device.lastUserId, hangUpCall);

  return {
    startCall,
    hangUpCall,
    receiveCall: receiver.verifyPush,
    async answerCall() {
      const call = getLiveCall();
      if (call) {
        await answerIncomingCall(call);
      }
    },
    setMuted(isMuted) {
      const call = getLiveCall();
      const callId = call?.getState().callId;
      if (call && callId) {
        call.updateState({ isMuted });
        systemScreen.setMuted(callId, isMuted);
      }
    },
    async setSpeakerOn(isSpeakerOn) {
      const call = getLiveCall();
      const callId = call?.getState().callId;
      if (call && callId) {
        await systemScreen.setSpeakerOn(callId, isSpeakerOn);
        call.updateState({ isSpeakerOn });
      }
    },
  };
}

/** Throws the reason why this device cannot place a call now. */
export function assertCallsAvailable({ ports, store }: AppContext): void {
  requireProvider(ports.pushGateway);
  if (!store.getState().runtime.isOnline) {
    throw new OperationError('offline');
  }
}
