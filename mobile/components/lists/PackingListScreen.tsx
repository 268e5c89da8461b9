import { buildPackingList, formatNumber, sumLineQty } from '@chanjang/core';
import { FlashList } from '@shopify/flash-list';
import Package from 'lucide-react-native/icons/package';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, Figure, ListGap, usePullToRefresh } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useDay } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';
import { openNewOrder } from '@/lib/order/navigation';

import { DayListScreen } from './DayListScreen';
import { PackingItemRow } from './PackingItemRow';

export function PackingListScreen(): ReactElement {
  const { t } = useTranslation('lists');
  const date = useDateParam();
  const dayResult = useDay(date);
  const { day, refetch } = dayResult;
  const refreshProps = usePullToRefresh(refetch);
  const { items, orderCount } = useMemo(() => (day ? buildPackingList(day) : { items: [], orderCount: 0 }), [day]);
  const isEmpty = items.length === 0;

  const summary = (
    <Card className="mb-3 flex-row">
      <Figure label={t('packing.orderCount')} value={formatNumber(orderCount)} />
      <Figure label={t('packing.dishCount')} value={formatNumber(items.length)} />
      <Figure label={t('packing.totalQty')} value={formatNumber(sumLineQty(items))} color="primaryDark" />
    </Card>
  );

  return (
    <DayListScreen type="packingList" title={t('packing.title')} date={date} dayResult={dayResult} isEmpty={isEmpty}>
      <FlashList
        key={date}
        {...refreshProps}
        data={items}
        keyExtractor={(item) => item.menuItemId}
        contentContainerStyle={listContentStyle}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={isEmpty ? null : summary}
        ListEmptyComponent={
          <EmptyState
            icon={Package}
            title={t('packing.emptyTitle')}
            message={t('packing.emptyMessage')}
            action={{ label: t('addOrder'), onPress: () => openNewOrder(date) }}
          />
        }
        renderItem={({ item }) => <PackingItemRow item={item} />}
      />
    </DayListScreen>
  );
}
