import type {
  CallAudio,
  ConnectionState,
  PeerConnection,
  PeerListener,
  SessionDescription,
  WebRtc,
} from '../../../app/ports/calls';
import type { IceSettings } from '../../../domain/operations/calls';

type SignalingState = 'stable' | 'have-local-offer' | 'have-remote-offer';

/**
 * Enforces the order of offer, answer and candidate. It connects on a remote candidate after a
 * completed negotiation, if the device has a route.
 */
class FakePeerConnection implements PeerConnection {
  state: ConnectionState = 'new';
  settings: IceSettings;
  iceRestartCount = 0;
  private signalingState: SignalingState = 'stable';
  private hasRemoteDescription = false;
  private readonly listener: PeerListener;
  private readonly webRtc: FakeWebRtc;

  constructor(webRtc: FakeWebRtc, settings: IceSettings, listener: PeerListener) {
    this.webRtc = webRtc;
    this.settings = settings;
    this.listener = listener;
  }

  setState(state: ConnectionState) {
    if (this.state !== 'closed' && this.state !== state) {
      this.state = state;
      this.listener.onStateChange(state);
    }
  }

  async createOffer({ iceRestart }: { iceRestart: boolean }) {
    this.iceRestartCount += Number(iceRestart);
    return { sdp: 'offer' };
  }

  async createAnswer() {
    return { sdp: 'answer' };
  }

  async setLocalDescription({ type }: SessionDescription) {
    if (type === 'offer') {
      this.changeSignalingState('stable', 'have-local-offer');
    } else {
      this.changeSignalingState('have-remote-offer', 'stable');
    }
    this.listener.onCandidate({ candidate: 'candidate', sdpMid: '0', sdpMLineIndex: 0 });
  }

  async setRemoteDescription({ type }: SessionDescription) {
    if (type === 'offer') {
      this.changeSignalingState('stable', 'have-remote-offer');
    } else {
      this.changeSignalingState('have-local-offer', 'stable');
    }
    this.hasRemoteDescription = true;
  }

  async addIceCandidate() {
    if (!this.hasRemoteDescription) {
      throw new Error('addIceCandidate was called before setRemoteDescription');
    }
    if (this.signalingState === 'stable' && this.webRtc.hasRoute) {
      this.setState('connected');
    }
  }

  setConfiguration(settings: IceSettings) {
    this.settings = settings;
  }

  close() {
    this.state = 'closed';
  }

  private changeSignalingState(expectedState: SignalingState, nextState: SignalingState) {
    const actualState = this.state === 'closed' ? 'closed' : this.signalingState;
    if (actualState !== expectedState) {
      throw new Error(`signalingState is "${actualState}", expected "${expectedState}"`);
    }
    this.signalingState = nextState;
  }
}

/** One device's microphone and connections. */
export class FakeWebRtc implements WebRtc {
  readonly connections: FakePeerConnection[] = [];
  openMicrophoneCount = 0;
  isMicrophoneEnabled = true;
  isPlaybackEnabled = true;
  /** After this becomes true again, a connection still needs an ICE restart. */
  hasRoute = true;

  /** Disconnects this device only. Call it on the other device too for a failure that both see. */
  dropRoute() {
    this.hasRoute = false;
    this.connections.forEach(connection => connection.setState('disconnected'));
  }

  async openCallAudio(): Promise<CallAudio> {
    this.openMicrophoneCount += 1;
    return {
      createPeerConnection: (settings, listener) => {
        const connection = new FakePeerConnection(this, settings, listener);
        this.connections.push(connection);
        return connection;
      },
      setMicrophoneEnabled: isEnabled => {
        this.isMicrophoneEnabled = isEnabled;
      },
      setPlaybackEnabled: isEnabled => {
        this.isPlaybackEnabled = isEnabled;
      },
      releaseAudio: () => {
        this.openMicrophoneCount -= 1;
      },
    };
  }
}
