import { isFinalStatus, type Order } from '@chanjang/core';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Card, useDelayedFlag } from '@/components/ui';
import type { ChangeOrderStatus } from '@/lib/order/hooks';
import { openOrderDetail } from '@/lib/order/navigation';
import { listOrderFlags } from '@/lib/order/orderFlags';

import { NextStatusButton } from './NextStatusButton';
import { OrderCardSummary } from './OrderCardSummary';
import { OrderFlagBadges } from './OrderFlagBadges';

type OrderCardProps = {
  order: Order;
  /** True while a mutation of the order is in the queue. */
  isPending: boolean;
  onChangeStatus: ChangeOrderStatus;
};

export const OrderCard = memo(function OrderCard({ order, isPending, onChangeStatus }: OrderCardProps): ReactElement {
  const hasPendingBadge = useDelayedFlag(isPending);
  const flags = listOrderFlags(order, hasPendingBadge);
  const hasFooter = flags.length > 0 || !isFinalStatus(order.status);

  return (
    <Card isPadded={false}>
      <Pressable role="button" onPress={() => openOrderDetail(order)} className="px-4 py-3.5 active:bg-background">
        <OrderCardSummary order={order} />
      </Pressable>
      {hasFooter && (
        <View className="mx-4 flex-row items-center gap-3 border-t border-border py-2.5">
          <OrderFlagBadges flags={flags} />
          <NextStatusButton order={order} onChangeStatus={onChangeStatus} />
        </View>
      )}
    </Card>
  );
});
