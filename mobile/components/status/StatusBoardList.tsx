import { listMenus, type DaySnapshot, type Menu, type MenuItem } from '@chanjang/core';
import { FlashList } from '@shopify/flash-list';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRequiredState } from '@/components/menu/MenuRequiredState';
import { ListGap, SectionTitle, usePullToRefresh } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useDailySales } from '@/lib/sale/useDailySales';

import { BatchSheet } from './BatchSheet';
import { StatusItemCard } from './StatusItemCard';

type Row = { type: 'saleTitle'; key: string; title: string } | { type: 'item'; key: string; item: MenuItem };

type StatusBoardListProps = { day: DaySnapshot; onRefresh: () => Promise<unknown> };

function buildRows(menu: Menu): Row[] {
  const itemRows = menu.items.map((item): Row => ({ type: 'item', key: item.id, item }));
  if (menu.kind === 'day' || itemRows.length === 0) return itemRows;
  return [{ type: 'saleTitle', key: menu.id, title: menu.title }, ...itemRows];
}

export function StatusBoardList({ day, onRefresh }: StatusBoardListProps): ReactElement {
  const { t } = useTranslation('status');
  const sales = useDailySales(day);
  const refreshProps = usePullToRefresh(onRefresh);
  const [batchItem, setBatchItem] = useState<MenuItem | null>(null);

  return (
    <>
      <FlashList
        {...refreshProps}
        data={listMenus({ ...day, sales }).flatMap(buildRows)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        contentContainerStyle={listContentStyle}
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={<MenuRequiredState icon={CookingPot} title={t('emptyTitle')} date={day.date} />}
        renderItem={({ item: row }) =>
          row.type === 'saleTitle' ? (
            <SectionTitle title={row.title} />
          ) : (
            <StatusItemCard item={row.item} date={day.date} onEnterBatch={setBatchItem} />
          )
        }
      />
      {batchItem && <BatchSheet item={batchItem} date={day.date} onClose={() => setBatchItem(null)} />}
    </>
  );
}
