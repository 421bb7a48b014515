import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode, ErrorDetails } from '../../../domain/errors';
import type { AudioControls } from '../../ports/calls';
import { clearMemberState } from '../sessionActions';

/**
 * - starting: the microphone is opening, or the server has not accepted the call yet.
 * - outgoing, incoming: the callee's devices are ringing.
 * - connecting: answered, with no audio yet.
 */
export type CallPhase =
  'starting' | 'outgoing' | 'incoming' | 'connecting' | 'connected' | 'reconnecting' | 'ended';

export type EndCause =
  | 'hung_up'
  | 'remote_ended'
  | 'missed'
  | 'answered_elsewhere'
  | 'declined'
  | 'no_answer'
  | 'refused'
  | 'connection_failed'
  | 'connection_lost'
  | 'microphone_denied'
  | 'microphone_failed';

export interface CallPartner {
  conversationId: string;
  /** Null until the document of an incoming call has loaded. */
  partnerId: string | null;
  partnerName: string;
}

/** This device's side of a call. */
export interface DeviceCall extends CallPartner, AudioControls {
  /** Null until the server has accepted an outgoing call. */
  callId: string | null;
  phase: CallPhase;
  /** False if the system's call screen is disabled, so that the app has to ring by itself. */
  hasSystemScreen: boolean;
  /** The epoch time at which audio first connected. */
  connectedAt: number | null;
  endCause: EndCause | null;
  /** The error of startCall, if `endCause` is "refused". */
  refusal: { code: ErrorCode; details: ErrorDetails } | null;
}

interface CallSliceState {
  /** An ended call stays until the call screen, which shows why it ended, is closed. */
  current: DeviceCall | null;
  isScreenFocused: boolean;
}

const initialState: CallSliceState = { current: null, isScreenFocused: false };

const ORDINARY_END_CAUSES: EndCause[] = ['hung_up', 'remote_ended', 'missed', 'answered_elsewhere'];

const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    setCall: (state, action: PayloadAction<DeviceCall>) => ({ ...state, current: action.payload }),
    clearEndedCall: state =>
      state.current?.phase === 'ended' ? { ...state, current: null } : state,
    setCallScreenFocused: (state, action: PayloadAction<boolean>) => ({
      ...state,
      isScreenFocused: action.payload,
    }),
  },
  extraReducers: builder => builder.addCase(clearMemberState, () => initialState),
});

export const { setCall, clearEndedCall, setCallScreenFocused } = callSlice.actions;
export const callReducer = callSlice.reducer;

export function selectLiveCall({ call }: { call: CallSliceState }): DeviceCall | null {
  return call.current?.phase === 'ended' ? null : call.current;
}

/** True if the call ended in a way that the member must be told about, and may want to retry. */
export function isUnsuccessfulCall({ endCause }: DeviceCall): boolean {
  return endCause !== null && !ORDINARY_END_CAUSES.includes(endCause);
}
