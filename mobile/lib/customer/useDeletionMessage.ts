import {
  calculateCashReceiptDue,
  calculatePaymentBalance,
  formatOrderNumber,
  isFinalStatus,
  omitEnded,
  type Order,
} from '@chanjang/core';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/lib/day/useToday';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useReplica } from '@/lib/sync/replicaHooks';

const MAX_LISTED_ORDER_COUNT = 5;

/** Returns the text of the confirmation before a customer is deleted, which names their open orders and their debt. */
export function useDeletionMessage(customerId: string): string {
  const { t } = useTranslation(['customers', 'common']);
  const { formatBusinessDate, formatWon } = useFormatters();
  const orders = useReplica((replica) => replica.orders.listBy('customerId', customerId));
  const standingOrders = useReplica((replica) => replica.standingOrders.listBy('customerId', customerId));
  const hasStandingOrders = omitEnded(standingOrders, useToday()).length > 0;
  const openOrders = orders.filter(({ status }) => !isFinalStatus(status));
  const unlistedCount = openOrders.length - MAX_LISTED_ORDER_COUNT;
  const amountOutstanding = orders.reduce((sum, order) => sum + calculatePaymentBalance(order).amountOutstanding, 0);
  const hasCashReceiptsDue = orders.some((order) => calculateCashReceiptDue(order) !== 0);

  const describeOrder = (order: Order): string =>
    `${formatBusinessDate(order.businessDate)} ${formatOrderNumber(order)} ${t(`common:fulfilment.${order.fulfilment}`)}`;
  const orderLines = [t('remove.openOrders'), ...openOrders.slice(0, MAX_LISTED_ORDER_COUNT).map(describeOrder)];
  if (unlistedCount > 0) orderLines.push(t('remove.moreOrders', { qty: unlistedCount }));

  const paragraphs = [
    openOrders.length > 0 && orderLines.join('\n'),
    amountOutstanding > 0 && t('remove.unpaid', { amount: formatWon(amountOutstanding) }),
    hasCashReceiptsDue && t('remove.cashReceipts'),
    hasStandingOrders && t('remove.standingOrders'),
    t('remove.confirmMessage'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
