import { buildStatusMutations, formatOrderNumber, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NextStatusButton } from '@/components/orders/NextStatusButton';
import { Button } from '@/components/ui';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useChangeOrderStatus } from '@/lib/order/hooks';
import { useConfirm } from '@/lib/services/useConfirm';
import { useDispatchMutation } from '@/lib/sync/hooks';

type OrderActionBarProps = { order: Order };

export function OrderActionBar({ order }: OrderActionBarProps): ReactElement {
  const { t } = useTranslation('orderDetail');
  const { formatWon } = useFormatters();
  const requestConfirmation = useConfirm();
  const guardDoubleTap = useDoubleTapGuard();
  const dispatchMutation = useDispatchMutation();
  const changeOrderStatus = useChangeOrderStatus();

  async function cancelOrder(): Promise<void> {
    const sentences = [
      t('cancel.message'),
      order.prepaidApplied > 0 && t('cancel.prepaid', { amount: formatWon(order.prepaidApplied) }),
      order.amountPaid > 0 && t('cancel.refund', { amount: formatWon(order.amountPaid) }),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('cancel.title', { number: formatOrderNumber(order) }),
      message: sentences.filter(Boolean).join('\n'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) dispatchMutation(buildStatusMutations(order, 'cancelled', new Date().toISOString()));
  }

  return (
    <View className="flex-row gap-2">
      <Button label={t('cancel.action')} variant="secondary" onPress={() => guardDoubleTap(cancelOrder)} />
      <NextStatusButton order={order} size="large" onChangeStatus={changeOrderStatus} />
    </View>
  );
}
