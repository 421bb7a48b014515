import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import type { Tone } from '../theme/colors';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  size: number;
  tone?: Tone;
}

export function IconCircle({ icon, size, tone = 'primary' }: IconCircleProps): ReactNode {
  const { colors } = useAppearance();
  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors[`${tone}Tint`],
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={`${tone}Text`} />
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
