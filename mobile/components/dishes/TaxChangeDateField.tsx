import type { Dish } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField } from '@/components/ui';
import type { DishFormControl } from '@/lib/dish/dishForm';

type TaxChangeDateFieldProps = { control: DishFormControl; initialDish: Dish };

/** Renders nothing until the form changes isTaxExempt. */
export function TaxChangeDateField({ control, initialDish }: TaxChangeDateFieldProps): ReactElement | null {
  const { t } = useTranslation('settlement');
  const isTaxExempt = useWatch({ control, name: 'isTaxExempt' });
  if (isTaxExempt === initialDish.isTaxExempt) return null;

  return (
    <FormDateField control={control} name="taxChangeFrom" label={t('tax.changeFrom')} hint={t('tax.changeFromHint')} />
  );
}
