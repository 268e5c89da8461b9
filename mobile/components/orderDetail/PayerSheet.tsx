import { buildUpdateOrderMutation, orderDetailsSchema, type Order } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Button, ErrorNotice, FormTextField, Notice, Sheet } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useCustomer } from '@/lib/customer/hooks';
import { omitUnchanged } from '@/lib/form/omitUnchanged';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';

const payerSchema = orderDetailsSchema.pick({ payerName: true, cashReceiptNumber: true });

type PayerSheetProps = { initialOrder: Order; onClose: () => void };

/** Edits the payer name and the cash receipt number, which a completed order also accepts. */
export function PayerSheet({ initialOrder, onClose }: PayerSheetProps): ReactElement {
  const { t } = useTranslation(['orderForm', 'cashReceipts', 'common']);
  const { store } = useMembership();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const [order] = useState(initialOrder);
  const customer = useCustomer(order.customerId) ?? null;
  const { control, handleSubmit, formState } = useZodForm(payerSchema, {
    payerName: order.payerName ?? '',
    cashReceiptNumber: order.cashReceiptNumber ?? '',
  });

  async function savePayer(values: z.infer<typeof payerSchema>): Promise<void> {
    const request = {
      payerName: omitUnchanged(values.payerName, order.payerName),
      cashReceiptNumber: omitUnchanged(values.cashReceiptNumber, order.cashReceiptNumber),
    };
    const editedAt = getCurrentTime().toISOString();
    await submitMutation(buildUpdateOrderMutation(order, { request, menuItems: [], customer, store, editedAt }), {
      successMessage: t('common:result.saved'),
      onSaved: onClose,
    });
  }

  return (
    <Sheet title={t('payer.expand')} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField control={control} name="payerName" label={t('field.payerName')} autoCorrect={false} isOptional />
      <FormTextField
        control={control}
        name="cashReceiptNumber"
        label={t('field.cashReceiptNumber')}
        hint={t('payer.cashReceiptHint')}
        keyboardType="phone-pad"
        isOptional
      />
      {order.cashReceiptAmount > 0 && <Notice tone="warning" message={t('cashReceipts:alreadyIssued')} />}
      <ErrorNotice error={submitError} />
      <Button label={t('common:action.save')} isLoading={isSubmitting} onPress={handleSubmit(savePayer)} />
    </Sheet>
  );
}
