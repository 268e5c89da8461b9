import { addCalendarDays, formatOrderLines, isFinalStatus, type Order } from '@chanjang/core';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionLink, Button, ChipGroup, DateField, Notice, Sheet } from '@/components/ui';
import { useToday } from '@/lib/day/useToday';
import { openOrderAgain } from '@/lib/order/navigation';
import { openStandingOrderFrom } from '@/lib/standingOrder/navigation';

type OrderAgainButtonProps = { order: Order };

export function OrderAgainButton({ order }: OrderAgainButtonProps): ReactElement {
  const { t } = useTranslation(['orderDetail', 'standingOrders', 'common']);
  const today = useToday();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const date = chosenDate ?? (order.businessDate > today ? order.businessDate : today);
  const dateOptions = [
    { value: today, label: t('common:day.today') },
    { value: addCalendarDays(today, 1), label: t('common:day.tomorrow') },
  ];

  function openForm(): void {
    setIsChoosingDate(false);
    openOrderAgain(order, date);
  }

  function openStandingOrderForm(): void {
    setIsChoosingDate(false);
    openStandingOrderFrom(order);
  }

  return (
    <>
      <Button
        label={t('again.title')}
        icon={RotateCcw}
        variant="secondary"
        size="small"
        onPress={() => setIsChoosingDate(true)}
      />
      {isChoosingDate && (
        <Sheet
          title={t('again.title')}
          subtitle={formatOrderLines(order.lines)}
          onClose={() => setIsChoosingDate(false)}
        >
          <DateField label={t('again.date')} value={date} onChange={setChosenDate} />
          <ChipGroup label={t('again.date')} options={dateOptions} value={date} onChange={setChosenDate} />
          {!isFinalStatus(order.status) && <Notice message={t('again.openOrder')} />}
          {order.status === 'cancelled' && order.amountPaid > 0 && (
            <Notice tone="warning" message={t('again.paidOrder')} />
          )}
          <Button label={t('again.continue')} onPress={openForm} />
          {!order.standingOrderId && (
            <ActionLink
              className="-my-2 self-center"
              action={{ label: t('standingOrders:repeat'), icon: CalendarSync, onPress: openStandingOrderForm }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
