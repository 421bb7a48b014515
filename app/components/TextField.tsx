import { useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { useFieldStyles } from './fieldStyles';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  label: string;
  hint?: string;
  hintColor?: ColorName;
  /** An Error or an ErrorCode. It replaces the hint. */
  error?: unknown;
  /** Replaces TextInput, for example inside a bottom sheet. */
  Input?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  hint,
  hintColor = 'textSecondary',
  error,
  Input = TextInput,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useFieldStyles();
  const { colors, isDark } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <Input
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.control,
          styles.inputText,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          hasError && styles.invalid,
          style,
        ]}
      />
      <ErrorText error={error} />
      {!hasError && hint !== undefined && (
        <AppText variant="caption" color={hintColor}>
          {hint}
        </AppText>
      )}
    </View>
  );
}
