import type { MenuItem } from '@chanjang/core';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTable } from '@/components/status/StatusTable';
import { EmptyState } from '@/components/ui';
import { useToday } from '@/lib/day/useToday';

type SaleTotalListProps = { items: MenuItem[]; onRefresh: () => Promise<unknown> };

export function SaleTotalList({ items, onRefresh }: SaleTotalListProps): ReactElement {
  const { t } = useTranslation('sales');
  const today = useToday();

  return (
    <StatusTable
      rows={items.map((item) => ({ type: 'item', key: item.id, item }))}
      date={today}
      emptyState={
        <EmptyState icon={CookingPot} title={t('detail.noItemsTitle')} message={t('detail.noItemsMessage')} />
      }
      onRefresh={onRefresh}
    />
  );
}
