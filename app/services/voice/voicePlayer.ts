import { OperationError } from '../../../domain/errors';
import { updatePlayback, updateVoice } from '../../redux/slices/voiceSlice';
import { createSerialQueue } from '../async';
import type { SessionContext } from '../serviceContext';
import type { MediaSource } from '../media/mediaSource';

const PLAYBACK_SPEEDS = [1, 1.5, 2];

/** Plays one voice note at a time. Its state is in the voice slice. */
export interface VoicePlayer {
  togglePlayback(source: MediaSource): Promise<void>;
  seekPlayback(source: MediaSource, positionMs: number): Promise<void>;
  cycleSpeed(): Promise<void>;
  stopPlayback(): Promise<void>;
}

export function createVoicePlayer({ ports: { player }, store }: SessionContext): VoicePlayer {
  const enqueueTask = createSerialQueue();

  function getStatus({ id }: MediaSource): string | null {
    const { playback } = store.getState().voice;
    return playback?.sourceId === id ? playback.status : null;
  }

  async function playUrl(source: MediaSource, url: string, startMs: number): Promise<void> {
    // Another note was started, or playback was stopped, while the URL was resolving.
    if (getStatus(source) !== 'loading') {
      return;
    }
    await player.startPlayback(url, {
      onProgress: positionMs => store.dispatch(updatePlayback({ sourceId: source.id, positionMs })),
      onEnded: () =>
        store.dispatch(updatePlayback({ sourceId: source.id, status: 'ended', positionMs: 0 })),
    });
    store.dispatch(updatePlayback({ sourceId: source.id, status: 'playing' }));
    await player.setSpeed(store.getState().voice.speed);
    if (startMs > 0) {
      await player.seekToPosition(startMs);
    }
  }

  async function startPlayback(source: MediaSource, startMs: number): Promise<void> {
    const { recording, isAudioReserved } = store.getState().voice;
    if (isAudioReserved) {
      throw new OperationError('audio_in_use');
    }
    if (recording) {
      return;
    }
    store.dispatch(
      updateVoice({ playback: { sourceId: source.id, status: 'loading', positionMs: startMs } }),
    );
    try {
      await enqueueTask(() => player.stopPlayback());
      const url = await source.resolveUrl();
      await enqueueTask(() => playUrl(source, url, startMs));
    } catch (error) {
      store.dispatch(updatePlayback({ sourceId: source.id, status: 'ended', positionMs: 0 }));
      throw error;
    }
  }

  return {
    async togglePlayback(source) {
      const status = getStatus(source);
      if (status === 'playing') {
        store.dispatch(updatePlayback({ sourceId: source.id, status: 'paused' }));
        await enqueueTask(() => player.pausePlayback());
      } else if (status === 'paused') {
        store.dispatch(updatePlayback({ sourceId: source.id, status: 'playing' }));
        await enqueueTask(async () => {
          await player.resumePlayback();
          await player.setSpeed(store.getState().voice.speed);
        });
      } else if (status !== 'loading') {
        await startPlayback(source, 0);
      }
    },
    async seekPlayback(source, positionMs) {
      const status = getStatus(source);
      if (status === 'playing' || status === 'paused') {
        store.dispatch(updatePlayback({ sourceId: source.id, positionMs }));
        await enqueueTask(() => player.seekToPosition(positionMs));
      } else if (status !== 'loading') {
        await startPlayback(source, positionMs);
      }
    },
    async cycleSpeed() {
      const { speed: previousSpeed, playback } = store.getState().voice;
      const speed = PLAYBACK_SPEEDS[PLAYBACK_SPEEDS.indexOf(previousSpeed) + 1] ?? 1;
      store.dispatch(updateVoice({ speed }));
      if (playback?.status === 'playing') {
        await enqueueTask(() => player.setSpeed(speed));
      }
    },
    async stopPlayback() {
      if (store.getState().voice.playback) {
        store.dispatch(updateVoice({ playback: null }));
        await enqueueTask(() => player.stopPlayback());
      }
    },
  };
}
