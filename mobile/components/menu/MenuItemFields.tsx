import { toComparisonKey, type ItemValues, type MenuItem, type MenuItemInput } from '@chanjang/core';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormMoneyField, FormNumberField, FormTextField } from '@/components/ui';
import { suggestDishes } from '@/lib/menu/menuItems';

import { DishSuggestions } from './DishSuggestions';

const DISH_FIELDS = ['name', 'price', 'closingQty', 'description'] as const;

type MenuItemFieldsProps = {
  form: UseFormReturn<MenuItemInput, unknown, MenuItemInput>;
  hasSalePrice: boolean;
  /** The menu's items other than the edited one. */
  otherItems: MenuItem[];
  /** The candidates for name suggestions. */
  dishes: ItemValues[];
  /** Rendered below the closing quantity. */
  recentSales?: ReactNode;
};

export function MenuItemFields({
  form,
  hasSalePrice,
  otherItems,
  dishes,
  recentSales,
}: MenuItemFieldsProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const { control, setFocus, setValue } = form;
  const typedName = useWatch({ control, name: 'name' });
  const { isSubmitting } = useFormState({ control });
  // While a new item is being submitted, otherItems already includes it.
  const isDuplicate =
    !isSubmitting && otherItems.some((item) => toComparisonKey(item.name) === toComparisonKey(typedName));

  function applyDish(dish: ItemValues): void {
    for (const field of DISH_FIELDS) setValue(field, dish[field], { shouldDirty: true, shouldValidate: true });
  }

  const closingQtyField = (
    <FormNumberField
      control={control}
      name="closingQty"
      label={t('item.closingQty')}
      placeholder={t('common:stock.unlimited')}
    />
  );

  return (
    <>
      <View className="gap-1">
        <FormTextField
          control={control}
          name="name"
          label={t('item.name')}
          placeholder={t('item.namePlaceholder')}
          hint={isDuplicate ? t('duplicate.hint') : undefined}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('price')}
        />
        <DishSuggestions dishes={suggestDishes(dishes, typedName, otherItems)} onSelect={applyDish} />
      </View>
      <View className="flex-row gap-3">
        <FormMoneyField
          control={control}
          name="price"
          label={t(hasSalePrice ? 'item.originalPrice' : 'item.price')}
          className="flex-1"
        />
        <View className="flex-1">
          {hasSalePrice ? (
            <FormMoneyField control={control} name="salePrice" label={t('item.salePrice')} />
          ) : (
            closingQtyField
          )}
        </View>
      </View>
      {hasSalePrice && closingQtyField}
      {recentSales}
      <FormTextField
        control={control}
        name="description"
        label={t('item.description')}
        placeholder={t('item.descriptionPlaceholder')}
        isOptional
      />
    </>
  );
}
