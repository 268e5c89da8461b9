import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuActionBar } from '@/components/menu/MenuActionBar';
import { ShareLinkButton } from '@/components/share/ShareLinkButton';
import { Button, Screen, SegmentedControl } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useToday } from '@/lib/day/useToday';
import { useOrderingState } from '@/lib/menu/useOrderingState';
import type { SaleWithOrders } from '@/lib/sale/hooks';
import { getSaleDate, openNewSaleOrder } from '@/lib/sale/navigation';

import { SaleItemEditor } from './SaleItemEditor';
import { SaleOrderList } from './SaleOrderList';
import { SaleTotalList } from './SaleTotalList';

const SECTIONS = ['orders', 'totals', 'items'] as const;
type Section = (typeof SECTIONS)[number];

type SaleSectionsProps = {
  sale: SaleWithOrders;
  isLoading: boolean;
  isPartial: boolean;
  onRefresh: () => Promise<unknown>;
};

export function SaleSections({ sale, isLoading, isPartial, onRefresh }: SaleSectionsProps): ReactElement {
  const { t } = useTranslation(['sales', 'orders', 'common']);
  const { isOwner } = useMembership();
  const orderingState = useOrderingState(sale);
  const date = getSaleDate(sale, useToday());
  const hasStarted = orderingState === 'open' || orderingState === 'closed';
  const [section, setSection] = useState<Section>(hasStarted ? 'orders' : 'items');
  const options = SECTIONS.map((value) => ({ value, label: t(`detail.section.${value}`) }));

  return (
    <Screen
      title={sale.title}
      subtitle={t(`common:menuStatus.${orderingState}`)}
      isScrollable={false}
      actions={
        sale.items.length > 0 && (
          <Button
            label={t('orders:newOrder')}
            icon={Plus}
            variant="tinted"
            size="small"
            className="mr-2"
            onPress={() => openNewSaleOrder(sale, date)}
          />
        )
      }
      toolbar={
        <SegmentedControl label={t('detail.sectionChoice')} options={options} value={section} onChange={setSection} />
      }
      footer={isOwner ? <MenuActionBar menu={sale} date={date} /> : <ShareLinkButton menu={sale} date={date} />}
    >
      {section === 'orders' && (
        <SaleOrderList orders={sale.orders} isLoading={isLoading} isPartial={isPartial} onRefresh={onRefresh} />
      )}
      {section === 'totals' && <SaleTotalList items={sale.items} onRefresh={onRefresh} />}
      {section === 'items' && <SaleItemEditor sale={sale} onRefresh={onRefresh} />}
    </Screen>
  );
}
