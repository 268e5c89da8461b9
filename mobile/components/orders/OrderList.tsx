import type { Order } from '@chanjang/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import { Divider, usePullToRefresh, VirtualList } from '@/components/ui';
import type { ChangeOrderStatus } from '@/lib/order/hooks';
import type { OrderSelection } from '@/lib/order/useOrderSelection';
import { useStationaryOrders } from '@/lib/order/useStationaryOrders';

import { OrderRow } from './OrderRow';

type OrderListProps = {
  orders: Order[];
  emptyState: ReactElement;
  selection: OrderSelection;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey: string;
  onChangeStatus: ChangeOrderStatus;
  onRefresh: () => Promise<unknown>;
};

export function OrderList(props: OrderListProps): ReactElement {
  const { orders, emptyState, selection, scrollResetKey, onChangeStatus, onRefresh } = props;
  const listedOrders = useStationaryOrders(orders, scrollResetKey);
  const refreshProps = usePullToRefresh(onRefresh);
  const listRef = useRef<FlashListRef<Order>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <VirtualList
      {...refreshProps}
      ref={listRef}
      data={listedOrders}
      keyExtractor={(order) => order.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default a new first order is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={emptyState}
      renderItem={({ item: order }) => (
        <OrderRow
          order={order}
          isSelected={selection.selectedIds?.has(order.id)}
          onChangeStatus={onChangeStatus}
          onToggleSelection={selection.toggleOrder}
        />
      )}
    />
  );
}
