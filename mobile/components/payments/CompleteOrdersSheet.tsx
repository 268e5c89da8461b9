import {
  buildCompletionMutations,
  buildPaymentMutations,
  calculatePaymentBalance,
  formatOrderNumber,
  isFinalStatus,
  summarizeOrders,
  type MutationInput,
  type Order,
  type PaymentMethod,
  type RefundMethod,
} from '@chanjang/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, Button, Notice, Sheet } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { generateId } from '@/lib/id/generateIds';
import { useAdvanceOrders, useOrdersLabel } from '@/lib/order/useAdvanceOrders';

import { PayLaterStep } from './PayLaterStep';
import { PaymentMethodButtons } from './PaymentMethodButtons';
import { RefundMethodButtons } from './RefundMethodButtons';

type CompleteOrdersSheetProps = {
  /** Current data, so that the sum follows other devices' payments. Orders in a final status are skipped. */
  orders: Order[];
  onClose: () => void;
  /** Called after `onClose` when the user has confirmed. */
  onCompleted?: () => void;
};

export function CompleteOrdersSheet({ orders, onClose, onCompleted }: CompleteOrdersSheetProps): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const { formatWon } = useFormatters();
  const advanceOrders = useAdvanceOrders();
  const getOrdersLabel = useOrdersLabel();
  const isSubmittedRef = useRef(false);
  const [isAskingCustomer, setIsAskingCustomer] = useState(false);

  const openOrders = orders.filter((order) => !isFinalStatus(order.status));
  const unpaidOrders = openOrders.filter((order) => calculatePaymentBalance(order).amountOutstanding > 0);
  const ordersWithoutCustomer = unpaidOrders.filter((order) => order.customerId === null);
  const overpaidOrders = openOrders.filter((order) => calculatePaymentBalance(order).refundDue > 0);
  const refundDue = overpaidOrders.reduce((sum, order) => sum + calculatePaymentBalance(order).refundDue, 0);
  const title = t('complete.title', { orders: getOrdersLabel(openOrders) });

  /** The mutations of listFollowUps are queued after the status steps of their order. */
  function completeOrders(
    method: PaymentMethod | null,
    listFollowUps?: (order: Order, at: string) => MutationInput[] | undefined,
  ): void {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    void advanceOrders(openOrders, 'completed', (order, at) => [
      ...buildCompletionMutations(order, { method, at }, generateId),
      ...(listFollowUps?.(order, at) ?? []),
    ]);
    onClose();
    onCompleted?.();
  }

  function completeWithRefund(method: RefundMethod): void {
    completeOrders(null, (order, paidAt) =>
      buildPaymentMutations(order, { amount: -calculatePaymentBalance(order).refundDue, method, paidAt }, generateId),
    );
  }

  function renderStep(): ReactElement {
    if (isAskingCustomer) {
      return (
        <PayLaterStep
          initialOrders={ordersWithoutCustomer}
          onDone={(assignments) => completeOrders(null, ({ id }) => assignments[id])}
        />
      );
    }
    if (unpaidOrders.length > 0) {
      return (
        <>
          {openOrders.length > 1 && (
            <AmountRow label={t('complete.unpaidOrders')} value={`${unpaidOrders.length} / ${openOrders.length}`} />
          )}
          <AmountRow
            variant="total"
            label={t('complete.amountToCollect')}
            value={summarizeOrders(unpaidOrders).amountOutstanding}
          />
          {refundDue > 0 && (
            <Notice
              tone="warning"
              message={t('complete.refundRemains', {
                orders: overpaidOrders.map(formatOrderNumber).join(', '),
                amount: formatWon(refundDue),
              })}
            />
          )}
          <PaymentMethodButtons onSelect={completeOrders} />
          <Button
            label={t('payLater')}
            variant="secondary"
            onPress={() => (ordersWithoutCustomer.length > 0 ? setIsAskingCustomer(true) : completeOrders(null))}
          />
        </>
      );
    }
    if (refundDue > 0) {
      return (
        <>
          <AmountRow
            variant="total"
            label={t('common:paymentStatus.refundDue')}
            value={refundDue}
            valueColor="danger"
          />
          <RefundMethodButtons
            orders={overpaidOrders.map((order) => ({ ...order, status: 'completed' }))}
            onSelect={completeWithRefund}
          />
          <Button label={t('complete.refundLater')} variant="secondary" onPress={() => completeOrders(null)} />
        </>
      );
    }
    return (
      <>
        <Notice tone="success" message={t('complete.nothingOutstanding')} />
        <Button label={title} disabled={openOrders.length === 0} onPress={() => completeOrders(null)} />
      </>
    );
  }

  return (
    <Sheet title={title} subtitle={t('complete.subtitle')} onClose={onClose}>
      {renderStep()}
    </Sheet>
  );
}
