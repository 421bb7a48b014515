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
  /** An ended call stays until the call screen has shown its cause. */
  current: DeviceCall | null;
}

const initialState: CallSliceState = { current: null };

const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    setCall: (_state, action: PayloadAction<DeviceCall>) => ({ current: action.payload }),
    clearEndedCall: state => (state.current?.phase === 'ended' ? initialState : state),
  },
  extraReducers: builder => builder.addCase(clearMemberState, () => initialState),
});

export const { setCall, clearEndedCall } = callSlice.actions;
export const callReducer = callSlice.reducer;
