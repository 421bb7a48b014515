import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  role?: 'checkbox' | 'radio';
  /** Without it, the chip is a static tag. */
  onPress?(): void;
}

export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'checkbox',
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'primaryText';
  const style = [styles.chip, isSelected && styles.selected];
  const content = (
    <>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

export function ChipGroup({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.group, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 20,
    backgroundColor: colors.primaryTint,
  },
  selected: { backgroundColor: colors.primaryFill },
  label: { flexShrink: 1, fontWeight: '600' },
}));
