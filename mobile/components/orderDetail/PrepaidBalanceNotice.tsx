import { buildUpdateOrderMutation, calculatePaymentBalance, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useCustomer } from '@/lib/customer/hooks';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useDispatchMutation } from '@/lib/sync/hooks';

type PrepaidBalanceNoticeProps = { order: Order };

/** Offers a balance that an open order has not used, because of hasCustomerMismatch or a later top-up. */
export function PrepaidBalanceNotice({ order }: PrepaidBalanceNoticeProps): ReactElement | null {
  const { t } = useTranslation(['orderDetail', 'common']);
  const { formatWon } = useFormatters();
  const { store } = useMembership();
  const dispatchMutation = useDispatchMutation();
  const guardDoubleTap = useDoubleTapGuard();
  const customer = useCustomer(order.customerId) ?? null;
  if (!customer) return null;

  const canApplyBalance = customer.prepaidBalance > 0 && calculatePaymentBalance(order).amountOutstanding > 0;
  const balanceText = t('balance.available', { amount: formatWon(customer.prepaidBalance) });
  const applyAction = { label: t('balance.apply'), onPress: () => guardDoubleTap(applyBalance) };

  function applyBalance(): void {
    const editedAt = getCurrentTime().toISOString();
    dispatchMutation(
      buildUpdateOrderMutation(order, { request: { applyPrepaid: true }, menuItems: [], customer, store, editedAt }),
    );
  }

  if (!order.hasCustomerMismatch) return canApplyBalance ? <Notice message={balanceText} action={applyAction} /> : null;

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
