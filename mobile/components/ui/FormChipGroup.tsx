import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FormBinding } from '@/lib/form/types';

import { ChipGroup } from './ChipGroup';
import { Field, type FieldProps } from './Field';
import type { Option } from './types';

type FormChipGroupProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<FieldProps, 'error'> & { options: readonly Option<string>[] };

export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: FormChipGroupProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChipGroup label={fieldProps.label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
