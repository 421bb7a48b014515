import { createSound } from 'react-native-nitro-sound';
import type { AudioPlayer } from '../ports/audio';

const PROGRESS_INTERVAL_S = 0.1;

interface Playback {
  sound: ReturnType<typeof createSound>;
  loading: Promise<unknown>;
  isPlaying: boolean;
}

/** Each playback has its own native player, so a slow load cannot replace a later playback. */
export function createAudioPlayer(): AudioPlayer {
  let currentPlayback: Playback | null = null;
  let currentSpeed = 1;

  /** Runs `command` once the source has loaded. The library rejects commands before that. */
  async function controlPlayback(command: (playback: Playback) => Promise<unknown>): Promise<void> {
    const playback = currentPlayback;
    await Promise.allSettled([playback?.loading]);
    if (playback && playback === currentPlayback) {
      await command(playback);
    }
  }

  async function releasePlayback(playback: Playback | null): Promise<void> {
    playback?.sound.removePlayBackListener();
    playback?.sound.removePlaybackEndListener();
    await playback?.sound.stopPlayer();
  }

  return {
    async startPlayback(url, listener) {
      const previousRelease = releasePlayback(currentPlayback);
      const sound = createSound();
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_S);
      sound.addPlayBackListener(({ currentPosition }) => {
        if (playback === currentPlayback) {
          listener.onProgress(currentPosition);
        }
      });
      sound.addPlaybackEndListener(() => {
        if (playback === currentPlayback) {
          playback.isPlaying = false;
          listener.onEnded();
        }
      });
      // Both platforms detect the format of a remote source from its bytes, not from an extension.
      const loading = Promise.all([previousRelease, sound.startPlayer(url)]);
      const playback: Playback = { sound, loading, isPlaying: true };
      currentPlayback = playback;

      try {
        await loading;
      } catch (error) {
        // Android also rejects a load that was stopped, which is not a failure.
        if (playback === currentPlayback) {
          currentPlayback = null;
          await releasePlayback(playback);
          throw error;
        }
      }
      if (playback === currentPlayback) {
        await sound.setPlaybackSpeed(currentSpeed);
      } else {
        // iOS cannot cancel a download, and starts to play when it completes.
        await sound.stopPlayer();
      }
    },

    pausePlayback: () =>
      controlPlayback(playback => {
        playback.isPlaying = false;
        return playback.sound.pausePlayer();
      }),

    resumePlayback: () =>
      controlPlayback(async playback => {
        playback.isPlaying = true;
        await playback.sound.resumePlayer();
        await playback.sound.setPlaybackSpeed(currentSpeed);
      }),

    seekToPosition: positionMs => controlPlayback(({ sound }) => sound.seekToPlayer(positionMs)),

    setSpeed(speed) {
      currentSpeed = speed;
      return controlPlayback(async ({ sound, isPlaying }) => {
        // Setting the speed of a paused Android MediaPlayer resumes it.
        if (isPlaying) {
          await sound.setPlaybackSpeed(speed);
        }
      });
    },

    stopPlayback() {
      const playback = currentPlayback;
      currentPlayback = null;
      return releasePlayback(playback);
    },
  };
}
