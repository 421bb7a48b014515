import type { AudioPlayer } from '../../../app/ports/audio';
import { SECOND_MS } from '../../../domain/time';
import { fetchOrThrow } from '../../standIns/http';

export function createAudioPlayer(): AudioPlayer {
  const audio = document.body.appendChild(new Audio());
  audio.id = 'audio-player';
  let download: AbortController | undefined;

  function releaseSource(): void {
    download?.abort();
    audio.ontimeupdate = null;
    audio.onended = null;
    audio.pause();
  }

  return {
    async startPlayback(url, listener) {
      releaseSource();
      download = new AbortController();
      // The element's own requests would bypass the offline switch.
      const blob = await (await fetchOrThrow(url, { signal: download.signal })).blob();
      URL.revokeObjectURL(audio.src);
      audio.src = URL.createObjectURL(blob);
      audio.ontimeupdate = () => listener.onProgress(audio.currentTime * SECOND_MS);
      audio.onended = () => listener.onEnded();
      await audio.play();
    },
    pausePlayback: async () => audio.pause(),
    resumePlayback: () => audio.play(),
    async seekToPosition(positionMs) {
      audio.currentTime = positionMs / SECOND_MS;
    },
    async setSpeed(speed) {
      audio.playbackRate = speed;
    },
    stopPlayback: async () => releaseSource(),
  };
}
