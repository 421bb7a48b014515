import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WAVEFORM_BAR_COUNT } from '../../../../domain/limits';
import { AppText } from '../../../components/AppText';
import { Waveform } from '../../../components/chat/Waveform';
import { IconButton } from '../../../components/IconButton';
import { useFormatters } from '../../../context/AppearanceContext';
import { useStoreSelector } from '../../../redux/hooks';
import type { RecordingControls } from './useRecordingControls';

const SILENT_LEVELS = new Array<number>(WAVEFORM_BAR_COUNT).fill(0);

export function RecordingStatus({ controls }: { controls: RecordingControls }): ReactNode {
  const { t } = useTranslation();
  const { formatTimer } = useFormatters();
  const recording = useStoreSelector(state => state.voice.recording);
  const recentLevels = [...SILENT_LEVELS, ...(recording?.levels ?? [])].slice(-WAVEFORM_BAR_COUNT);
  return (
    <View style={styles.status}>
      {!controls.isHeld && (
        <IconButton
          icon="trash-outline"
          color="dangerText"
          label={t('common.discard')}
          onPress={() => controls.stopRecording('discard')}
        />
      )}
      <AppText role="timer" color="dangerText" isBold style={styles.timer}>
        {formatTimer(recording?.elapsedMs ?? 0)}
      </AppText>
      <View style={styles.levels}>
        <Waveform levels={recentLevels} color="dangerText" />
        {controls.isHeld && (
          <AppText variant="small" color="textSecondary" align="center" numberOfLines={1}>
            {t('voice.slideToCancel')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 6,
  },
  timer: { fontVariant: ['tabular-nums'] },
  levels: { flex: 1 },
});
