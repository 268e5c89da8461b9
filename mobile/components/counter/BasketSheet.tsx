import { LIMITS } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow, Button, Sheet, Stepper, Text } from '@/components/ui';
import { sumOrders } from '@/lib/counter/saleSummary';
import type { BasketState } from '@/lib/counter/useBasket';
import { useFormatters } from '@/lib/i18n/useFormatters';

type BasketSheetProps = { basket: BasketState; onClose: () => void };

export function BasketSheet({ basket, onClose }: BasketSheetProps): ReactElement {
  const { t } = useTranslation(['counter', 'common']);
  const { formatWon } = useFormatters();
  const { orders, qtyByItemId, addItem, removeItem, clearBasket } = basket;
  // A line stays at quantity 0, so the next line does not move under the finger.
  const [lines] = useState(orders.flatMap((order) => order.lines));

  return (
    <Sheet title={t('basket.title')} onClose={onClose}>
      <View className="gap-2">
        {lines.map(({ menuItemId, nameSnapshot, unitPrice }) => {
          const qty = qtyByItemId[menuItemId] ?? 0;
          return (
            <View key={menuItemId} className="flex-row items-center gap-2">
              <View className="flex-1">
                <Text variant="bodyStrong">{nameSnapshot}</Text>
                <Text variant="caption" color="textMuted">
                  {formatWon(unitPrice)}
                </Text>
              </View>
              <Stepper
                label={nameSnapshot}
                value={qty}
                max={LIMITS.lineQty}
                onChange={(newQty) => (newQty > qty ? addItem(menuItemId) : removeItem(menuItemId))}
              />
            </View>
          );
        })}
      </View>
      <AmountRow variant="total" label={t('common:amount.total')} value={sumOrders(orders, 'total')} />
      <View className="flex-row gap-2">
        <Button
          label={t('basket.clear')}
          variant="secondary"
          className="flex-1"
          onPress={() => {
            clearBasket();
            onClose();
          }}
        />
        <Button label={t('common:action.done')} className="flex-1" onPress={onClose} />
      </View>
    </Sheet>
  );
}
