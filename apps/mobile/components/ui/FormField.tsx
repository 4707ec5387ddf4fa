import { COUNTRY } from '@frp/core';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Payload> extends TextFieldProps {
  control: Control<Values, unknown, Payload>;
  name: Path<Values>;
}

export function FormField<Values extends FieldValues, Payload>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Payload>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/** Spread on a field that takes a mobile number. It has no length cap, since people type the 0. */
export const MOBILE_INPUT = {
  prefix: `+${COUNTRY.dialCode}`,
  inputMode: 'tel',
} as const satisfies Partial<TextFieldProps>;
