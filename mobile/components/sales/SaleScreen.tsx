import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadStateScreen } from '@/components/ui';
import { useSale } from '@/lib/sale/hooks';

import { SaleSections } from './SaleSections';

export function SaleScreen(): ReactElement {
  const { t } = useTranslation('sales');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { sale, isLoading, isPartial, error, refetch } = useSale(id);

  if (!sale) return <LoadStateScreen title={t('detail.title')} error={error} onRetry={refetch} />;
  return <SaleSections sale={sale} isLoading={isLoading} isPartial={isPartial} onRefresh={refetch} />;
}
