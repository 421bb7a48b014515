import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primaryFill', content: 'onFill' },
  secondary: { fill: 'primaryTint', content: 'primaryText' },
  neutral: { fill: 'partnerBubble', content: 'text' },
  danger: { fill: 'dangerFill', content: 'onFill' },
  dangerTint: { fill: 'dangerTint', content: 'dangerText' },
  guide: { fill: 'guideFill', content: 'onFill' },
  text: { fill: null, content: 'primaryText' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers, where several buttons share one. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'pill' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useAppearance();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <Spinner color={content} />
      ) : (
        icon && <Icon name={icon} size={size === 'compact' ? 18 : 22} color={content} />
      )}
      <AppText
        variant={size === 'pill' ? 'heading' : 'label'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
  },
  regular: { minHeight: 54, borderRadius: 18, paddingHorizontal: 20 },
  pill: { minHeight: 56, borderRadius: 30, paddingHorizontal: 28 },
  compact: { borderRadius: 22, paddingHorizontal: 16 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
