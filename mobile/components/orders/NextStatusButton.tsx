import { calculatePaymentBalance, formatOrderNumber, getNextStatus, type Order } from '@chanjang/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompleteOrdersSheet } from '@/components/payments/CompleteOrdersSheet';
import { Button } from '@/components/ui';
import { DOUBLE_TAP_MS } from '@/lib/form/useDoubleTapGuard';
import type { ChangeOrderStatus } from '@/lib/order/hooks';

const ROW_VARIANTS = { confirmed: 'primary', ready: 'tinted', completed: 'secondary' } as const;

type NextStatusButtonProps = {
  order: Order;
  onChangeStatus: ChangeOrderStatus;
  /** 'compact' is for a row, 'large' for an action bar. */
  size?: 'compact' | 'large';
};

/** Renders nothing for a completed or cancelled order. In a recycled row it needs `key={order.id}`. */
export function NextStatusButton({
  order,
  onChangeStatus,
  size = 'compact',
}: NextStatusButtonProps): ReactElement | null {
  const { t } = useTranslation('orders');
  const [isCompleting, setIsCompleting] = useState(false);
  // The button is briefly disabled after a status change, so a tap meant for one step cannot take the next.
  const [enabledStatus, setEnabledStatus] = useState(order.status);
  useEffect(() => {
    if (enabledStatus === order.status) return;
    const timer = setTimeout(() => setEnabledStatus(order.status), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [enabledStatus, order.status]);

  const nextStatus = getNextStatus(order.status);
  if (nextStatus === null) return null;

  const label = t(`statusAction.${nextStatus}`);
  const { amountOutstanding, refundDue } = calculatePaymentBalance(order);
  const needsPayment = nextStatus === 'completed' && (amountOutstanding > 0 || refundDue > 0);
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`${label} ${formatOrderNumber(order)}`}
        variant={size === 'compact' ? ROW_VARIANTS[nextStatus] : 'primary'}
        size={size}
        className={size === 'compact' ? 'min-w-[88px]' : 'flex-1'}
        disabled={enabledStatus !== order.status}
        onPress={() => (needsPayment ? setIsCompleting(true) : onChangeStatus([order], nextStatus))}
      />
      {isCompleting && <CompleteOrdersSheet orders={[order]} onClose={() => setIsCompleting(false)} />}
    </>
  );
}
