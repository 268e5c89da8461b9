import { formatOrderNumber, isBagReady, type Bag, type Order } from '@chanjang/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FulfilmentLabel } from '@/components/orders/FulfilmentLabel';
import { OrderMemo } from '@/components/orders/OrderMemo';
import { Checkbox, Text } from '@/components/ui';
import { openOrderDetail } from '@/lib/order/navigation';

type BagRowProps = { bag: Bag; onMarkReady: (bag: Bag) => void };

export function BagRow({ bag, onMarkReady }: BagRowProps): ReactElement {
  const { t } = useTranslation(['lists', 'orders']);
  const isReady = isBagReady(bag);
  const name = bag.customerName ?? t('orders:unnamedCustomer');

  return (
    <View className={clsx('pb-2 pl-4 pr-2', isReady ? 'bg-background' : 'bg-card')}>
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1.5">
          <Text variant="heading" color={isReady ? 'textMuted' : 'text'} className="shrink">
            {name}
          </Text>
          <FulfilmentLabel fulfilment={bag.fulfilment} requestedTime={bag.requestedTime} />
        </View>
        <Checkbox
          label={t('bags.ready', { name })}
          isLabelHidden
          value={isReady}
          disabled={isReady}
          onChange={() => onMarkReady(bag)}
        />
      </View>
      {bag.orders.map((order) => (
        <BagOrder key={order.id} order={order} />
      ))}
    </View>
  );
}

function BagOrder({ order }: { order: Order }): ReactElement {
  const color = order.status === 'ready' ? 'textMuted' : 'text';

  return (
    <Pressable
      role="button"
      onPress={() => openOrderDetail(order)}
      className="min-h-11 flex-row gap-2 pb-1 pr-2 active:opacity-50"
    >
      <Text variant="bodyStrong" color="primaryDark" className="min-w-10">
        {formatOrderNumber(order)}
      </Text>
      <View className="flex-1">
        {order.lines.map(({ id, nameSnapshot, qty, note }) => (
          <Text key={id} color={color}>
            {nameSnapshot}{' '}
            <Text variant="bodyStrong" color={color}>
              ×{qty}
            </Text>
            {note !== null && (
              <Text variant="bodyStrong" color="primaryDark">
                {` (${note})`}
              </Text>
            )}
          </Text>
        ))}
        {order.memo !== null && <OrderMemo memo={order.memo} />}
      </View>
    </Pressable>
  );
}
