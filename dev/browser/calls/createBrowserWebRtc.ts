import type { CallAudio, PeerListener, WebRtc } from '../../../app/ports/calls';
import type { DeviceStore } from '../device/deviceStore';
import { createStore, observeField, type Store } from '../device/store';

interface AudioState {
  isMicrophoneEnabled: boolean;
  isPlaybackEnabled: boolean;
  /**
   * The browser cannot take a loopback connection offline. As after a change of network, the
   * simulated route is lost from going offline until the next completed ICE restart.
   */
  isRouteLost: boolean;
}

function forwardEvents(
  connection: RTCPeerConnection,
  listener: PeerListener,
  audioState: Store<AudioState>,
): void {
  function reportState(): void {
    const { isRouteLost } = audioState.getState();
    listener.onStateChange(isRouteLost ? 'disconnected' : connection.connectionState);
  }

  observeField(audioState, 'isRouteLost', reportState);
  connection.onconnectionstatechange = reportState;
  connection.onicecandidate = event => {
    if (event.candidate) {
      listener.onCandidate(event.candidate.toJSON());
    }
  };
}

async function openCallAudio(device: DeviceStore): Promise<CallAudio> {
  const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
  const tracks = microphone.getTracks();
  const speaker = Object.assign(new Audio(), { autoplay: true });
  const audioState = createStore<AudioState>({
    isMicrophoneEnabled: true,
    isPlaybackEnabled: true,
    isRouteLost: false,
  });

  audioState.subscribe(() => {
    const { isMicrophoneEnabled, isPlaybackEnabled, isRouteLost } = audioState.getState();
    speaker.muted = !isPlaybackEnabled || isRouteLost;
    for (const track of tracks) {
      track.enabled = isMicrophoneEnabled && !isRouteLost;
    }
  });
  const stopObservingNetwork = observeField(device, 'isOnline', isOnline => {
    if (!isOnline) {
      audioState.updateState({ isRouteLost: true });
    }
  });

  return {
    createPeerConnection(settings, listener) {
      const connection = new RTCPeerConnection(settings);
      tracks.forEach(track => connection.addTrack(track, microphone));
      connection.ontrack = ({ track }) => {
        speaker.srcObject = new MediaStream([track]);
      };
      connection.onsignalingstatechange = () => {
        if (connection.signalingState === 'stable' && device.getState().isOnline) {
          audioState.updateState({ isRouteLost: false });
        }
      };
      forwardEvents(connection, listener, audioState);
      return connection;
    },
    setMicrophoneEnabled: isMicrophoneEnabled => audioState.updateState({ isMicrophoneEnabled }),
    setPlaybackEnabled: isPlaybackEnabled => audioState.updateState({ isPlaybackEnabled }),
    releaseAudio() {
      stopObservingNetwork();
      tracks.forEach(track => track.stop());
      speaker.srcObject = null;
    },
  };
}

export function createBrowserWebRtc(device: DeviceStore): WebRtc {
  return { openCallAudio: () => openCallAudio(device) };
}
