import BadgePercent from 'lucide-react-native/icons/badge-percent';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui';
import { useDueReceiptEntries } from '@/lib/cashReceipt/hooks';
import { groupReceiptEntries } from '@/lib/cashReceipt/receiptEntries';
import { useSelectedDate } from '@/lib/day/useSelectedDate';

import { LinkRow } from './LinkRow';

/** Links to the screens that every member can open. */
export function WorkLinks(): ReactElement {
  const { t } = useTranslation('more');
  const [date] = useSelectedDate();
  const cashReceiptCount = groupReceiptEntries(useDueReceiptEntries().data ?? []).length;

  return (
    <>
      <ListGroup title={t('group.dailyWork')}>
        <LinkRow
          name="packingList"
          href={{ pathname: '/packing-list', params: { date } }}
          icon={ClipboardList}
          tone="success"
        />
        <LinkRow name="deliveryList" href={{ pathname: '/delivery-list', params: { date } }} icon={Truck} tone="info" />
        <LinkRow name="sales" href="/sales" icon={BadgePercent} />
      </ListGroup>
      <ListGroup title={t('group.business')}>
        <LinkRow name="customers" href="/customers" icon={BookUser} tone="info" />
        <LinkRow name="standingOrders" href="/standing-orders" icon={CalendarSync} />
        <LinkRow name="settlement" href="/settlement" icon={ChartColumn} tone="success" />
        <LinkRow name="unpaid" href="/unpaid" icon={HandCoins} tone="warning" />
        {cashReceiptCount > 0 && (
          <LinkRow name="cashReceipts" href="/cash-receipts" icon={ReceiptText} badgeCount={cashReceiptCount} />
        )}
      </ListGroup>
    </>
  );
}
