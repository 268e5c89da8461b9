import type { Order } from '@chanjang/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadStateScreen } from '@/components/ui';
import { useDay } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';
import { getOrderDetailRoute } from '@/lib/order/navigation';
import { convertRequestToInput } from '@/lib/orderForm/orderInput';
import { useRejectedMutationParam } from '@/lib/orderForm/useRejectedMutationParam';

import { OrderEditor } from './OrderEditor';

function returnToOrderDetail(order: Order): void {
  router.dismissTo(getOrderDetailRoute(order));
}

export function EditOrderScreen(): ReactElement {
  const { t } = useTranslation('orderForm');
  const { id } = useLocalSearchParams<{ id: string }>();
  const dateParam = useDateParam();
  const mutation = useRejectedMutationParam();
  const rejectedMutation = mutation?.type === 'updateOrder' && mutation.order.id === id ? mutation : undefined;
  const { day, error, refetch } = useDay(rejectedMutation?.order.businessDate ?? dateParam);

  if (!day) return <LoadStateScreen title={t('editTitle')} error={error} onRetry={refetch} />;
  return (
    <OrderEditor
      day={day}
      orderId={id}
      initialInput={convertRequestToInput(rejectedMutation?.body ?? {})}
      rejectedMutation={rejectedMutation}
      // A correction returns to the list of changes that need attention.
      onSaved={rejectedMutation ? () => router.back() : returnToOrderDetail}
    />
  );
}
