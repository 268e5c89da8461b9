import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FormBinding } from '@/lib/form/types';

import { NumberField, type NumberFieldProps } from './NumberField';

export type FormNumberFieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<NumberFieldProps, 'value' | 'onChange' | 'onBlur' | 'error' | 'ref'>;

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormNumberFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <NumberField
      {...fieldProps}
      ref={ref}
      value={value ?? null}
      onChange={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}
