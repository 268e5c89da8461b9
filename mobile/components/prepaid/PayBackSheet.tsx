import { withdrawalRequestSchema, type Customer, type PaymentMethod } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PaymentMethodButtons } from '@/components/payments/PaymentMethodButtons';
import { ErrorNotice, FormMoneyField, Sheet } from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { generateId } from '@/lib/id/generateIds';

type PayBackSheetProps = { customer: Customer; onClose: () => void };

/** Records a withdrawal: money that leaves both the balance and the money received. */
export function PayBackSheet({ customer, onClose }: PayBackSheetProps): ReactElement {
  const { t } = useTranslation('prepaid');
  const { formatWon } = useFormatters();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const [initialBalance] = useState(customer.prepaidBalance);
  const schema = z.object({ amount: withdrawalRequestSchema.shape.amount.max(initialBalance) });
  const { control, handleSubmit, formState } = useZodForm(schema, { amount: initialBalance });

  async function saveWithdrawal(amount: number, method: PaymentMethod): Promise<void> {
    const createdAt = getCurrentTime().toISOString();
    await submitMutation(
      {
        type: 'addPrepaidEntry',
        customerId: customer.id,
        body: { id: generateId(), kind: 'withdrawal', amount, method, createdAt },
      },
      { successMessage: t('payBack.saved', { amount: formatWon(amount) }), onSaved: onClose },
    );
  }

  return (
    <Sheet
      title={t('payBack.title')}
      subtitle={t('summary', { name: customer.name, balance: formatWon(initialBalance) })}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FormMoneyField
        control={control}
        name="amount"
        label={t('payBack.amount')}
        hint={t('payBack.hint')}
        selectTextOnFocus
      />
      <ErrorNotice error={submitError} />
      <PaymentMethodButtons
        label={t('payBack.methodPrompt')}
        disabled={isSubmitting}
        onSelect={(method) => handleSubmit(({ amount }) => saveWithdrawal(amount, method))()}
      />
    </Sheet>
  );
}
