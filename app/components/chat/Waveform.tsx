import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import type { ColorName } from '../../theme/colors';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 28;

interface WaveformProps {
  /** 0 to 1 for each bar. */
  levels: number[];
  /** The fraction of the bars drawn in `color`. */
  progress?: number;
  color: ColorName;
  trackColor?: ColorName;
}

export function Waveform({
  levels,
  progress = 1,
  color,
  trackColor = 'track',
}: WaveformProps): ReactNode {
  const { colors } = useAppearance();
  return (
    <View style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT),
              backgroundColor: colors[index < progress * levels.length ? color : trackColor],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
    pointerEvents: 'none',
  },
  bar: { flex: 1, maxWidth: 3, borderRadius: 2 },
});
