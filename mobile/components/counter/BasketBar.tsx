import { sumLineQty } from '@chanjang/core';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button, Icon, IconButton, Text } from '@/components/ui';
import { formatSaleItems, sumOrders } from '@/lib/counter/saleSummary';
import type { BasketState } from '@/lib/counter/useBasket';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

import { BasketSheet } from './BasketSheet';

const METHODS = ['cash', 'transfer', 'card'] as const;

type BasketBarProps = { basket: BasketState };

export function BasketBar({ basket }: BasketBarProps): ReactElement {
  const { t } = useTranslation(['counter', 'common']);
  const { formatWon } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const { orders, customer, removeItem, saveSale } = basket;
  const isEmpty = orders.length === 0;
  const count = sumLineQty(orders.flatMap((order) => order.lines));
  const discount = sumOrders(orders, 'discount');
  const prepaidApplied = sumOrders(orders, 'prepaidApplied');
  const amountDue = sumOrders(orders, 'amountDue');
  const balance = customer?.prepaidBalance ?? 0;
  const deductions = joinDetails([
    discount > 0 && t('basket.bundles', { amount: formatWon(discount) }),
    prepaidApplied > 0 && t('basket.prepaid', { amount: formatWon(prepaidApplied) }),
    balance > 0 && t('basket.balance', { amount: formatWon(balance - prepaidApplied) }),
  ]);

  return (
    <>
      <View className="-mr-2 -mt-1 flex-row items-center gap-1">
        <Pressable
          role="button"
          accessibilityHint={t('basket.edit')}
          disabled={isEmpty}
          onPress={() => setIsEditing(true)}
          className="min-h-11 flex-1 active:opacity-60"
        >
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="flex-row items-center gap-0.5">
              <Text variant="bodyStrong">{t('basket.count', { count })}</Text>
              {!isEmpty && <Icon icon={ChevronUp} size={18} color="textMuted" />}
            </View>
            <Text variant="figure" aria-label={`${t('common:amount.due')} ${formatWon(amountDue)}`}>
              {formatWon(amountDue)}
            </Text>
          </View>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {isEmpty ? t('basket.empty') : formatSaleItems(orders)}
          </Text>
          {deductions ? (
            <Text variant="caption" color="primaryDark">
              {deductions}
            </Text>
          ) : null}
        </Pressable>
        <IconButton icon={Delete} label={t('basket.removeLast')} disabled={isEmpty} onPress={removeItem} />
      </View>
      {amountDue === 0 && prepaidApplied > 0 ? (
        <Button label={t('payFromBalance')} onPress={() => saveSale('other')} />
      ) : (
        <View className="flex-row gap-2">
          {METHODS.map((method) => (
            <Button
              key={method}
              label={t(`common:paymentMethod.${method}`)}
              size="compact"
              className="h-[52px] flex-1"
              disabled={isEmpty}
              onPress={() => saveSale(method)}
            />
          ))}
        </View>
      )}
      {isEditing && <BasketSheet basket={basket} onClose={() => setIsEditing(false)} />}
    </>
  );
}
