import { calculatePaymentBalance, isFinalStatus, type Order, type PaymentMethod } from '@chanjang/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, Button, Notice, Sheet } from '@/components/ui';
import { useAdvanceOrders, useOrdersLabel } from '@/lib/order/useAdvanceOrders';

import { PaymentMethodButtons } from './PaymentMethodButtons';

type CompleteOrdersSheetProps = {
  /** Current data, so that the sum follows other devices' payments. Orders in a final status are skipped. */
  orders: Order[];
  onClose: () => void;
  /** Called after `onClose` when the user has confirmed. */
  onCompleted?: () => void;
};

export function CompleteOrdersSheet({ orders, onClose, onCompleted }: CompleteOrdersSheetProps): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const advanceOrders = useAdvanceOrders();
  const getOrdersLabel = useOrdersLabel();
  const isSubmittedRef = useRef(false);

  const openOrders = orders.filter((order) => !isFinalStatus(order.status));
  const unpaidAmounts = openOrders
    .map((order) => calculatePaymentBalance(order).amountOutstanding)
    .filter((amount) => amount > 0);
  const amountToCollect = unpaidAmounts.reduce((sum, amount) => sum + amount, 0);
  const title = t('complete.title', { orders: getOrdersLabel(openOrders) });

  function completeOrders(method: PaymentMethod | null): void {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    void advanceOrders(openOrders, 'completed', method);
    onClose();
    onCompleted?.();
  }

  return (
    <Sheet title={title} subtitle={t('complete.subtitle')} onClose={onClose}>
      {amountToCollect > 0 ? (
        <>
          {openOrders.length > 1 && (
            <AmountRow label={t('complete.unpaidOrders')} value={`${unpaidAmounts.length} / ${openOrders.length}`} />
          )}
          <AmountRow variant="total" label={t('complete.amountToCollect')} value={amountToCollect} />
          <PaymentMethodButtons onSelect={completeOrders} />
          <Button label={t('payLater')} variant="secondary" onPress={() => completeOrders(null)} />
        </>
      ) : (
        <>
          <Notice tone="success" message={t('complete.nothingOutstanding')} />
          <Button label={title} disabled={openOrders.length === 0} onPress={() => completeOrders(null)} />
        </>
      )}
    </Sheet>
  );
}
