import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListsButton } from '@/components/lists/ListsButton';
import { Button, IconButton } from '@/components/ui';
import { useSelectedDate } from '@/lib/day/useSelectedDate';
import { useToday } from '@/lib/day/useToday';
import { openNewOrder } from '@/lib/order/navigation';

type OrdersHeaderActionsProps = {
  /** Whether the selected date has a menu or a sale to order from. */
  hasMenu: boolean;
};

export function OrdersHeaderActions({ hasMenu }: OrdersHeaderActionsProps): ReactElement {
  const { t } = useTranslation(['orders', 'today', 'counter']);
  const today = useToday();
  const [date, setDate] = useSelectedDate();

  return (
    <>
      {date === today ? (
        <IconButton icon={ShoppingBasket} label={t('counter:title')} onPress={() => router.navigate('/counter')} />
      ) : (
        <Button
          label={t('backToToday')}
          accessibilityLabel={t('today:backToToday')}
          variant="text"
          size="compact"
          className="min-w-11"
          onPress={() => setDate(today)}
        />
      )}
      <ListsButton date={date} />
      {hasMenu && <IconButton icon={Plus} tone="primary" label={t('newOrder')} onPress={() => openNewOrder(date)} />}
    </>
  );
}
