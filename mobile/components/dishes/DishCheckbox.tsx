import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui';
import type { DishFormControl } from '@/lib/dish/dishForm';

type DishCheckboxProps = { control: DishFormControl; name: 'isSoldWithoutSize' | 'isTaxExempt' };

export function DishCheckbox({ control, name }: DishCheckboxProps): ReactElement {
  const { t } = useTranslation('dishes');
  const { field } = useController({ control, name });
  return <Checkbox label={t(`field.${name}`)} value={field.value ?? false} onChange={field.onChange} />;
}
