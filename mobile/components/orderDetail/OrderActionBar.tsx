import { buildStatusMutations, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NextStatusButton } from '@/components/orders/NextStatusButton';
import { Button } from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useChangeOrderStatus } from '@/lib/order/hooks';
import { useConfirmCancellation } from '@/lib/order/useConfirmCancellation';
import { useDispatchMutation } from '@/lib/sync/hooks';

type OrderActionBarProps = { order: Order };

export function OrderActionBar({ order }: OrderActionBarProps): ReactElement {
  const { t } = useTranslation('orderDetail');
  const confirmCancellation = useConfirmCancellation();
  const guardDoubleTap = useDoubleTapGuard();
  const dispatchMutation = useDispatchMutation();
  const changeOrderStatus = useChangeOrderStatus();

  async function cancelOrder(): Promise<void> {
    const isConfirmed = await confirmCancellation([order]);
    if (isConfirmed) dispatchMutation(buildStatusMutations(order, 'cancelled', getCurrentTime().toISOString()));
  }

  return (
    <View className="flex-row gap-2">
      <Button label={t('cancel.action')} variant="secondary" onPress={() => guardDoubleTap(cancelOrder)} />
      <NextStatusButton order={order} size="large" onChangeStatus={changeOrderStatus} />
    </View>
  );
}
