import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useSession } from '../context/ServicesContext';
import { useStoreSelector } from '../redux/hooks';
import type { PlaybackState } from '../redux/slices/voiceSlice';
import type { MediaSource } from '../services/media/mediaSource';
import { useErrorMessage } from './useErrorMessage';

interface VoicePlayback {
  status: PlaybackState['status'] | undefined;
  positionMs: number;
  speed: number;
  togglePlayback(): void;
  seekPlayback(positionMs: number): void;
  cycleSpeed(): void;
}

export function useVoicePlayback(source: MediaSource): VoicePlayback {
  const { t } = useTranslation();
  const { voicePlayer } = useSession();
  const getErrorMessage = useErrorMessage();
  const playback = useStoreSelector(({ voice }) =>
    voice.playback?.sourceId === source.id ? voice.playback : null,
  );
  const speed = useStoreSelector(({ voice }) => voice.speed);

  function showError(error: unknown): void {
    showToast({
      title: t('voice.playFailed'),
      message: getErrorMessage(error),
      icon: 'alert',
      tone: 'warning',
    });
  }

  return {
    status: playback?.status,
    positionMs: playback?.positionMs ?? 0,
    speed,
    togglePlayback: () => voicePlayer.togglePlayback(source).catch(showError),
    seekPlayback: positionMs => voicePlayer.seekPlayback(source, positionMs).catch(showError),
    cycleSpeed: () => voicePlayer.cycleSpeed().catch(showError),
  };
}
