import type { Order } from '@chanjang/core';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { openStandingOrder, openStandingOrderFrom } from '@/lib/standingOrder/navigation';

type RepeatButtonProps = { order: Order };

/** Starts a standing order from `order`, or opens the one that created it. */
export function RepeatButton({ order }: RepeatButtonProps): ReactElement {
  const { t } = useTranslation('standingOrders');
  const { standingOrderId } = order;

  return (
    <Button
      label={t(standingOrderId ? 'open' : 'repeat')}
      icon={CalendarSync}
      variant="secondary"
      size="small"
      onPress={() => (standingOrderId ? openStandingOrder(standingOrderId) : openStandingOrderFrom(order))}
    />
  );
}
