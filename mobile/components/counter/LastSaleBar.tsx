import { formatOrderNumber, omitVoided, type Order } from '@chanjang/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { CorrectionSheet } from '@/components/payments/CorrectionSheet';
import { Button, Icon, IconButton, Text, useIsNarrowScreen } from '@/components/ui';
import { sumOrders } from '@/lib/counter/saleSummary';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { usePrintActions } from '@/lib/printer/hooks';
import { useReplica } from '@/lib/sync/replicaHooks';
import { joinDetails } from '@/lib/text/joinDetails';
import { useCounterStore } from '@/store/counterStore';

import { LastSaleSheet } from './LastSaleSheet';

type LastSaleBarProps = { date: string };

/** Renders nothing until this phone has made a sale on `date`. */
export function LastSaleBar({ date }: LastSaleBarProps): ReactElement | null {
  const { t } = useTranslation(['counter', 'common']);
  const { formatWon } = useFormatters();
  const { printOrders } = usePrintActions();
  const isNarrow = useIsNarrowScreen();
  const guardDoubleTap = useDoubleTapGuard();
  const { lastSaleOrderIds } = useCounterStore();
  const orders = useReplica(useShallow((replica) => lastSaleOrderIds.flatMap((id) => replica.orders.find(id) ?? [])));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [refundedOrder, setRefundedOrder] = useState<Order | null>(null);
  const [firstOrder] = orders;
  if (firstOrder?.businessDate !== date) return null;

  const total = sumOrders(orders, 'total');
  const payment = orders.flatMap((order) => omitVoided(order.payments)).find(({ amount }) => amount > 0);
  const summary = joinDetails([
    formatWon(total),
    sumOrders(orders, 'prepaidApplied') > 0 && t('common:amount.prepaid'),
    payment && t(`common:paymentMethod.${payment.method}`),
    orders.some((order) => order.correctionAmount > 0) && t('lastSale.refunded'),
  ]);

  function refundOrder(order: Order): void {
    setIsSheetOpen(false);
    setRefundedOrder(order);
  }

  return (
    <View className="flex-row items-center border-t border-border bg-success-tint pr-1">
      <Pressable
        role="button"
        aria-live="polite"
        accessibilityHint={t('lastSale.changeMethod')}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-12 flex-1 flex-row items-center gap-2 py-1 pl-4 active:opacity-60"
      >
        {!isNarrow && <Icon icon={CircleCheck} size={18} color="success" />}
        <View className="flex-1">
          <Text variant="label">{summary}</Text>
          <Text variant="caption" color="textMuted">
            {t('lastSale.hint', { numbers: orders.map(formatOrderNumber).join(', ') })}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={Printer}
        label={t('common:action.print')}
        onPress={() => guardDoubleTap(() => void printOrders(orders))}
      />
      <Button
        label={t('lastSale.refund')}
        variant="text"
        size="small"
        disabled={total === 0}
        onPress={() => (orders.length > 1 ? setIsSheetOpen(true) : refundOrder(firstOrder))}
      />
      {isSheetOpen && (
        <LastSaleSheet orders={orders} summary={summary} onRefund={refundOrder} onClose={() => setIsSheetOpen(false)} />
      )}
      {refundedOrder && <CorrectionSheet initialOrder={refundedOrder} onClose={() => setRefundedOrder(null)} />}
    </View>
  );
}
