import type { AudioControls, SystemCallEvent, SystemCallScreen } from '../../../app/ports/calls';
import type { CallPush } from '../../../domain/push';
import type { DeviceStore } from '../device/deviceStore';
import { buildPhoneUrl } from '../device/phoneUrl';
import { createStore, observeField, type Store } from '../device/store';

export interface DisplayedCall extends AudioControls {
  callId: string;
  name: string;
  status: 'ringing' | 'joined' | 'connected';
  /** Null for an outgoing call. */
  push: CallPush | null;
}

/** The port, and what SystemCallPanel needs to display and operate it. */
export interface SimulatedCallScreen extends SystemCallScreen {
  display: Store<{ call: DisplayedCall | null }>;
  pressAnswer(call: DisplayedCall): void;
  pressEnd(call: DisplayedCall): void;
  pressControl(call: DisplayedCall, controls: Partial<AudioControls>): void;
}

const DEFAULT_CONTROLS: AudioControls = { isMuted: false, isSpeakerOn: false, isOnHold: false };

/** With this localStorage item, the phone is an Android whose calling account is not enabled. */
export const CALL_SCREEN_DISABLED_KEY = 'call-screen-disabled';

export function createSimulatedCallScreen(device: DeviceStore): SimulatedCallScreen {
  const display = createStore<{ call: DisplayedCall | null }>({ call: null });
  const answeredPushKey = `${device.phoneId}:answered-call`;
  let emitEvent: (event: SystemCallEvent) => void = () => {};
  let isHeadless = true;
  observeField(device, 'isForeground', isForeground => {
    isHeadless &&= !isForeground;
  });

  const isEnabled = (): boolean => localStorage.getItem(CALL_SCREEN_DISABLED_KEY) === null;
  const isDisplayed = (callId: string): boolean => display.getState().call?.callId === callId;

  function displayCall(fields: Omit<DisplayedCall, keyof AudioControls>): void {
    if (isEnabled() && !isDisplayed(fields.callId)) {
      display.updateState({ call: { ...DEFAULT_CONTROLS, ...fields } });
    }
  }

  function updateCall(callId: string, changes: Partial<DisplayedCall>): void {
    const { call } = display.getState();
    if (call?.callId === callId) {
      display.updateState({ call: { ...call, ...changes } });
    }
  }

  function removeCall(callId: string): void {
    if (isDisplayed(callId)) {
      display.updateState({ call: null });
    }
  }

  function reportIncomingCall(push: CallPush): void {
    displayCall({ callId: push.call_id, name: push.display_name, status: 'ringing', push });
  }

  return {
    display,
    reportIncomingCall,
    startListening(listener) {
      emitEvent = listener;
      const push: CallPush | null = JSON.parse(sessionStorage.getItem(answeredPushKey) ?? 'null');
      sessionStorage.removeItem(answeredPushKey);
      if (push) {
        displayCall({ callId: push.call_id, name: push.display_name, status: 'joined', push });
        listener({ type: 'displayed', push });
        listener({ type: 'answered', callId: push.call_id });
      }
    },
    isEnabled: async () => isEnabled(),
    openSetup: async () => localStorage.removeItem(CALL_SCREEN_DISABLED_KEY),
    reportJoinedCall(callId, name) {
      displayCall({ callId, name, status: 'joined', push: null });
      updateCall(callId, { status: 'joined' });
    },
    reportConnectedCall: callId => updateCall(callId, { status: 'connected' }),
    reportEndedCall: removeCall,
    setMuted: (callId, isMuted) => updateCall(callId, { isMuted }),
    setSpeakerOn: async (callId, isSpeakerOn) => updateCall(callId, { isSpeakerOn }),

    pressAnswer({ callId, push }) {
      if (isHeadless) {
        // A cold start, as on iOS: the app loads after the answer and receives the queued events.
        sessionStorage.setItem(answeredPushKey, JSON.stringify(push));
        window.location.replace(
          buildPhoneUrl(device.phoneId, { deviceState: { isForeground: true } }),
        );
        return;
      }
      updateCall(callId, { status: 'joined' });
      device.updateState({ isForeground: true });
      emitEvent({ type: 'answered', callId });
    },
    pressEnd({ callId }) {
      removeCall(callId);
      emitEvent({ type: 'ended', callId });
    },
    pressControl({ callId }, controls) {
      updateCall(callId, controls);
      emitEvent({ type: 'controls_changed', callId, controls });
    },
  };
}
