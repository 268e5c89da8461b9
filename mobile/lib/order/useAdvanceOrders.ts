import {
  buildStatusMutations,
  formatOrderNumber,
  type ForwardStatus,
  type MutationInput,
  type Order,
} from '@chanjang/core';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/lib/api/useErrorMessage';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useEnqueueMutation } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast/showToast';

/** `buildMutations` replaces the status steps of each order, for a caller that queues a payment with them. */
type AdvanceOrders = (
  orders: Order[],
  status: ForwardStatus | 'cancelled',
  buildMutations?: (order: Order, at: string) => MutationInput[],
) => Promise<void>;

type Rejection = { order: Order; error: Error };

/** Returns a function that formats one order as "#12" and several as "3 orders". */
export function useOrdersLabel(): (orders: Order[]) => string {
  const { t } = useTranslation();
  return (orders) =>
    orders.length === 1 && orders[0] ? formatOrderNumber(orders[0]) : t('orderCount', { count: orders.length });
}

/** Returns a function that takes orders through each remaining step to a status and reports the result in a toast. */
export function useAdvanceOrders(): AdvanceOrders {
  const { t } = useTranslation('orders');
  const enqueueMutation = useEnqueueMutation();
  const getErrorMessage = useErrorMessage();
  const getOrdersLabel = useOrdersLabel();

  return async (orders, status, buildMutations = (order, at) => buildStatusMutations(order, status, at)) => {
    const at = getCurrentTime().toISOString();

    // A rejection drops the rest of its array, so each order has an array of its own.
    async function advanceOrder(order: Order): Promise<Rejection[]> {
      const result = await enqueueMutation(buildMutations(order, at));
      return result.status === 'rejected' ? [{ order, error: result.error }] : [];
    }

    const rejections = (await Promise.all(orders.map(advanceOrder))).flat();
    if (rejections[0]) {
      const numbers = rejections.map(({ order }) => formatOrderNumber(order)).join(', ');
      showToast(t('result.rejected', { numbers }), { tone: 'danger', detail: getErrorMessage(rejections[0].error) });
    } else {
      showToast(t(`result.${status}`, { orders: getOrdersLabel(orders) }));
    }
  };
}
