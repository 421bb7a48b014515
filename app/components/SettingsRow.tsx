import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RowLabelProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
}

function RowLabel({ icon, label, description, isDestructive = false }: RowLabelProps): ReactNode {
  const { colors } = useAppearance();
  const tone = isDestructive ? 'danger' : 'primary';
  return (
    <>
      <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Icon name={icon} size={19} color={`${tone}Text`} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" color={isDestructive ? 'dangerText' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

export function SettingsRow({
  onPress,
  ...labelProps
}: RowLabelProps & { onPress(): void }): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <RowLabel {...labelProps} />
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

export function SettingsSwitch({
  value,
  onChange,
  ...labelProps
}: RowLabelProps & { value: boolean; onChange(value: boolean): void }): ReactNode {
  const { colors } = useAppearance();
  return (
    <View style={styles.row}>
      <RowLabel {...labelProps} />
      <Switch
        aria-label={labelProps.label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.track, true: colors.primaryFill }}
        thumbColor={colors.onFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  tile: { width: 34, height: 34, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
});
