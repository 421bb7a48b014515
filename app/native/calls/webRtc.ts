import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import type { CallAudio, WebRtc } from '../../ports/calls';

/** react-native-webrtc plays a remote audio track as soon as it arrives, with no view. */
async function openCallAudio(): Promise<CallAudio> {
  const stream = await mediaDevices.getUserMedia({ audio: true, video: false });
  let activeConnection: RTCPeerConnection | undefined;

  return {
    createPeerConnection(settings, listener) {
      const connection = new RTCPeerConnection(settings);
      stream.getTracks().forEach(track => connection.addTrack(track, stream));
      connection.addEventListener('icecandidate', ({ candidate }) => {
        if (candidate) {
          listener.onCandidate(candidate.toJSON());
        }
      });
      connection.addEventListener('connectionstatechange', () =>
        listener.onStateChange(connection.connectionState),
      );
      activeConnection = connection;
      return connection;
    },
    setMicrophoneEnabled(isEnabled) {
      for (const track of stream.getTracks()) {
        track.enabled = isEnabled;
      }
    },
    setPlaybackEnabled(isEnabled) {
      for (const { track } of activeConnection?.getReceivers() ?? []) {
        if (track) {
          track.enabled = isEnabled;
        }
      }
    },
    // In this library track.stop() only disables a track. release() disposes of the native source.
    releaseAudio: () => stream.release(),
  };
}

export const webRtc: WebRtc = { openCallAudio };
