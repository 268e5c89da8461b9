import { buildPaymentMutations, calculatePaymentBalance, type Order, type RefundMethod } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorNotice, FormMoneyField, Sheet } from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { generateId } from '@/lib/id/generateIds';

import { RefundMethodButtons } from './RefundMethodButtons';

type RefundSheetProps = { initialOrder: Order; onClose: () => void };

/** Pays out a refund due. More than that would leave a debt, so it needs an edit or a correction first. */
export function RefundSheet({ initialOrder, onClose }: RefundSheetProps): ReactElement {
  const { t } = useTranslation('payments');
  const { formatWon } = useFormatters();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const [order] = useState(initialOrder);
  const { refundDue } = calculatePaymentBalance(order);
  const schema = z.object({ amount: z.number().min(1).max(refundDue) });
  const { control, handleSubmit, formState } = useZodForm(schema, { amount: refundDue });

  async function recordRefund(amount: number, method: RefundMethod): Promise<void> {
    const refund = { amount: -amount, method, paidAt: getCurrentTime().toISOString() };
    const successMessage = t('refundForm.recorded', { amount: formatWon(amount) });
    await submitMutation(buildPaymentMutations(order, refund, generateId), { successMessage, onSaved: onClose });
  }

  return (
    <Sheet title={t('refundForm.title')} isDirty={formState.isDirty} onClose={onClose}>
      <FormMoneyField
        control={control}
        name="amount"
        label={t('refundForm.amount')}
        hint={t('refundForm.hint')}
        selectTextOnFocus
      />
      <ErrorNotice error={submitError} />
      <RefundMethodButtons
        orders={[order]}
        disabled={isSubmitting}
        onSelect={(method) => handleSubmit(({ amount }) => recordRefund(amount, method))()}
      />
    </Sheet>
  );
}
