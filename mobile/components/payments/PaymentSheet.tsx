import {
  allocatePayment,
  buildPaymentMutations,
  calculatePaymentBalance,
  formatOrderNumber,
  LIMITS,
  summarizeOrders,
  type Order,
  type PaymentMethod,
} from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { AmountRow, Checkbox, ErrorNotice, FormMoneyField, Notice, Sheet, Text } from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { generateId } from '@/lib/id/generateIds';
import { useWaiveRest } from '@/lib/payment/useWaiveRest';

import { PaymentMethodButtons } from './PaymentMethodButtons';

type PaymentSheetProps = {
  /** Oldest first. The sheet keeps those that it opened with, so an order that arrives later cannot join the sum. */
  initialOrders: Order[];
  onClose: () => void;
};

/** Records one amount for one or several unpaid orders. */
export function PaymentSheet({ initialOrders, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const { formatWon, formatBusinessDate } = useFormatters();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const waiveRest = useWaiveRest();
  const [orders] = useState(initialOrders);
  const [isWaived, setIsWaived] = useState(false);
  const { amountOutstanding } = summarizeOrders(orders);
  const schema = z.object({ amount: z.number().min(1).max(Math.max(amountOutstanding, LIMITS.amount)) });
  const { control, handleSubmit, formState } = useZodForm(schema, { amount: amountOutstanding });
  const enteredAmount = useWatch({ control, name: 'amount' }) || 0;

  const restAmount = amountOutstanding - enteredAmount;
  const allocations = allocatePayment(orders, enteredAmount);
  const underpaidOrders = allocations
    .map(({ order, amount }) => ({ ...order, amountPaid: order.amountPaid + amount }))
    .filter((order) => calculatePaymentBalance(order).amountOutstanding > 0);
  const canWaive = enteredAmount > 0 && restAmount > 0;

  async function recordPayments(method: PaymentMethod): Promise<void> {
    const paidAt = getCurrentTime().toISOString();
    const payments = allocations.flatMap(({ order, amount }) =>
      buildPaymentMutations(order, { amount, method, paidAt }, generateId),
    );
    const successMessage = t('paymentForm.recorded', { count: orders.length, amount: formatWon(enteredAmount) });
    const isSaved = await submitMutation(payments, { successMessage, onSaved: onClose });
    // Queued apart from the payments, so that a rejected waiver does not invite recording them again.
    if (isSaved && canWaive && isWaived) underpaidOrders.forEach(waiveRest);
  }

  return (
    <Sheet
      title={t('paymentForm.title')}
      subtitle={orders.length > 1 ? t('common:orderCount', { count: orders.length }) : undefined}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FormMoneyField
        control={control}
        name="amount"
        label={t('paymentForm.amount')}
        hint={
          restAmount > 0 && !(canWaive && isWaived)
            ? t('remainder', { amount: formatWon(restAmount) })
            : t('paymentForm.hint')
        }
        selectTextOnFocus
      />
      {canWaive && (
        <Checkbox
          label={t('waive.option', { amount: formatWon(restAmount) })}
          value={isWaived}
          onChange={setIsWaived}
        />
      )}
      {restAmount < 0 && <Notice tone="warning" message={t('overpayment', { amount: formatWon(-restAmount) })} />}
      <ErrorNotice error={submitError} />
      <PaymentMethodButtons
        disabled={isSubmitting}
        onSelect={(method) => handleSubmit(() => recordPayments(method))()}
      />
      {orders.length > 1 && (
        <View className="gap-1.5">
          <Text variant="label">{t('paymentForm.allocation')}</Text>
          {allocations.map(({ order, amount }) => (
            <AmountRow
              key={order.id}
              label={`${formatBusinessDate(order.businessDate)} ${formatOrderNumber(order)}`}
              value={amount}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
