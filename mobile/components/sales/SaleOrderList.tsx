import type { Order } from '@chanjang/core';
import { FlashList } from '@shopify/flash-list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderCard } from '@/components/orders/OrderCard';
import { EmptyState, ListGap, LoadingState, usePullToRefresh } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useChangeOrderStatus, usePendingOrderIds } from '@/lib/order/hooks';

import { PartialDataNotice } from './PartialDataNotice';
import { SaleStatsCard } from './SaleStatsCard';

type SaleOrderListProps = {
  /** Earliest first. */
  orders: Order[];
  isLoading: boolean;
  isPartial: boolean;
  onRefresh: () => Promise<unknown>;
};

export function SaleOrderList({ orders, isLoading, isPartial, onRefresh }: SaleOrderListProps): ReactElement {
  const { t } = useTranslation('sales');
  const pendingOrderIds = usePendingOrderIds();
  const changeOrderStatus = useChangeOrderStatus();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <FlashList
      {...refreshProps}
      data={[...orders].reverse()}
      keyExtractor={(order) => order.id}
      contentContainerStyle={listContentStyle}
      // By default a new first order is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ListGap}
      ListHeaderComponent={
        <>
          {isPartial && <PartialDataNotice onRetry={onRefresh} />}
          {orders.length > 0 && <SaleStatsCard orders={orders} />}
        </>
      }
      ListEmptyComponent={
        isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState icon={ReceiptText} title={t('detail.noOrdersTitle')} message={t('detail.noOrdersMessage')} />
        )
      }
      renderItem={({ item: order }) => (
        <OrderCard order={order} isPending={pendingOrderIds.has(order.id)} onChangeStatus={changeOrderStatus} />
      )}
    />
  );
}
