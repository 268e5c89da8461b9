import { listMenus } from '@chanjang/core';
import Soup from 'lucide-react-native/icons/soup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayLoadState } from '@/components/day/DayLoadState';
import { MenuRequiredState } from '@/components/menu/MenuRequiredState';
import { Screen } from '@/components/ui';
import { useCustomerDirectory } from '@/lib/customer/hooks';
import { useDay } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';
import { createReview } from '@/lib/pasteOrders/pasteReview';
import { useStoredReview } from '@/lib/pasteOrders/useStoredReview';

import { PasteOrdersSteps } from './PasteOrdersSteps';

export function PasteOrdersScreen(): ReactElement {
  const { t } = useTranslation(['pasteOrders', 'orderForm']);
  // The date must not move on at midnight during a review.
  const [date] = useState(useDateParam());
  const { day, error, refetch } = useDay(date);
  const directory = useCustomerDirectory();
  const { initialReview, readError, readReview, storeReview } = useStoredReview(date);

  if (initialReview === undefined) {
    return (
      <Screen title={t('title')}>
        <DayLoadState error={readError} onRetry={readReview} />
      </Screen>
    );
  }
  if (!day || directory.isLoading) {
    return (
      <Screen title={t('title')}>
        <DayLoadState error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const menus = listMenus(day).filter(({ items }) => items.length > 0);
  const [firstMenu] = menus;
  if (!firstMenu) {
    return (
      <Screen title={t('title')}>
        <MenuRequiredState icon={Soup} title={t('orderForm:unavailable.noMenu')} date={date} />
      </Screen>
    );
  }
  return (
    <PasteOrdersSteps
      orders={day.orders}
      menus={menus}
      initialReview={initialReview ?? createReview(date, firstMenu.id)}
      storeReview={storeReview}
    />
  );
}
