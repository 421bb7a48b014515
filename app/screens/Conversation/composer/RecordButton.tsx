import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { useAppearance } from '../../../context/AppearanceContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { RecordingControls } from './useRecordingControls';

const CANCEL_DISTANCE = 90;
const HELD_SCALE = 1.25;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Hold to record and slide to cancel, or tap to start and tap again to send. */
export function RecordButton({ controls }: { controls: RecordingControls }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const cancelSign = useAppearance().direction === 'rtl' ? 1 : -1;
  const { isRecording, isHeld } = controls;
  const isCancelled = useRef(false);
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { scale: withTiming(isHeld ? HELD_SCALE : 1) }],
  }));

  const holdGesture = usePanGesture({
    runOnJS: true,
    // Activating at touch-down makes `canceled` true only when the system takes the touch.
    activateAfterLongPress: 1,
    onBegin() {
      isCancelled.current = false;
      controls.beginPress();
    },
    onUpdate({ translationX }) {
      const distance = Math.max(0, translationX * cancelSign);
      if (distance >= CANCEL_DISTANCE && !isCancelled.current) {
        isCancelled.current = true;
        controls.endPress('discard');
      }
      offsetX.set(isCancelled.current ? 0 : distance * cancelSign);
    },
    onDeactivate({ canceled }) {
      if (canceled && !isCancelled.current) {
        isCancelled.current = true;
        controls.endPress('keep');
      }
    },
    onFinalize() {
      offsetX.set(withTiming(0));
      if (!isCancelled.current) {
        controls.endPress('send');
      }
    },
  });

  return (
    <GestureDetector gesture={holdGesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={isRecording ? t('voice.send') : t('voice.record')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={controls.toggleRecording}
        style={[styles.button, isRecording && isHeld && styles.recording, dragStyle]}
      >
        <Icon name={isRecording && !isHeld ? 'send' : 'mic'} size={24} color="onFill" />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryFill,
  },
  recording: { backgroundColor: colors.dangerFill },
}));
