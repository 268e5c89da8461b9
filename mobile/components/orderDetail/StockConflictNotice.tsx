import { toOrderReference, type Order } from '@chanjang/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { formatShortfalls } from '@/lib/pendingChanges/describeConflict';
import { useDescriptionContext } from '@/lib/pendingChanges/useDescriptionContext';
import { useDispatchMutation } from '@/lib/sync/hooks';

type StockConflictNoticeProps = { order: Order };

export function StockConflictNotice({ order }: StockConflictNoticeProps): ReactElement {
  const { t } = useTranslation(['orderDetail', 'orders']);
  const dispatchMutation = useDispatchMutation();
  const shortfallText = formatShortfalls(order.stockShortfalls, useDescriptionContext());

  return (
    <Notice
      tone="danger"
      title={t('orders:flag.stockConflict')}
      message={`${shortfallText}\n${t('stockConflict.message')}`.trim()}
      action={{
        label: t('stockConflict.resolve'),
        icon: Check,
        onPress: () => dispatchMutation({ type: 'resolveStockConflict', order: toOrderReference(order) }),
      }}
    />
  );
}
