import { calculatePaymentBalance, checkCustomerMismatch, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useCustomer } from '@/lib/customer/hooks';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useApplyBalance } from '@/lib/payment/useApplyBalance';

type PrepaidBalanceNoticeProps = { order: Order };

/** Offers a balance that an order has not used, because of hasCustomerMismatch or a later top-up. */
export function PrepaidBalanceNotice({ order }: PrepaidBalanceNoticeProps): ReactElement | null {
  const { t } = useTranslation(['orderDetail', 'common']);
  const { formatWon } = useFormatters();
  const applyBalance = useApplyBalance();
  const customer = useCustomer(order.customerId) ?? null;
  if (!customer) return null;

  const canApplyBalance = customer.prepaidBalance > 0 && calculatePaymentBalance(order).amountOutstanding > 0;
  const balanceText = t('balance.available', { amount: formatWon(customer.prepaidBalance) });
  const applyAction = { label: t('balance.apply'), onPress: () => applyBalance(customer, [order]) };

  if (!canApplyBalance && (order.status === 'completed' || !order.hasCustomerMismatch)) return null;
  if (!checkCustomerMismatch(order, customer)) return <Notice message={balanceText} action={applyAction} />;

  const messageLines = [
    t('mismatch.names', { submittedName: order.submittedName, customerName: customer.name }),
    order.fulfilment === 'delivery' && t('mismatch.address', { address: customer.address ?? t('common:none') }),
    balanceText,
  ];
  return (
    <Notice
      tone="warning"
      title={t('mismatch.title')}
      message={messageLines.filter(Boolean).join('\n')}
      action={canApplyBalance ? applyAction : undefined}
    />
  );
}
