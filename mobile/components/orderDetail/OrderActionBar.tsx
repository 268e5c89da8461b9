import { buildStatusMutations, type Order, type OrderStatus } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NextStatusButton } from '@/components/orders/NextStatusButton';
import { Button } from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useConfirmCancellation } from '@/lib/order/useConfirmCancellation';
import { useDispatchMutation } from '@/lib/sync/hooks';

type OrderActionBarProps = { order: Order };

export function OrderActionBar({ order }: OrderActionBarProps): ReactElement {
  const { t } = useTranslation('orderDetail');
  const confirmCancellation = useConfirmCancellation();
  const guardCancellation = useDoubleTapGuard();
  const guardNextStatus = useDoubleTapGuard();
  const dispatchMutation = useDispatchMutation();

  function changeStatus(status: OrderStatus): void {
    dispatchMutation(buildStatusMutations(order, status, getCurrentTime().toISOString()));
  }

  async function cancelOrder(): Promise<void> {
    const isConfirmed = await confirmCancellation([order]);
    if (isConfirmed) changeStatus('cancelled');
  }

  return (
    <View className="flex-row gap-2">
      <Button label={t('cancel.action')} variant="secondary" onPress={() => guardCancellation(cancelOrder)} />
      <NextStatusButton
        order={order}
        size="large"
        onChangeStatus={(_orders, status) => guardNextStatus(() => changeStatus(status))}
      />
    </View>
  );
}
