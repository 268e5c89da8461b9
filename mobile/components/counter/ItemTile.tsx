import { getUnitPrice, isSoldOut, type MenuItem } from '@chanjang/core';
import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ItemStockLabel } from '@/components/orderForm/ItemStockLabel';
import { Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';

type ItemTileProps = { item: MenuItem; qty: number; onAdd: (menuItemId: string) => void };

/** A sold-out item stays enabled, because the customer may be holding it. */
export const ItemTile = memo(function ItemTile({ item, qty, onAdd }: ItemTileProps): ReactElement {
  const { t } = useTranslation('counter');
  const { formatWon } = useFormatters();
  const idleClassName = isSoldOut(item) ? 'border-dashed border-border-strong' : 'border-border bg-card';

  return (
    <Pressable
      role="button"
      onPress={() => onAdd(item.id)}
      className={clsx(
        'grow rounded-xl border px-2 pb-1.5 pt-2 active:opacity-60',
        qty > 0 ? 'border-primary-dark bg-primary-tint' : idleClassName,
      )}
    >
      <Text variant="bodyStrong" className="grow">
        {item.name}
      </Text>
      <Text variant="label" color={item.salePrice === null ? 'textMuted' : 'primaryDark'}>
        {formatWon(getUnitPrice(item))}
      </Text>
      <View className="min-h-7 flex-row items-center justify-between">
        <View className="shrink">
          <ItemStockLabel item={item} addedQty={qty} />
        </View>
        {qty > 0 && (
          <View className="h-7 min-w-7 items-center justify-center rounded-full bg-primary-dark px-1">
            <Text aria-label={t('qtyInBasket', { qty })} variant="bodyStrong" color="white" allowFontScaling={false}>
              {qty}
            </Text>
          </View>
        )}
      </View>
    </Pressable>
  );
});
