import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primaryText',
  fill,
  size = 44,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useAppearance();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        fill && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? <Spinner color={color} /> : <Icon name={icon} size={size / 2} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});
