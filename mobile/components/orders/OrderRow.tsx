import { isFinalStatus, type Order } from '@chanjang/core';
import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { OrderAmount } from '@/components/payments/OrderAmount';
import { CheckMark } from '@/components/ui';
import type { ChangeOrderStatus } from '@/lib/order/hooks';
import { openOrderDetail } from '@/lib/order/navigation';

import { NextStatusButton } from './NextStatusButton';
import { OrderRowSummary } from './OrderRowSummary';

type OrderRowProps = {
  order: Order;
  onChangeStatus: ChangeOrderStatus;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  /** Called on a long press, and on a press in selection mode. */
  onToggleSelection?: (orderId: string) => void;
};

export const OrderRow = memo(function OrderRow(props: OrderRowProps): ReactElement {
  const { order, onChangeStatus, isSelected, onToggleSelection } = props;
  const isSelecting = isSelected !== undefined;
  const hasAction = !isSelecting && !isFinalStatus(order.status);
  const toggleSelection = onToggleSelection && (() => onToggleSelection(order.id));
  const amount = <OrderAmount order={order} isStacked />;

  return (
    <View className={clsx('flex-row items-center pr-4', isSelected ? 'bg-primary-tint' : 'bg-card')}>
      <Pressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={isSelecting ? toggleSelection : () => openOrderDetail(order)}
        onLongPress={toggleSelection}
        className="flex-1 flex-row items-center gap-3 self-stretch py-1 pl-4 active:opacity-50"
      >
        {isSelecting && <CheckMark isChecked={isSelected} />}
        <OrderRowSummary order={order} />
        {!hasAction && amount}
      </Pressable>
      {hasAction && (
        <View className="items-end pb-1.5 pl-2 pt-0.5">
          {amount}
          <NextStatusButton key={order.id} order={order} onChangeStatus={onChangeStatus} />
        </View>
      )}
    </View>
  );
});
