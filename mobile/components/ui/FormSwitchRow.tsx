import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FormBinding } from '@/lib/form/types';

import { SwitchRow, type SwitchRowProps } from './SwitchRow';

type FormSwitchRowProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<SwitchRowProps, 'value' | 'onChange'>;

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormSwitchRowProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });

  return <SwitchRow {...rowProps} value={field.value ?? false} onChange={field.onChange} />;
}
