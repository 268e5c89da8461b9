import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormNumberField, type FormNumberFieldProps } from './FormNumberField';

export function FormMoneyField<Values extends FieldValues, Output>(
  props: FormNumberFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('ui');
  return <FormNumberField suffix={t('wonUnit')} {...props} />;
}
