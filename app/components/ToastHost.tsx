import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { SECOND_MS } from '../../domain/time';
import type { Tone } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

const VISIBLE_MS = 4 * SECOND_MS;
const ACTIONABLE_VISIBLE_MS = 12 * SECOND_MS;

interface ToastContent {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?(): void;
}

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.title);
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: content.onPress ? ACTIONABLE_VISIBLE_MS : VISIBLE_MS,
  });
}

function ToastCard({
  title,
  message,
  icon = 'checkmark',
  tone = 'success',
  onPress,
}: ToastContent): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      style={styles.card}
      onPress={() => {
        Toast.hide();
        onPress?.();
      }}
    >
      <IconCircle icon={icon} tone={tone} size={38} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {message !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" color="textSecondary" />}
    </Touchable>
  );
}

// A hidden toast stays mounted off screen, where a screen reader would still reach it.
const TOAST_CONFIG: ToastConfig = {
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The offset clears the header, so a toast never covers Back.
  return <Toast type="card" config={TOAST_CONFIG} topOffset={insets.top + 64} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    width: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: 18,
    backgroundColor: colors.card,
    boxShadow: `0 6px 24px -6px ${colors.backdrop}`,
  },
  text: { flex: 1 },
}));
