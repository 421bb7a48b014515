import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../context/AppearanceContext';
import type { ColorName } from '../../theme/colors';

const VARIANT_FILLS = {
  neutral: 'callControl',
  answer: 'successFill',
  hangUp: 'dangerFill',
} satisfies Record<string, ColorName>;

interface CallControlProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: keyof typeof VARIANT_FILLS;
  /** Makes the control a switch. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function CallControl({
  label,
  onPress,
  icon = 'call',
  variant = 'neutral',
  isChecked,
  isDisabled = false,
}: CallControlProps): ReactNode {
  const { colors } = useAppearance();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.control, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.circle,
          variant === 'hangUp' && styles.rotated,
          { backgroundColor: colors[isChecked ? 'onFill' : VARIANT_FILLS[variant]] },
        ]}
      >
        <Icon name={icon} size={30} color={isChecked ? 'callGradientEnd' : 'onFill'} />
      </View>
      <AppText variant="caption" color="onFill" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function CallControlRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly', gap: 8 },
  control: { flex: 1, maxWidth: 112, alignItems: 'center', gap: 8 },
  circle: {
    width: 68,
    height: 68,
    borderRadius: 34,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rotated: { transform: [{ rotate: '135deg' }] },
  disabled: { opacity: 0.45 },
});
