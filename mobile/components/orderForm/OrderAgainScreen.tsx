import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadStateScreen } from '@/components/ui';
import { useOrder } from '@/lib/order/useOrder';

import { NewOrderScreen } from './NewOrderScreen';

export function OrderAgainScreen(): ReactElement {
  const { t } = useTranslation('orderForm');
  const { id, sourceDate } = useLocalSearchParams<{ id: string; sourceDate: string }>();
  const { order, error, refetch } = useOrder(id, sourceDate);

  if (!order) return <LoadStateScreen title={t('newTitle')} error={error} onRetry={refetch} />;
  return <NewOrderScreen sourceOrder={order} />;
}
