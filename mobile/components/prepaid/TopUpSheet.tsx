import { amountSchema, formatNumber, PAYMENT_METHODS, topUpRequestSchema, type Customer } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { AmountRow, Button, Chip, ChipRow, ErrorNotice, FormChipGroup, FormMoneyField, Sheet } from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { generateId } from '@/lib/id/generateIds';

const PRESET_AMOUNTS = [30_000, 50_000, 100_000, 200_000];

const topUpFormSchema = topUpRequestSchema
  .pick({ amount: true, method: true })
  .extend({ bonus: amountSchema.nullable() });

type TopUpSheetProps = { customer: Pick<Customer, 'id' | 'name' | 'prepaidBalance'>; onClose: () => void };

export function TopUpSheet({ customer, onClose }: TopUpSheetProps): ReactElement {
  const { t } = useTranslation(['prepaid', 'common']);
  const { formatWon } = useFormatters();
  const { control, handleSubmit, setValue, formState } = useZodForm(topUpFormSchema, {
    amount: undefined,
    bonus: null,
    method: 'transfer',
  });
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  // customer.prepaidBalance includes this top-up as soon as it is queued.
  const [initialBalance] = useState(customer.prepaidBalance);
  const [typedAmount, typedBonus] = useWatch({ control, name: ['amount', 'bonus'] });
  const addedAmount = (typedAmount || 0) + (typedBonus || 0);

  async function saveTopUp({ amount, bonus, method }: z.infer<typeof topUpFormSchema>): Promise<void> {
    const body = {
      id: generateId(),
      kind: 'top_up',
      amount,
      bonus: bonus ?? undefined,
      method,
      createdAt: getCurrentTime().toISOString(),
    } as const;
    await submitMutation(
      { type: 'addPrepaidEntry', customerId: customer.id, body },
      { successMessage: t('saved', { amount: formatWon(addedAmount) }), onSaved: onClose },
    );
  }

  return (
    <Sheet
      title={t('topUp')}
      subtitle={t('summary', { name: customer.name, balance: formatWon(initialBalance) })}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <View className="gap-1">
        <FormMoneyField control={control} name="amount" label={t('amount')} />
        <ChipRow isScrollable>
          {PRESET_AMOUNTS.map((amount) => (
            <Chip
              key={amount}
              label={formatNumber(amount)}
              accessibilityLabel={formatWon(amount)}
              isSelected={amount === typedAmount}
              onPress={() => setValue('amount', amount, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipRow>
      </View>
      <FormMoneyField control={control} name="bonus" label={t('bonus')} hint={t('bonusHint')} isOptional />
      <FormChipGroup
        control={control}
        name="method"
        label={t('method')}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`common:paymentMethod.${value}`) }))}
      />
      <AmountRow variant="total" label={t('newBalance')} value={initialBalance + addedAmount} />
      <ErrorNotice error={submitError} />
      <Button label={t('submit')} isLoading={isSubmitting} onPress={handleSubmit(saveTopUp)} />
    </Sheet>
  );
}
