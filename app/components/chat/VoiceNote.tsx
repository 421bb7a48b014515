import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { SECOND_MS } from '../../../domain/time';
import { decodeWaveform } from '../../../domain/waveform';
import { useAppearance } from '../../context/AppearanceContext';
import { useVoicePlayback } from '../../hooks/useVoicePlayback';
import type { MediaSource } from '../../services/media/mediaSource';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { BUBBLE_COLORS, type BubbleAuthor } from './Bubble';
import { Waveform } from './Waveform';

const SEEK_STEP_MS = 5 * SECOND_MS;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface VoiceNoteProps {
  source: MediaSource;
  durationS: number;
  waveform: string;
  author: BubbleAuthor;
}

export function VoiceNote({ source, durationS, waveform, author }: VoiceNoteProps): ReactNode {
  const { t } = useTranslation();
  const { direction, formatters } = useAppearance();
  const { status, positionMs, speed, togglePlayback, seekPlayback, cycleSpeed } =
    useVoicePlayback(source);
  const [trackWidth, setTrackWidth] = useState(1);
  const colors = BUBBLE_COLORS[author];
  const durationMs = durationS * SECOND_MS;
  const isPlaying = status === 'playing';
  const hasStarted = isPlaying || status === 'paused';

  const seekWithinNote = (targetMs: number): void =>
    seekPlayback(Math.min(Math.max(targetMs, 0), durationMs));
  const seekGesture = useTapGesture({
    runOnJS: true,
    onActivate: ({ x }) =>
      seekWithinNote(((direction === 'rtl' ? trackWidth - x : x) / trackWidth) * durationMs),
  });

  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        color={colors.accent}
        fill={colors.inset}
        label={isPlaying ? t('voice.pause') : t('voice.play')}
        isLoading={status === 'loading'}
        onPress={togglePlayback}
      />
      <GestureDetector gesture={seekGesture}>
        <View
          accessible
          role="slider"
          aria-label={t('voice.position')}
          aria-valuemin={0}
          aria-valuemax={durationS}
          aria-valuenow={Math.min(Math.round(positionMs / SECOND_MS), durationS)}
          accessibilityActions={SEEK_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            seekWithinNote(
              positionMs + (nativeEvent.actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS),
            )
          }
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={styles.track}
        >
          <Waveform
            levels={decodeWaveform(waveform)}
            progress={positionMs / durationMs}
            color={colors.accent}
            trackColor={colors.track}
          />
          <AppText variant="tiny" color={colors.detail}>
            {formatters.formatTimer(hasStarted ? positionMs : durationMs)}
          </AppText>
        </View>
      </GestureDetector>
      {hasStarted && (
        <Touchable
          aria-label={t('voice.speed', { speed })}
          onPress={cycleSpeed}
          style={styles.speed}
        >
          <AppText
            variant="small"
            color={colors.accent}
            isBold
          >{`${formatters.formatNumber(speed)}×`}</AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: 230, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1, minHeight: 44, marginStart: 8 },
  speed: { alignItems: 'center', justifyContent: 'center' },
});
