import { amountSchema, describeError, memoSchema, type Customer } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  AmountRow,
  Button,
  ErrorNotice,
  FormChipGroup,
  FormMoneyField,
  FormTextField,
  Notice,
  Sheet,
} from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { generateId } from '@/lib/id/generateIds';

const DIRECTIONS = ['subtract', 'add'] as const;
const SIGNS = { subtract: -1, add: 1 };

const adjustmentFormSchema = z.object({ direction: z.enum(DIRECTIONS), amount: amountSchema.min(1), note: memoSchema });

type AdjustBalanceSheetProps = { customer: Customer; onClose: () => void };

export function AdjustBalanceSheet({ customer, onClose }: AdjustBalanceSheetProps): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const locale = useLocale();
  const { control, handleSubmit, setError, formState } = useZodForm(adjustmentFormSchema, {
    direction: 'subtract',
    amount: undefined,
    note: '',
  });
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  // customer.prepaidBalance includes this adjustment as soon as it is queued.
  const [initialBalance] = useState(customer.prepaidBalance);
  const [chosenDirection, typedAmount] = useWatch({ control, name: ['direction', 'amount'] });
  const newBalance = initialBalance + SIGNS[chosenDirection] * (typedAmount || 0);

  async function saveAdjustment({ direction, amount, note }: z.infer<typeof adjustmentFormSchema>): Promise<void> {
    if (newBalance < 0) {
      const message = describeError({ code: 'insufficient_balance', details: { amount: initialBalance } }, locale);
      setError('amount', { message });
      return;
    }
    const body = {
      id: generateId(),
      kind: 'adjustment',
      amount: SIGNS[direction] * amount,
      note,
      createdAt: getCurrentTime().toISOString(),
    } as const;
    await submitMutation(
      { type: 'addPrepaidEntry', customerId: customer.id, body },
      { successMessage: t('common:result.saved'), onSaved: onClose },
    );
  }

  return (
    <Sheet title={t('adjust.title')} subtitle={t('adjust.explanation')} isDirty={formState.isDirty} onClose={onClose}>
      <FormChipGroup
        control={control}
        name="direction"
        label={t('adjust.direction')}
        isLabelHidden
        options={DIRECTIONS.map((value) => ({ value, label: t(`adjust.${value}`) }))}
      />
      {chosenDirection === 'subtract' && <Notice message={t('adjust.alternatives')} />}
      <FormMoneyField control={control} name="amount" label={t('adjust.amount')} />
      <FormTextField control={control} name="note" label={t('adjust.reason')} isOptional />
      <AmountRow variant="total" label={t('adjust.newBalance')} value={newBalance} />
      <ErrorNotice error={submitError} />
      <Button label={t('common:action.save')} isLoading={isSubmitting} onPress={handleSubmit(saveAdjustment)} />
    </Sheet>
  );
}
