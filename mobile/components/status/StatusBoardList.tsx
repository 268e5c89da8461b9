import { groupSizes, listMenus, type DaySnapshot, type Menu, type MenuItem } from '@chanjang/core';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRequiredState } from '@/components/menu/MenuRequiredState';
import { useDailySales } from '@/lib/sale/useDailySales';

import { StatusTable, type StatusTableRow } from './StatusTable';

type StatusBoardListProps = { day: DaySnapshot; onRefresh: () => Promise<unknown> };

function buildDishRows(items: MenuItem[]): StatusTableRow[] {
  const itemRows = items.map((item): StatusTableRow => ({ type: 'item', key: item.id, item }));
  return items.length > 1 ? [...itemRows, { type: 'sizeTotal', key: `total/${items[0]?.id}`, items }] : itemRows;
}

function buildRows(menu: Menu): StatusTableRow[] {
  const itemRows = groupSizes(menu.items).flatMap(buildDishRows);
  if (menu.kind === 'day' || itemRows.length === 0) return itemRows;
  return [{ type: 'title', key: menu.id, title: menu.title }, ...itemRows];
}

export function StatusBoardList({ day, onRefresh }: StatusBoardListProps): ReactElement {
  const { t } = useTranslation('status');
  const sales = useDailySales(day);

  return (
    <StatusTable
      rows={listMenus({ ...day, sales }).flatMap(buildRows)}
      date={day.date}
      emptyState={<MenuRequiredState icon={CookingPot} title={t('emptyTitle')} date={day.date} />}
      onRefresh={onRefresh}
    />
  );
}
