import { listMenus } from '@chanjang/core';
import Soup from 'lucide-react-native/icons/soup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRequiredState } from '@/components/menu/MenuRequiredState';
import { LoadStateScreen, Screen } from '@/components/ui';
import { useIsDirectoryLoading } from '@/lib/customer/hooks';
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
  const isDirectoryLoading = useIsDirectoryLoading();
  const { initialReview, readError, readReview, storeReview } = useStoredReview(date);

  if (initialReview === undefined) {
    return <LoadStateScreen title={t('title')} error={readError} onRetry={readReview} />;
  }
  if (!day || isDirectoryLoading) {
    return <LoadStateScreen title={t('title')} error={error} onRetry={refetch} />;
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
      menus={menus}
      initialReview={initialReview ?? createReview(date, firstMenu.id)}
      storeReview={storeReview}
    />
  );
}
