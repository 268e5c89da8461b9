import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FormBinding } from '@/lib/form/types';

import { TimeField, type TimeFieldProps } from './TimeField';

type FormTimeFieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<TimeFieldProps, 'value' | 'onChange' | 'onClear' | 'error'>;

/** With `isOptional`, the field can be cleared to null. */
export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTimeFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <TimeField
      {...fieldProps}
      value={field.value ?? null}
      onChange={field.onChange}
      onClear={fieldProps.isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}
