import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import type { ColorName } from '../theme/colors';

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  align?: 'start' | 'center';
  isBold?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  isBold = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useAppearance();
  return (
    <Text
      {...textProps}
      style={[
        variants[variant],
        styles[align],
        isBold && styles.bold,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontSize: 28, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 33, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
  small: { fontSize: 12, lineHeight: 17 },
  tiny: { fontSize: 11, lineHeight: 15 },
});

const styles = StyleSheet.create({
  start: { textAlign: 'start' },
  center: { textAlign: 'center' },
  bold: { fontWeight: '700' },
});
