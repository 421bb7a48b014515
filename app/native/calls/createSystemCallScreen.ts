import { Platform } from 'react-native';
import RNCallKeep, { CONSTANTS } from 'react-native-callkeep';
import type { SystemCallScreen, SystemEndReason } from '../../ports/calls';
import { ANDROID_HANDLE, openTelecomSetup, registerWithTelecom } from './androidTelecom';
import { subscribeToCallKeep } from './callKeepEvents';
import { createEventHandlers, type SystemCalls } from './createEventHandlers';

/** The same capabilities as VoipPushHandler.swift reports. */
const INCOMING_CALL_OPTIONS = {
  ios: {
    supportsHolding: false,
    supportsDTMF: false,
    supportsGrouping: false,
    supportsUngrouping: false,
  },
};

function getEndReasonCode(reason: SystemEndReason): number {
  const { FAILED, REMOTE_ENDED, UNANSWERED, MISSED, ANSWERED_ELSEWHERE } =
    CONSTANTS.END_CALL_REASONS;
  const codes: Record<SystemEndReason, number> = {
    ended: REMOTE_ENDED,
    failed: FAILED,
    // CallKeep maps UNANSWERED to "busy" on Android, and MISSED to "remote ended" on iOS.
    missed: Platform.OS === 'android' ? MISSED : UNANSWERED,
    answered_elsewhere: ANSWERED_ELSEWHERE,
  };
  return codes[reason];
}

/** On iOS, VoipPushHandler.swift has already set CallKeep up. */
export function createSystemCallScreen(): SystemCallScreen {
  const isAndroid = Platform.OS === 'android';
  const systemCalls: SystemCalls = new Map();
  const getHandle = (name: string): string => (isAndroid ? ANDROID_HANDLE : name);

  return {
    startListening(listener, labels) {
      subscribeToCallKeep(createEventHandlers(systemCalls, listener));
      if (isAndroid) {
        registerWithTelecom(systemCalls, labels);
      }
    },
    isEnabled: () => RNCallKeep.hasPhoneAccount(),
    async openSetup() {
      if (isAndroid) {
        await openTelecomSetup();
      }
    },
    reportIncomingCall({ call_id: callId, display_name: name }) {
      if (!systemCalls.has(callId)) {
        systemCalls.set(callId, 'ringing');
        RNCallKeep.displayIncomingCall(
          callId,
          getHandle(name),
          name,
          'generic',
          false,
          INCOMING_CALL_OPTIONS,
        );
      }
    },
    reportJoinedCall(callId, name) {
      if (systemCalls.get(callId) === 'ringing') {
        systemCalls.set(callId, 'answered');
        RNCallKeep.answerIncomingCall(callId);
      } else if (!systemCalls.has(callId)) {
        systemCalls.set(callId, 'outgoing');
        RNCallKeep.startCall(callId, getHandle(name), name, 'generic', false);
      }
    },
    reportConnectedCall(callId) {
      if (isAndroid) {
        RNCallKeep.setCurrentCallActive(callId);
      } else if (systemCalls.get(callId) === 'outgoing') {
        RNCallKeep.reportConnectedOutgoingCallWithUUID(callId);
      }
    },
    reportEndedCall(callId, reason) {
      if (systemCalls.delete(callId)) {
        RNCallKeep.reportEndCallWithUUID(callId, getEndReasonCode(reason));
      }
    },
    setMuted: (callId, isMuted) => RNCallKeep.setMutedCall(callId, isMuted),
    setSpeakerOn: (callId, isSpeakerOn) =>
      RNCallKeep.setAudioRoute(callId, isSpeakerOn ? 'Speaker' : 'Phone'),
  };
}
