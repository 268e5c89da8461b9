import { LIMITS } from '@chanjang/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionLink,
  FormMoneyField,
  FormNumberField,
  FormTextField,
  IconButton,
  Notice,
  TitledCard,
} from '@/components/ui';
import type { DishFormControl } from '@/lib/dish/dishForm';

import { DishCheckbox } from './DishCheckbox';

type DishPricesCardProps = { control: DishFormControl };

export function DishPricesCard({ control }: DishPricesCardProps): ReactElement {
  const { t } = useTranslation(['dishes', 'menu', 'common']);
  const { fields: sizes, append, remove } = useFieldArray({ control, name: 'sizes' });
  const isSoldWithoutSize = useWatch({ control, name: 'isSoldWithoutSize' });
  const { errors } = useFormState({ control, name: 'sizes' });
  const sizesError = errors.sizes?.root?.message ?? errors.sizes?.message;

  function renderPriceFields(prefix: '' | `sizes.${number}.`): ReactElement {
    return (
      <View className="flex-row gap-3">
        <FormMoneyField control={control} name={`${prefix}price`} label={t('menu:item.price')} className="flex-1" />
        <FormNumberField
          control={control}
          name={`${prefix}closingQty`}
          label={t('menu:item.closingQty')}
          placeholder={t('common:stock.unlimited')}
          className="flex-1"
        />
      </View>
    );
  }

  return (
    <TitledCard title={t('prices.title')} hint={t('prices.hint')}>
      {(sizes.length === 0 || isSoldWithoutSize) && renderPriceFields('')}
      {sizes.map((size, index) => (
        <View key={size.id} className="gap-3 border-t border-border pt-3">
          <View className="flex-row items-end gap-1">
            <FormTextField
              control={control}
              name={`sizes.${index}.label`}
              label={t('prices.size', { number: index + 1 })}
              placeholder={t('prices.sizePlaceholder')}
              autoCorrect={false}
              className="flex-1"
            />
            <IconButton icon={X} label={t('prices.removeSize', { number: index + 1 })} onPress={() => remove(index)} />
          </View>
          {renderPriceFields(`sizes.${index}.`)}
        </View>
      ))}
      {sizesError !== undefined && <Notice tone="danger" message={sizesError} />}
      {sizes.length < LIMITS.sizesPerDish && (
        <ActionLink
          className="self-start"
          action={{
            label: t('prices.addSize'),
            icon: Plus,
            onPress: () => append({ label: '', price: null, closingQty: null }),
          }}
        />
      )}
      {sizes.length > 0 && <DishCheckbox control={control} name="isSoldWithoutSize" />}
    </TitledCard>
  );
}
