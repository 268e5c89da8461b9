import { calculateCashReceiptDue, formatCashReceiptNumber, toOrderReference, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useTextActions } from '@/lib/services/useTextActions';
import { useDispatchMutation } from '@/lib/sync/hooks';

const STATE_COLORS = { toIssue: 'warning', toCancel: 'danger', issued: 'success', none: 'textMuted' } as const;

type CashReceiptControlsProps = {
  order: Order;
  /** The cashReceiptAmount that Undo restores. */
  undoAmount?: number;
  /** Called with the new cashReceiptAmount. */
  onRecord?: (amount: number) => void;
};

function getReceiptState(order: Order): keyof typeof STATE_COLORS {
  const dueAmount = calculateCashReceiptDue(order);
  if (dueAmount !== 0) return dueAmount > 0 ? 'toIssue' : 'toCancel';
  return order.cashReceiptAmount > 0 ? 'issued' : 'none';
}

/** The number and state of an order's cash receipt, with its actions. Renders nothing for an order without a number. */
export function CashReceiptControls({
  order,
  undoAmount = 0,
  onRecord,
}: CashReceiptControlsProps): ReactElement | null {
  const { t } = useTranslation(['cashReceipts', 'common']);
  const { formatWon } = useFormatters();
  const { copyText } = useTextActions();
  const dispatchMutation = useDispatchMutation();
  const guardDoubleTap = useDoubleTapGuard();
  const { cashReceiptNumber, cashReceiptAmount } = order;
  if (cashReceiptNumber === null) return null;

  /** Undo replaces the pressed button, so the second tap of a double tap would undo the first. */
  function recordReceipt(amount: number): Promise<void> {
    return guardDoubleTap(() => {
      dispatchMutation({ type: 'recordCashReceipt', order: toOrderReference(order), body: { amount } });
      onRecord?.(amount);
    });
  }

  const dueAmount = calculateCashReceiptDue(order);
  const state = getReceiptState(order);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View className="grow">
        <Text variant="bodyStrong" color={STATE_COLORS[state]}>
          {t(`state.${state}`, { amount: formatWon(Math.abs(dueAmount) || cashReceiptAmount) })}
        </Text>
        <Text selectable>{formatCashReceiptNumber(cashReceiptNumber)}</Text>
      </View>
      {dueAmount !== 0 && (
        <View className="flex-row gap-2">
          <Button
            label={t('common:action.copy')}
            variant="secondary"
            size="small"
            onPress={() => copyText(cashReceiptNumber)}
          />
          <Button
            label={t(dueAmount > 0 ? 'markIssued' : 'markCancelled')}
            variant="tinted"
            size="small"
            onPress={() => recordReceipt(cashReceiptAmount + dueAmount)}
          />
        </View>
      )}
      {dueAmount === 0 && cashReceiptAmount !== undoAmount && (
        <Button label={t('undo')} variant="secondary" size="small" onPress={() => recordReceipt(undoAmount)} />
      )}
    </View>
  );
}
