import { formatNumber, getUnitPrice, type Bundle, type MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkbox, Chip, ChipRow, Field } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { listPriceGroups } from '@/lib/menu/bundleForm';

type BundleItemsFieldProps = { control: Control<Bundle, unknown, Bundle>; items: MenuItem[] };

export function BundleItemsField({ control, items }: BundleItemsFieldProps): ReactElement {
  const { t } = useTranslation('pricing');
  const { formatWon } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'menuItemIds' });
  const itemsByPrice = [...items].sort((first, second) => getUnitPrice(first) - getUnitPrice(second));
  const areSelected = (itemIds: string[]): boolean => itemIds.every((itemId) => field.value.includes(itemId));

  function toggleItems(itemIds: string[]): void {
    const otherItemIds = field.value.filter((itemId) => !itemIds.includes(itemId));
    field.onChange(areSelected(itemIds) ? otherItemIds : [...otherItemIds, ...itemIds]);
  }

  return (
    <Field label={t('bundle.items')} error={fieldState.error && t('bundle.itemsRequired')}>
      <ChipRow isScrollable>
        {listPriceGroups(items).map(({ price, itemIds }) => (
          <Chip
            key={price}
            role="checkbox"
            label={t('bundle.allAtPrice', { price: formatWon(price) })}
            count={itemIds.length}
            isSelected={areSelected(itemIds)}
            onPress={() => toggleItems(itemIds)}
          />
        ))}
      </ChipRow>
      <View className="flex-row flex-wrap">
        {itemsByPrice.map((item) => (
          <View key={item.id} className="w-1/2 pr-2">
            <Checkbox
              label={`${item.name} ${formatNumber(getUnitPrice(item))}`}
              value={areSelected([item.id])}
              onChange={() => toggleItems([item.id])}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
