import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FormBinding } from '@/lib/form/types';

import { Select, type SelectProps } from './Select';

type FormSelectProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<SelectProps<string | null>, 'value' | 'onChange' | 'error'>;

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: FormSelectProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <Select {...selectProps} value={field.value ?? null} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
