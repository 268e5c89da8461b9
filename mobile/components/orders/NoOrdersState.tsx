import { listMenus, type DaySnapshot } from '@chanjang/core';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRequiredState } from '@/components/menu/MenuRequiredState';
import { EmptyState } from '@/components/ui';

type NoOrdersStateProps = { day: DaySnapshot; onShowAll: () => void };

/** Says why the list is empty: `day` has no menu, no orders, or none that match. */
export function NoOrdersState({ day, onShowAll }: NoOrdersStateProps): ReactElement {
  const { t } = useTranslation(['orders', 'share']);

  if (listMenus(day).length === 0) {
    return <MenuRequiredState icon={ReceiptText} title={t('empty.title')} date={day.date} />;
  }
  if (day.orders.length === 0) {
    return (
      <EmptyState
        icon={ReceiptText}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('share:title'),
          icon: Share2,
          onPress: () => router.navigate({ pathname: '/share-link', params: { date: day.date } }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={ReceiptText}
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      secondaryAction={{ label: t('noMatch.showAll'), onPress: onShowAll }}
    />
  );
}
