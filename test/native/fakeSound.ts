import { writeFile } from 'node:fs/promises';

type Listener = ((event: object) => void) | null;

/** Stands in for one hybrid object of react-native-nitro-sound. */
export function createFakeSound() {
  const listeners: Record<string, Listener> = {};
  const sound = {
    isRecording: false,
    isPlaying: false,
    speed: 1,
    emitEvent: (name: 'record' | 'play' | 'end', event = {}) => listeners[name]?.(event),

    setSubscriptionDuration() {},
    addRecordBackListener: (listener: Listener) => (listeners.record = listener),
    removeRecordBackListener: () => (listeners.record = null),
    addPlayBackListener: (listener: Listener) => (listeners.play = listener),
    removePlayBackListener: () => (listeners.play = null),
    addPlaybackEndListener: (listener: Listener) => (listeners.end = listener),
    removePlaybackEndListener: () => (listeners.end = null),

    startRecorder: jest.fn(async (path: string) => {
      await writeFile(path, 'audio');
      sound.isRecording = true;
    }),
    stopRecorder: jest.fn(async () => {
      sound.isRecording = false;
    }),

    loadSource: jest.fn(async (_url: string) => {}),
    // As on iOS, stopPlayer does not cancel a load in progress.
    async startPlayer(url: string) {
      await sound.loadSource(url);
      sound.isPlaying = true;
    },
    stopPlayer: async () => (sound.isPlaying = false),
    pausePlayer: async () => (sound.isPlaying = false),
    resumePlayer: async () => (sound.isPlaying = true),
    seekToPlayer: jest.fn(async () => {}),
    // As on Android, setting the speed starts playback.
    async setPlaybackSpeed(speed: number) {
      sound.speed = speed;
      sound.isPlaying = true;
    },
  };
  return sound;
}
