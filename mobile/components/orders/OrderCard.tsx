import { isFinalStatus, type Order } from '@chanjang/core';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Card, CheckMark, useDelayedFlag } from '@/components/ui';
import { useIsOrderPending, type ChangeOrderStatus } from '@/lib/order/hooks';
import { openOrderDetail } from '@/lib/order/navigation';
import { listOrderFlags } from '@/lib/order/orderFlags';

import { NextStatusButton } from './NextStatusButton';
import { OrderCardSummary } from './OrderCardSummary';
import { OrderFlagBadges } from './OrderFlagBadges';

type OrderCardProps = {
  order: Order;
  onChangeStatus: ChangeOrderStatus;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  /** Called on a long press, and on a press in selection mode. */
  onToggleSelection?: (orderId: string) => void;
};

export const OrderCard = memo(function OrderCard(props: OrderCardProps): ReactElement {
  const { order, onChangeStatus, isSelected, onToggleSelection } = props;
  const hasPendingBadge = useDelayedFlag(useIsOrderPending(order.id));
  const flags = listOrderFlags(order, hasPendingBadge);
  const isSelecting = isSelected !== undefined;
  const hasFooter = !isSelecting && (flags.length > 0 || !isFinalStatus(order.status));
  const toggleSelection = onToggleSelection && (() => onToggleSelection(order.id));

  return (
    <Card isPadded={false} isSelected={isSelected}>
      <Pressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={isSelecting ? toggleSelection : () => openOrderDetail(order)}
        onLongPress={toggleSelection}
        className="flex-row gap-3 px-4 py-3.5 active:bg-background"
      >
        {isSelecting && <CheckMark isChecked={isSelected} />}
        <View className="flex-1 gap-2">
          <OrderCardSummary order={order} />
          {isSelecting && flags.length > 0 && (
            <View className="flex-row">
              <OrderFlagBadges flags={flags} />
            </View>
          )}
        </View>
      </Pressable>
      {hasFooter && (
        <View className="mx-4 flex-row items-center gap-3 border-t border-border py-2.5">
          <OrderFlagBadges flags={flags} />
          <NextStatusButton key={order.id} order={order} onChangeStatus={onChangeStatus} />
        </View>
      )}
    </Card>
  );
});
