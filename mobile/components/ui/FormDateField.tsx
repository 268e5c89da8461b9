import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FormBinding } from '@/lib/form/types';

import { DateField, type DateFieldProps } from './DateField';

type FormDateFieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<DateFieldProps, 'value' | 'onChange' | 'onClear' | 'error'>;

/** With `isOptional`, the field can be cleared to null. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormDateFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <DateField
      {...fieldProps}
      value={field.value ?? null}
      onChange={field.onChange}
      onClear={fieldProps.isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}
