import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';

const DOT_DELAYS_MS = [0, 160, 320];
const FADE_MS = 480;

function Dot({ delayMs }: { delayMs: number }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () =>
      opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: FADE_MS }), -1, true))),
    [opacity, delayMs],
  );
  return <Animated.View style={[styles.dot, fadeStyle]} />;
}

export function TypingDots({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.bubble}>
      {DOT_DELAYS_MS.map(delayMs => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: 5,
    padding: 14,
    marginTop: 3,
    borderRadius: 18,
    borderBottomStartRadius: 4,
    backgroundColor: colors.partnerBubble,
  },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.textSecondary },
}));
