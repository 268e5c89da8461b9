import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuItemList } from '@/components/menu/MenuItemList';
import { MenuNoticeRow } from '@/components/menu/MenuNoticeRow';
import { ListGroup, ListRow } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useOrderingState } from '@/lib/menu/useOrderingState';
import type { SaleWithOrders } from '@/lib/sale/hooks';

import { DeleteSaleRow } from './DeleteSaleRow';
import { SaleCard } from './SaleCard';

type SaleItemEditorProps = { sale: SaleWithOrders; onRefresh: () => Promise<unknown> };

export function SaleItemEditor({ sale, onRefresh }: SaleItemEditorProps): ReactElement {
  const { t } = useTranslation('sales');
  const { isOwner } = useMembership();
  const hasEndPassed = useOrderingState({ ...sale, status: 'open' }) === 'closed';

  return (
    <MenuItemList
      menu={sale}
      header={
        <>
          {sale.items.length > 0 && <SaleCard sale={sale} />}
          <ListGroup>
            {isOwner && (
              <ListRow
                icon={CalendarClock}
                label={t('detail.edit')}
                hint={hasEndPassed ? t('detail.endPassed') : undefined}
                onPress={() => router.navigate({ pathname: '/sales/[id]/edit', params: { id: sale.id } })}
              />
            )}
            <MenuNoticeRow menu={sale} />
            {isOwner && sale.orders.length === 0 && <DeleteSaleRow sale={sale} />}
          </ListGroup>
        </>
      }
      onRefresh={onRefresh}
    />
  );
}
