import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function OrderNotFoundState(): ReactElement {
  const { t } = useTranslation('orderDetail');

  return (
    <EmptyState
      icon={ReceiptText}
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/orders') }}
    />
  );
}
