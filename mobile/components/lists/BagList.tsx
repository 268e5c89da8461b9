import { isBagReady, type Bag } from '@chanjang/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UndoBar } from '@/components/orders/UndoBar';
import { Divider, EmptyState, Text, usePullToRefresh, VirtualList } from '@/components/ui';
import { useUndoableStatusChange } from '@/lib/order/hooks';

import { BagRow } from './BagRow';

type BagListProps = { bags: Bag[]; onRefresh: () => Promise<unknown> };

export function BagList({ bags, onRefresh }: BagListProps): ReactElement {
  const { t } = useTranslation('lists');
  const refreshProps = usePullToRefresh(onRefresh);
  const changeOrderStatus = useUndoableStatusChange();

  function markReady({ orders }: Bag): void {
    const unpackedOrders = orders.filter((order) => order.status !== 'ready');
    changeOrderStatus(unpackedOrders, 'ready');
  }

  if (bags.length === 0) {
    return <EmptyState icon={CircleCheck} tone="success" title={t('bags.doneTitle')} message={t('bags.doneMessage')} />;
  }
  return (
    <>
      <VirtualList
        {...refreshProps}
        data={bags}
        keyExtractor={(bag) => bag.key}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text variant="label" color="textMuted" className="px-4 py-2">
            {t('bags.progress', { readyCount: bags.filter(isBagReady).length, bagCount: bags.length })}
          </Text>
        }
        renderItem={({ item: bag }) => <BagRow bag={bag} onMarkReady={markReady} />}
      />
      <UndoBar />
    </>
  );
}
