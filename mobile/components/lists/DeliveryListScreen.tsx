import { buildDeliveryList, formatNumber, type DeliveryGroup, type DeliveryStop } from '@chanjang/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Truck from 'lucide-react-native/icons/truck';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompleteOrdersSheet } from '@/components/payments/CompleteOrdersSheet';
import { AmountRow, Card, Divider, EmptyState, SectionTitle, usePullToRefresh, VirtualList } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useDay } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';
import { useLocale } from '@/lib/i18n/useLocale';
import { openNewOrder } from '@/lib/order/navigation';
import { formatDeliveryGroup } from '@/lib/slip/buildListSlips';

import { DayListScreen } from './DayListScreen';
import { DeliveryStopRow } from './DeliveryStopRow';

type Row = { type: 'group'; key: string; group: DeliveryGroup } | { type: 'stop'; key: string; stop: DeliveryStop };

function buildRows(groups: DeliveryGroup[]): Row[] {
  return groups.flatMap((group): Row[] => [
    { type: 'group', key: `${group.requestedTime}/${group.region}`, group },
    ...group.stops.map((stop): Row => ({ type: 'stop', key: stop.key, stop })),
  ]);
}

export function DeliveryListScreen(): ReactElement {
  const { t } = useTranslation('lists');
  const { regions } = useMembership().store;
  const locale = useLocale();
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
    <Card className="mx-4 mb-1 mt-3 gap-2">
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
      <VirtualList
        key={date}
        {...refreshProps}
        data={buildRows(list.groups)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={isEmpty ? null : summary}
        ListEmptyComponent={emptyState}
        renderItem={({ item: row }) =>
          row.type === 'group' ? (
            <SectionTitle
              title={formatDeliveryGroup(row.group, locale)}
              count={row.group.stops.length}
              className="px-4 pb-2"
            />
          ) : (
            <DeliveryStopRow stop={row.stop} onComplete={(stop) => setCompletingIds(stop.orders.map(({ id }) => id))} />
          )
        }
      />
      {completingOrders.length > 0 && (
        <CompleteOrdersSheet orders={completingOrders} onClose={() => setCompletingIds([])} />
      )}
    </DayListScreen>
  );
}
