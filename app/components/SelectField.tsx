import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { useFieldStyles } from './fieldStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string | null;
  placeholder: string;
  icon?: IconName;
  error?: unknown;
  onPress(): void;
}

/** A form field whose value comes from a picker or a menu. */
export function SelectField({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  error,
  onPress,
}: SelectFieldProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[styles.control, styles.select, Boolean(error) && styles.invalid]}
      >
        <AppText color={value === null ? 'textSecondary' : 'text'} style={styles.selectValue}>
          {value ?? placeholder}
        </AppText>
        <Icon name={icon} size={20} color="textSecondary" />
      </Touchable>
      <ErrorText error={error} />
    </View>
  );
}
