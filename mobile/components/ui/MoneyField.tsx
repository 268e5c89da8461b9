import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField, type NumberFieldProps } from './NumberField';

export function MoneyField(props: NumberFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  return <NumberField suffix={t('wonUnit')} {...props} />;
}
