import { buildPackingList, listBags } from '@chanjang/core';
import Package from 'lucide-react-native/icons/package';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, SegmentedControl } from '@/components/ui';
import { useDay } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';
import { openNewOrder } from '@/lib/order/navigation';

import { BagList } from './BagList';
import { DayListScreen } from './DayListScreen';
import { PackingTotals } from './PackingTotals';

export function PackingListScreen(): ReactElement {
  const { t } = useTranslation('lists');
  const date = useDateParam();
  const dayResult = useDay(date);
  const { day, refetch } = dayResult;
  const [listType, setListType] = useState<'packingList' | 'bagList'>('packingList');
  const list = useMemo(() => (day ? buildPackingList(day) : { items: [], orderCount: 0 }), [day]);
  const bags = useMemo(() => listBags(day?.orders ?? []), [day]);
  const hasItems = list.items.length > 0;

  return (
    <DayListScreen
      type={listType}
      title={t('packing.title')}
      date={date}
      dayResult={dayResult}
      isEmpty={listType === 'bagList' ? bags.length === 0 : !hasItems}
      toolbar={
        <SegmentedControl
          label={t('packing.view')}
          options={[
            { value: 'packingList', label: t('packing.totals') },
            { value: 'bagList', label: t('bags.title') },
          ]}
          value={listType}
          onChange={setListType}
        />
      }
    >
      {hasItems && listType === 'packingList' && <PackingTotals key={date} list={list} onRefresh={refetch} />}
      {hasItems && listType === 'bagList' && <BagList key={date} bags={bags} onRefresh={refetch} />}
      {!hasItems && (
        <EmptyState
          icon={Package}
          title={t('packing.emptyTitle')}
          message={t('packing.emptyMessage')}
          action={{ label: t('addOrder'), onPress: () => openNewOrder(date) }}
        />
      )}
    </DayListScreen>
  );
}
