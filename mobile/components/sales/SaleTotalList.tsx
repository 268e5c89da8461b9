import type { MenuItem } from '@chanjang/core';
import { FlashList } from '@shopify/flash-list';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchSheet } from '@/components/status/BatchSheet';
import { StatusItemCard } from '@/components/status/StatusItemCard';
import { EmptyState, ListGap, usePullToRefresh } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useToday } from '@/lib/day/useToday';

type SaleTotalListProps = { items: MenuItem[]; onRefresh: () => Promise<unknown> };

export function SaleTotalList({ items, onRefresh }: SaleTotalListProps): ReactElement {
  const { t } = useTranslation('sales');
  const today = useToday();
  const refreshProps = usePullToRefresh(onRefresh);
  const [batchItem, setBatchItem] = useState<MenuItem | null>(null);

  return (
    <>
      <FlashList
        {...refreshProps}
        data={items}
        keyExtractor={(item) => item.id}
        contentContainerStyle={listContentStyle}
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={
          <EmptyState icon={CookingPot} title={t('detail.noItemsTitle')} message={t('detail.noItemsMessage')} />
        }
        renderItem={({ item }) => <StatusItemCard item={item} date={today} onEnterBatch={setBatchItem} />}
      />
      {batchItem && <BatchSheet item={batchItem} date={today} onClose={() => setBatchItem(null)} />}
    </>
  );
}
