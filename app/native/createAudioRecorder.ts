import { createSound, type AudioSet } from 'react-native-nitro-sound';
import type { Clock } from '../../domain/time';
import type { AudioRecorder, RecordingListener } from '../ports/audio';
import type { Unsubscribe } from '../ports/subscription';
import type { AppLifecycle } from '../ports/system';
import { allocateFile, describeFile, localFileStore } from './localFiles';

/** Mono AAC at 44.1 kHz in an MP4 container: about 1 MB for 120 seconds. */
const AUDIO_SETTINGS: AudioSet = { AudioQuality: 'medium', AudioEncodingBitRate: 64_000 };
const PROGRESS_INTERVAL_S = 0.1;
const PROGRESS_TIMEOUT_MS = 1500;
const SILENCE_DB = -60;

interface Recording {
  uri: string;
  stopMonitoring: Unsubscribe;
}

function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
}

export function createAudioRecorder(clock: Clock, lifecycle: AppLifecycle): AudioRecorder {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_S);
  let currentRecording: Promise<Recording> | null = null;

  /**
   * The library has no interruption event. When iOS takes the microphone, progress events stop.
   * Android keeps sending them, but records silence while the app is in the background.
   */
  function monitorRecording(listener: RecordingListener): Unsubscribe {
    let isInterrupted = false;
    let cancelTimeout = clock.setTimer(reportInterruption, PROGRESS_TIMEOUT_MS);

    function reportInterruption(): void {
      if (!isInterrupted) {
        isInterrupted = true;
        listener.onInterrupted();
      }
    }

    sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DB }) => {
      if (isInterrupted) {
        return;
      }
      cancelTimeout();
      cancelTimeout = clock.setTimer(reportInterruption, PROGRESS_TIMEOUT_MS);
      listener.onProgress({
        elapsedMs: currentPosition,
        level: convertDecibelsToLevel(currentMetering),
      });
    });
    const unsubscribeFromLifecycle = lifecycle.subscribe(isForeground => {
      if (!isForeground) {
        reportInterruption();
      }
    });

    return () => {
      isInterrupted = true;
      cancelTimeout();
      unsubscribeFromLifecycle();
      sound.removeRecordBackListener();
    };
  }

  async function openRecording(listener: RecordingListener): Promise<Recording> {
    const { uri, path } = await allocateFile('m4a');
    try {
      await sound.startRecorder(path, AUDIO_SETTINGS, true);
    } catch (error) {
      // A failed start leaves the iOS audio session active.
      await sound.stopRecorder();
      await localFileStore.deleteFile(uri);
      throw error;
    }
    return { uri, stopMonitoring: monitorRecording(listener) };
  }

  return {
    async startRecording(listener) {
      if (currentRecording) {
        throw new Error('startRecording was called during a recording');
      }
      currentRecording = openRecording(listener);
      try {
        await currentRecording;
      } catch (error) {
        currentRecording = null;
        throw error;
      }
    },

    async stopRecording() {
      if (!currentRecording) {
        throw new Error('stopRecording was called with no recording in progress');
      }
      // The library ignores a stop that precedes the end of its asynchronous start.
      const { uri, stopMonitoring } = await currentRecording;
      stopMonitoring();
      try {
        await sound.stopRecorder();
        return await describeFile(uri, 'audio/mp4');
      } catch (error) {
        // Android rejects a stop before the first audio frame, and leaves an invalid file.
        await localFileStore.deleteFile(uri);
        throw error;
      } finally {
        currentRecording = null;
      }
    },
  };
}
