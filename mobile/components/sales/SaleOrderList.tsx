import type { Order } from '@chanjang/core';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrderRow } from '@/components/orders/OrderRow';
import { UndoBar } from '@/components/orders/UndoBar';
import { Divider, EmptyState, LoadingState, Text, usePullToRefresh, VirtualList } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useUndoableStatusChange } from '@/lib/order/hooks';

import { PartialDataNotice } from './PartialDataNotice';
import { SaleStatsCard } from './SaleStatsCard';

type SaleOrderListProps = {
  /** Earliest first. */
  orders: Order[];
  isLoading: boolean;
  isPartial: boolean;
  onRefresh: () => Promise<unknown>;
};

/** Orders are grouped by date, because their numbers restart on each. */
export function SaleOrderList({ orders, isLoading, isPartial, onRefresh }: SaleOrderListProps): ReactElement {
  const { t } = useTranslation('sales');
  const { formatBusinessDate } = useFormatters();
  const changeOrderStatus = useUndoableStatusChange();
  const refreshProps = usePullToRefresh(onRefresh);
  const latestOrders = [...orders].reverse();

  return (
    <>
      <VirtualList
        {...refreshProps}
        data={latestOrders}
        keyExtractor={(order) => order.id}
        // By default a new first order is inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View className="px-4 pt-4">
            {isPartial && <PartialDataNotice onRetry={onRefresh} />}
            {orders.length > 0 && <SaleStatsCard orders={orders} />}
          </View>
        }
        ListEmptyComponent={
          isLoading ? (
            <LoadingState />
          ) : (
            <EmptyState icon={ReceiptText} title={t('detail.noOrdersTitle')} message={t('detail.noOrdersMessage')} />
          )
        }
        renderItem={({ item: order, index }) => (
          <>
            {order.businessDate !== latestOrders[index - 1]?.businessDate && (
              <Text role="heading" variant="label" color="textMuted" className="px-4 py-2">
                {formatBusinessDate(order.businessDate)}
              </Text>
            )}
            <OrderRow order={order} onChangeStatus={changeOrderStatus} />
          </>
        )}
      />
      <UndoBar />
    </>
  );
}
