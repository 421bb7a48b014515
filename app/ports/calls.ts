import type { IceSettings } from '../../domain/operations/calls';
import type { CallPush } from '../../domain/push';

export interface AudioControls {
  isMuted: boolean;
  isSpeakerOn: boolean;
  /** Only the system holds a call, such as when a cellular call is answered. */
  isOnHold: boolean;
}

export type SystemCallEvent =
  /** The system rang for a push without waiting for JavaScript, as iOS requires. */
  | { type: 'displayed'; push: CallPush }
  | { type: 'answered' | 'ended'; callId: string }
  | { type: 'controls_changed'; callId: string; controls: Partial<AudioControls> };

export type SystemEndReason = 'ended' | 'failed' | 'missed' | 'answered_elsewhere';

/** The text of the notification that Android shows during a call. */
export interface OngoingCallLabels {
  channelName: string;
  title: string;
}

/** CallKit on iOS, Telecom on Android. The report and set methods do nothing while it is disabled. */
export interface SystemCallScreen {
  /** Called once, at start-up. `listener` first receives the events that preceded it, in order. */
  startListening(listener: (event: SystemCallEvent) => void, labels: OngoingCallLabels): void;
  /** False on Android until the member grants the phone permissions and enables the account. */
  isEnabled(): Promise<boolean>;
  /** Shows the system's prompts and settings page. Call isEnabled again in the foreground. */
  openSetup(): Promise<void>;
  /** Starts ringing. Does nothing if the system already displays the call. */
  reportIncomingCall(push: CallPush): void;
  /** Answers the call if it is ringing, or starts an outgoing call if the system does not have it. */
  reportJoinedCall(callId: string, partnerName: string): void;
  reportConnectedCall(callId: string): void;
  /** Emits no "ended" event. Does nothing if the system does not have the call. */
  reportEndedCall(callId: string, reason: SystemEndReason): void;
  setMuted(callId: string, isMuted: boolean): void;
  setSpeakerOn(callId: string, isSpeakerOn: boolean): Promise<void>;
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

interface IceCandidate {
  candidate?: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export type ConnectionState =
  'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

/** The part of the standard RTCPeerConnection that a call uses. */
export interface PeerConnection {
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  setConfiguration(settings: IceSettings): void;
  close(): void;
}

export interface PeerListener {
  onCandidate(candidate: IceCandidate): void;
  onStateChange(state: ConnectionState): void;
}

/** An open microphone, and the playback of the other member's audio. */
export interface CallAudio {
  /** Returns a connection that sends the microphone and plays what it receives. */
  createPeerConnection(settings: IceSettings, listener: PeerListener): PeerConnection;
  setMicrophoneEnabled(isEnabled: boolean): void;
  setPlaybackEnabled(isEnabled: boolean): void;
  releaseAudio(): void;
}

export interface WebRtc {
  /** Requires the microphone permission. */
  openCallAudio(): Promise<CallAudio>;
}

export interface CallPorts {
  systemScreen: SystemCallScreen;
  webRtc: WebRtc;
}
