import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayLoadState } from '@/components/day/DayLoadState';
import { Screen } from '@/components/ui';
import { useSale } from '@/lib/sale/hooks';

import { SaleSections } from './SaleSections';

export function SaleScreen(): ReactElement {
  const { t } = useTranslation('sales');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { sale, isLoading, isPartial, error, refetch } = useSale(id);

  if (!sale) {
    return (
      <Screen title={t('detail.title')}>
        <DayLoadState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return <SaleSections sale={sale} isLoading={isLoading} isPartial={isPartial} onRefresh={refetch} />;
}
