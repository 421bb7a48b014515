import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSession } from '../context/ServicesContext';

/** Stops playback, and keeps a running recording as a draft, when the screen loses focus. */
export function useStopAudioOnBlur(): void {
  const { stopAudio } = useSession();
  useFocusEffect(useCallback(() => stopAudio, [stopAudio]));
}
