import { toOrderReference, type Order } from '@chanjang/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useDispatchMutation } from '@/lib/sync/hooks';

type StockConflictNoticeProps = { order: Order };

export function StockConflictNotice({ order }: StockConflictNoticeProps): ReactElement {
  const { t } = useTranslation(['orderDetail', 'orders']);
  const dispatchMutation = useDispatchMutation();

  return (
    <Notice
      tone="danger"
      title={t('orders:flag.stockConflict')}
      message={t('stockConflict.message')}
      action={{
        label: t('stockConflict.resolve'),
        icon: Check,
        onPress: () => dispatchMutation({ type: 'resolveStockConflict', order: toOrderReference(order) }),
      }}
    />
  );
}
