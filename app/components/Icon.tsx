import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import type { ColorName } from '../theme/colors';

export type IconName = IoniconsIconName;

const DIRECTIONAL_ICON_NAME =
  /^(arrow-(back|forward|undo)|chevron-(back|forward)|send|log-out|exit)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: screen readers skip it. Directional icons are mirrored in a right-to-left layout. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors, direction } = useAppearance();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICON_NAME.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
