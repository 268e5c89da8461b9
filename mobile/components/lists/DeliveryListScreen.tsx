import { buildDeliveryList, formatNumber, type DeliveryList, type DeliveryStop } from '@chanjang/core';
import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Truck from 'lucide-react-native/icons/truck';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompleteOrdersSheet } from '@/components/payments/CompleteOrdersSheet';
import { AmountRow, Card, EmptyState, ListGap, SectionTitle, usePullToRefresh } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useMembership } from '@/lib/auth/hooks';
import { useDay } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';
import { openNewOrder } from '@/lib/order/navigation';

import { DayListScreen } from './DayListScreen';
import { DeliveryStopCard } from './DeliveryStopCard';

type Row =
  | { type: 'region'; key: string; region: string | null; stopCount: number }
  | { type: 'stop'; key: string; stop: DeliveryStop };

function buildRows({ groups }: DeliveryList): Row[] {
  return groups.flatMap(({ region, stops }): Row[] => [
    { type: 'region', key: `region/${region ?? ''}`, region, stopCount: stops.length },
    ...stops.map((stop): Row => ({ type: 'stop', key: stop.key, stop })),
  ]);
}

export function DeliveryListScreen(): ReactElement {
  const { t } = useTranslation('lists');
  const { regions } = useMembership().store;
  const date = useDateParam();
  const dayResult = useDay(date);
  const orders = dayResult.day?.orders;
  const refreshProps = usePullToRefresh(dayResult.refetch);
  const list = useMemo(() => buildDeliveryList(orders ?? [], regions), [orders, regions]);
  const isEmpty = list.stopCount === 0;
  // Ids, so that an order that joins the stop while the sheet is open is not completed unseen.
  const [completingIds, setCompletingIds] = useState<string[]>([]);
  const completingOrders = orders?.filter((order) => completingIds.includes(order.id)) ?? [];

  const summary = (
    <Card className="mb-2 gap-2">
      <AmountRow label={t('delivery.stopCount')} value={formatNumber(list.stopCount)} />
      <AmountRow variant="total" label={t('delivery.totalToCollect')} value={list.amountToCollect} />
    </Card>
  );
  const emptyState =
    list.completedOrderCount > 0 ? (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('delivery.doneTitle')}
        message={t('delivery.doneMessage', { count: list.completedOrderCount })}
      />
    ) : (
      <EmptyState
        icon={Truck}
        title={t('delivery.emptyTitle')}
        message={t('delivery.emptyMessage')}
        action={{ label: t('addOrder'), onPress: () => openNewOrder(date) }}
      />
    );

  return (
    <DayListScreen type="deliveryList" title={t('delivery.title')} date={date} dayResult={dayResult} isEmpty={isEmpty}>
      <FlashList
        key={date}
        {...refreshProps}
        data={buildRows(list)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        contentContainerStyle={listContentStyle}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={isEmpty ? null : summary}
        ListEmptyComponent={emptyState}
        renderItem={({ item: row }) =>
          row.type === 'region' ? (
            <SectionTitle title={row.region ?? t('delivery.noRegion')} count={row.stopCount} />
          ) : (
            <DeliveryStopCard
              stop={row.stop}
              onComplete={(stop) => setCompletingIds(stop.orders.map(({ id }) => id))}
            />
          )
        }
      />
      {completingOrders.length > 0 && (
        <CompleteOrdersSheet orders={completingOrders} onClose={() => setCompletingIds([])} />
      )}
    </DayListScreen>
  );
}
