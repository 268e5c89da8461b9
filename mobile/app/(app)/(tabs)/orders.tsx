import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState, Screen } from '@/components/ui';

export default function OrdersRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tab.orders')}>
      <LoadingState />
    </Screen>
  );
}
