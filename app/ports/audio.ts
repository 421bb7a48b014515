import type { LocalFile } from './storage';

export interface RecordingListener {
  /** Called about ten times a second. `level` is the input loudness from 0 to 1. */
  onProgress(progress: { elapsedMs: number; level: number }): void;
  /** The system took the microphone. stopRecording still returns the audio recorded so far. */
  onInterrupted(): void;
}

export interface AudioRecorder {
  startRecording(listener: RecordingListener): Promise<void>;
  /** Releases the microphone, also when it rejects. */
  stopRecording(): Promise<LocalFile>;
}

interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnded(): void;
}

/** Plays one source at a time: startPlayback stops the previous one and drops its listener. */
export interface AudioPlayer {
  /** Resolves when playback starts. Rejects if `url` cannot be loaded or decoded. */
  startPlayback(url: string, listener: PlaybackListener): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  seekToPosition(positionMs: number): Promise<void>;
  setSpeed(speed: number): Promise<void>;
  /** Succeeds if nothing is playing. */
  stopPlayback(): Promise<void>;
}
