import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../context/AppearanceContext';
import { createThemedStyles } from '../../theme/createThemedStyles';

const RING_SIZE = 220;
const ROTATION_MS = 1800;

export function SearchRing({ elapsedMs }: { elapsedMs: number }): ReactNode {
  const styles = useStyles();
  const { formatTimer } = useFormatters();
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(
    () =>
      degrees.set(
        withRepeat(withTiming(360, { duration: ROTATION_MS, easing: Easing.linear }), -1),
      ),
    [degrees],
  );

  return (
    <View style={styles.container}>
      <View style={[StyleSheet.absoluteFill, styles.ring]} />
      <Animated.View
        testID="search-ring"
        style={[StyleSheet.absoluteFill, styles.ring, styles.arc, rotationStyle]}
      />
      <Icon name="bulb" size={40} color="lamp" />
      <AppText role="timer" isBold maxFontSizeMultiplier={1.3} style={styles.timer}>
        {formatTimer(elapsedMs)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  ring: { borderRadius: RING_SIZE / 2, borderWidth: 8, borderColor: colors.primaryTint },
  arc: { borderTopColor: colors.primaryText },
  timer: { fontSize: 42, lineHeight: 54, fontVariant: ['tabular-nums'] },
}));
