import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import type { Tone } from '../theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  text: string;
  tone?: Tone;
  /** A banner spans the screen and has square corners. */
  isBanner?: boolean;
}

/** A tinted line of information. `children` is an optional trailing action. */
export function Notice({
  icon,
  text,
  tone = 'primary',
  isBanner = false,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useAppearance();
  return (
    <View
      style={[
        styles.notice,
        !isBanner && styles.rounded,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} size={18} color={`${tone}Text`} />
      <AppText variant="caption" color={`${tone}Text`} style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  rounded: { borderRadius: 14, paddingVertical: 12 },
  text: { flex: 1 },
});
