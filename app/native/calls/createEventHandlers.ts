import RNCallKeep, { CONSTANTS } from 'react-native-callkeep';
import { RTCAudioSession } from 'react-native-webrtc';
import { callPushSchema } from '../../../domain/push';
import type { AudioControls, SystemCallEvent } from '../../ports/calls';
import type { CallKeepHandlers } from './callKeepEvents';

/** The calls that the system has, by lower-case id. */
export type SystemCalls = Map<string, 'ringing' | 'answered' | 'outgoing'>;

/**
 * The system creates a call asynchronously and ignores an end reported before that, so each call is
 * checked once it exists. This also ends a call that was dialled from the system's call log.
 */
export function endCallIfUnknown(systemCalls: SystemCalls, callUUID: string): void {
  if (!systemCalls.has(callUUID.toLowerCase())) {
    RNCallKeep.reportEndCallWithUUID(callUUID, CONSTANTS.END_CALL_REASONS.REMOTE_ENDED);
  }
}

/** Translates CallKeep's events for `listener`, and keeps `systemCalls` in step with them. */
export function createEventHandlers(
  systemCalls: SystemCalls,
  listener: (event: SystemCallEvent) => void,
): CallKeepHandlers {
  function emitControls(callUUID: string, controls: Partial<AudioControls>): void {
    listener({ type: 'controls_changed', callId: callUUID.toLowerCase(), controls });
  }

  return {
    didDisplayIncomingCall({ callUUID, errorCode, fromPushKit, payload }) {
      const callId = callUUID.toLowerCase();
      if (errorCode === 'CallUUIDAlreadyExists') {
        return;
      }
      const push = fromPushKit === '1' ? callPushSchema.safeParse(payload).data : undefined;
      if (errorCode) {
        // CallKit refused to ring, as under Do Not Disturb. The call can be answered in the app.
        systemCalls.delete(callId);
      } else if (push && !systemCalls.has(callId)) {
        systemCalls.set(callId, 'ringing');
      } else {
        endCallIfUnknown(systemCalls, callUUID);
      }
      if (push) {
        listener({ type: 'displayed', push });
      }
    },
    didReceiveStartCallAction({ callUUID }) {
      if (callUUID) {
        endCallIfUnknown(systemCalls, callUUID);
      }
    },
    createIncomingConnectionFailed({ callUUID }) {
      systemCalls.delete(callUUID.toLowerCase());
    },
    answerCall({ callUUID }) {
      const callId = callUUID.toLowerCase();
      if (systemCalls.has(callId)) {
        systemCalls.set(callId, 'answered');
        // Android grants the microphone only to an app that is in the foreground.
        RNCallKeep.backToForeground();
        listener({ type: 'answered', callId });
      }
    },
    endCall: ({ callUUID }) => listener({ type: 'ended', callId: callUUID.toLowerCase() }),
    didResetProvider() {
      [...systemCalls.keys()].forEach(callId => listener({ type: 'ended', callId }));
    },
    didPerformSetMutedCallAction: ({ callUUID, muted }) =>
      emitControls(callUUID, { isMuted: muted }),
    didToggleHoldCallAction: ({ callUUID, hold }) => emitControls(callUUID, { isOnHold: hold }),
    // iOS reports "Speaker" with no call id, and Android reports "SPEAKER".
    didChangeAudioRoute({ output }) {
      const isSpeakerOn = output.toLowerCase() === 'speaker';
      [...systemCalls.keys()].forEach(callId => emitControls(callId, { isSpeakerOn }));
    },
    didActivateAudioSession: () => RTCAudioSession.audioSessionDidActivate(),
    didDeactivateAudioSession: () => RTCAudioSession.audioSessionDidDeactivate(),
  };
}
