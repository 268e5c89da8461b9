import { buildPaymentMutations, calculatePaymentBalance, LIMITS, type Order, type PaymentMethod } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorNotice, FormMoneyField, Notice, Sheet } from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { generateId } from '@/lib/id/generateIds';

import { PaymentMethodButtons } from './PaymentMethodButtons';

export type PaymentKind = 'payment' | 'refund';

type PaymentSheetProps = { order: Order; kind: PaymentKind; onClose: () => void };

function getAmountRules(order: Order, kind: PaymentKind): { sign: number; defaultAmount: number; maxAmount: number } {
  const { amountOutstanding, refundDue } = calculatePaymentBalance(order);
  return kind === 'payment'
    ? { sign: 1, defaultAmount: amountOutstanding, maxAmount: Math.max(amountOutstanding, LIMITS.amount) }
    : { sign: -1, defaultAmount: refundDue || order.amountPaid, maxAmount: order.amountPaid };
}

export function PaymentSheet({ order, kind, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation('payments');
  const { formatWon } = useFormatters();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const { sign, defaultAmount, maxAmount } = getAmountRules(order, kind);
  const schema = z.object({ amount: z.number().min(1).max(maxAmount) });
  const { control, handleSubmit, formState } = useZodForm(schema, { amount: defaultAmount });
  const enteredAmount = useWatch({ control, name: 'amount' }) || 0;
  const { amountOutstanding, refundDue } = calculatePaymentBalance({
    ...order,
    amountPaid: order.amountPaid + sign * enteredAmount,
  });
  // During submission `order` already includes the entered amount.
  const hasPreview = !isSubmitting && enteredAmount <= maxAmount;

  async function recordPayment(amount: number, method: PaymentMethod): Promise<void> {
    const payment = { amount: sign * amount, method, paidAt: getCurrentTime().toISOString() };
    const successMessage = t(`${kind}Form.recorded`, { amount: formatWon(amount) });
    await submitMutation(buildPaymentMutations(order, payment, generateId), { successMessage, onSaved: onClose });
  }

  return (
    <Sheet title={t(`${kind}Form.title`)} isDirty={formState.isDirty} onClose={onClose}>
      <FormMoneyField
        control={control}
        name="amount"
        label={t(`${kind}Form.amount`)}
        hint={
          hasPreview && amountOutstanding > 0
            ? t('remainder', { amount: formatWon(amountOutstanding) })
            : t(`${kind}Form.hint`)
        }
        selectTextOnFocus
      />
      {hasPreview && kind === 'payment' && refundDue > 0 && (
        <Notice tone="warning" message={t('overpayment', { amount: formatWon(refundDue) })} />
      )}
      <ErrorNotice error={submitError} />
      <PaymentMethodButtons
        label={t(`${kind}Form.methodPrompt`)}
        disabled={isSubmitting}
        onSelect={(method) => handleSubmit(({ amount }) => recordPayment(amount, method))()}
      />
    </Sheet>
  );
}
