import {
  calculatePaymentBalance,
  formatOrderLines,
  formatOrderNumber,
  type MutationInput,
  type Order,
} from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

import { CustomerAssignment } from './CustomerAssignment';

/** By order id, the mutations that set its customer. */
type Assignments = Record<string, MutationInput[]>;

type PayLaterStepProps = { initialOrders: Order[]; onDone: (assignments: Assignments) => void };

/** Asks who will pay, for each of initialOrders in turn. */
export function PayLaterStep({ initialOrders, onDone }: PayLaterStepProps): ReactElement | null {
  const { t } = useTranslation('payments');
  const { formatWon } = useFormatters();
  const [orders] = useState(initialOrders);
  const [assignments, setAssignments] = useState<Assignments>({});
  const [order, nextOrder] = orders.filter(({ id }) => !(id in assignments));
  if (!order) return null;

  function saveAnswer(orderId: string, mutations: MutationInput[]): void {
    const nextAssignments = { ...assignments, [orderId]: mutations };
    if (nextOrder) setAssignments(nextAssignments);
    else onDone(nextAssignments);
  }

  return (
    <>
      <View>
        <Text variant="heading">
          {t('customer.question', { amount: formatWon(calculatePaymentBalance(order).amountOutstanding) })}
        </Text>
        <Text color="textMuted" numberOfLines={2}>
          {joinDetails([formatOrderNumber(order), formatOrderLines(order.lines)])}
        </Text>
      </View>
      <CustomerAssignment key={order.id} order={order} onConfirm={(mutations) => saveAnswer(order.id, mutations)} />
      <Button label={t('customer.skip')} variant="secondary" onPress={() => saveAnswer(order.id, [])} />
    </>
  );
}
