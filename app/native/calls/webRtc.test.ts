import { DeviceEventEmitter, NativeModules } from 'react-native';
import type { IceSettings } from '../../../domain/operations/calls';

const ICE_SETTINGS: IceSettings = {
  iceServers: [{ urls: ['turn:turn.example.com'], username: 'user', credential: 'password' }],
  iceTransportPolicy: 'relay',
};
const TRACK = { id: 'microphone', kind: 'audio', enabled: true, readyState: 'live', remote: false };
const RTP_PARAMETERS = { codecs: [], headerExtensions: [], encodings: [], rtcp: {} };

// The adapter runs over the library's real JavaScript. Only the native module is replaced.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestPermission: jest.fn(async () => true),
  getUserMedia: jest.fn((_constraints, onSuccess) => onSuccess('stream', [{ ...TRACK }])),
  mediaStreamTrackSetEnabled: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamRelease: jest.fn(),
  peerConnectionInit: jest.fn((_settings: unknown, _connectionId: number) => true),
  peerConnectionAddTrack: jest.fn((peerConnectionId: number) => ({
    transceiverOrder: 0,
    transceiver: {
      peerConnectionId,
      sender: { id: 'sender', peerConnectionId, rtpParameters: RTP_PARAMETERS },
      receiver: {
        id: 'receiver',
        peerConnectionId,
        rtpParameters: RTP_PARAMETERS,
        track: { ...TRACK, id: 'remote', remote: true, peerConnectionId },
      },
    },
  })),
};
NativeModules.WebRTCModule = nativeModule;
// The library logs each of its method calls.
jest.spyOn(console, 'log').mockImplementation();
const { webRtc }: typeof import('./webRtc') = require('./webRtc');

async function setUpConnection() {
  jest.clearAllMocks();
  const audio = await webRtc.openCallAudio();
  const listener = { onCandidate: jest.fn(), onStateChange: jest.fn() };
  audio.createPeerConnection(ICE_SETTINGS, listener);
  return { audio, listener, pcId: nativeModule.peerConnectionInit.mock.lastCall?.[1] };
}

test("a connection sends the microphone, with the server's ICE settings", async () => {
  const { pcId } = await setUpConnection();

  expect(nativeModule.peerConnectionInit).toHaveBeenCalledWith(ICE_SETTINGS, pcId);
  expect(nativeModule.peerConnectionAddTrack).toHaveBeenCalledWith(pcId, 'microphone', {
    streamIds: ['stream'],
  });
});

test('only the microphone permission is requested', async () => {
  await setUpConnection();

  expect(nativeModule.requestPermission.mock.calls).toEqual([['microphone']]);
});

test('a candidate is reported as plain data, and the end of gathering is not', async () => {
  const { listener, pcId } = await setUpConnection();
  const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };
  const sdp = { type: 'offer', sdp: 'v=0' };

  DeviceEventEmitter.emit('peerConnectionGotICECandidate', { pcId, candidate, sdp });
  DeviceEventEmitter.emit('peerConnectionIceGatheringChanged', {
    pcId,
    iceGatheringState: 'complete',
    sdp,
  });

  expect(listener.onCandidate.mock.calls).toStrictEqual([[candidate]]);
});

test('a change of connection state is reported', async () => {
  const { listener, pcId } = await setUpConnection();

  DeviceEventEmitter.emit('peerConnectionStateChanged', { pcId, connectionState: 'disconnected' });

  expect(listener.onStateChange).toHaveBeenCalledWith('disconnected');
});

test('setMicrophoneEnabled(false) disables the local track only', async () => {
  const { audio } = await setUpConnection();

  audio.setMicrophoneEnabled(false);

  expect(nativeModule.mediaStreamTrackSetEnabled.mock.calls).toEqual([[-1, 'microphone', false]]);
});

test('releaseAudio disposes of the native track and stream', async () => {
  const { audio } = await setUpConnection();

  audio.releaseAudio();

  expect(nativeModule.mediaStreamTrackRelease).toHaveBeenCalledWith('microphone');
  expect(nativeModule.mediaStreamRelease).toHaveBeenCalledWith('stream');
});
