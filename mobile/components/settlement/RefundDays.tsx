import type { Settlement } from '@chanjang/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { useSelectedDate } from '@/lib/day/useSelectedDate';
import { useFormatters } from '@/lib/i18n/useFormatters';

type RefundDaysProps = Pick<Settlement, 'days'>;

export function RefundDays({ days }: RefundDaysProps): ReactElement {
  const { t } = useTranslation('settlement');
  const { formatBusinessDate, formatWon } = useFormatters();
  const [, setSelectedDate] = useSelectedDate();

  function openOrders(date: string): void {
    setSelectedDate(date);
    router.dismissTo('/orders');
  }

  return (
    <ListGroup title={t('refunds.title')}>
      {days
        .filter((day) => day.refundDue > 0)
        .map(({ date, refundDue }) => (
          <ListRow
            key={date}
            label={formatBusinessDate(date)}
            value={formatWon(refundDue)}
            onPress={() => openOrders(date)}
          />
        ))}
    </ListGroup>
  );
}
