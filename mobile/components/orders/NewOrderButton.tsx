import { listMenus, type DaySnapshot } from '@chanjang/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui';
import { useToday } from '@/lib/day/useToday';
import { openNewOrder } from '@/lib/order/navigation';

type NewOrderButtonProps = { day: DaySnapshot };

/** A header action. Renders nothing when `day` has no menu or sale to order from. */
export function NewOrderButton({ day }: NewOrderButtonProps): ReactElement | null {
  const { t } = useTranslation('orders');
  const today = useToday();
  if (listMenus(day).length === 0) return null;

  // On other dates the header also holds BackToTodayButton, which leaves no room for the label.
  if (day.date !== today) {
    return <IconButton icon={Plus} tone="primary" label={t('newOrder')} onPress={() => openNewOrder(day.date)} />;
  }

  return (
    <Button
      label={t('newOrder')}
      icon={Plus}
      variant="tinted"
      size="small"
      className="mr-2"
      onPress={() => openNewOrder(day.date)}
    />
  );
}
