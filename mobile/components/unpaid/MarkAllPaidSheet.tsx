import {
  buildPaymentMutations,
  calculatePaymentBalance,
  summarizeOrders,
  type Order,
  type PaymentMethod,
} from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentMethodButtons } from '@/components/payments/PaymentMethodButtons';
import { AmountRow, ErrorNotice, Sheet } from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { generateId } from '@/lib/id/generateIds';

type MarkAllPaidSheetProps = { orders: Order[]; onClose: () => void };

export function MarkAllPaidSheet({ orders, onClose }: MarkAllPaidSheetProps): ReactElement {
  const { t } = useTranslation(['unpaid', 'common']);
  const { formatWon } = useFormatters();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const { amountOutstanding } = summarizeOrders(orders);

  async function payOrders(method: PaymentMethod): Promise<void> {
    const paidAt = getCurrentTime().toISOString();
    const payments = orders.flatMap((order) => {
      const amount = calculatePaymentBalance(order).amountOutstanding;
      return buildPaymentMutations(order, { amount, method, paidAt }, generateId);
    });
    const successMessage = t('recorded', { amount: formatWon(amountOutstanding) });
    await submitMutation(payments, { successMessage, onSaved: onClose });
  }

  return (
    <Sheet title={t('markAllPaid')} subtitle={t('common:orderCount', { count: orders.length })} onClose={onClose}>
      <AmountRow variant="total" label={t('total')} value={amountOutstanding} />
      <ErrorNotice error={submitError} />
      <PaymentMethodButtons disabled={isSubmitting} onSelect={payOrders} />
    </Sheet>
  );
}
