import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A TextField bound to react-hook-form. A validation error takes precedence over `error`. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  error,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message ?? error}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
