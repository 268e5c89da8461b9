import { calculateCashReceiptDue, formatCashReceiptNumber, toOrderReference } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import type { ReceiptEntry } from '@/lib/cashReceipt/receiptEntries';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useTextActions } from '@/lib/services/useTextActions';
import { useDispatchMutation } from '@/lib/sync/hooks';

const STATE_COLORS = { toIssue: 'warning', toCancel: 'danger', issued: 'success', none: 'textMuted' } as const;

type CashReceiptControlsProps = {
  /** Their orders have the same cashReceiptNumber. */
  entries: ReceiptEntry[];
  /** Called with the entries whose orders have the new cashReceiptAmount. */
  onRecord: (recordedEntries: ReceiptEntry[]) => void;
};

function getReceiptState(dueAmount: number, issuedAmount: number): keyof typeof STATE_COLORS {
  if (dueAmount !== 0) return dueAmount > 0 ? 'toIssue' : 'toCancel';
  return issuedAmount > 0 ? 'issued' : 'none';
}

/** The number and state of one cash receipt, with its actions. Renders nothing for orders without a number. */
export function CashReceiptControls({ entries, onRecord }: CashReceiptControlsProps): ReactElement | null {
  const { t } = useTranslation(['cashReceipts', 'common']);
  const { formatWon } = useFormatters();
  const { copyText } = useTextActions();
  const dispatchMutation = useDispatchMutation();
  const guardDoubleTap = useDoubleTapGuard();
  const cashReceiptNumber = entries[0]?.order.cashReceiptNumber;
  if (!cashReceiptNumber) return null;

  /** Undo replaces the pressed button, so the second tap of a double tap would undo the first. */
  function recordReceipt(getAmount: (entry: ReceiptEntry) => number): Promise<void> {
    return guardDoubleTap(() => {
      dispatchMutation(
        entries.map((entry) => ({
          type: 'recordCashReceipt',
          order: toOrderReference(entry.order),
          body: { amount: getAmount(entry) },
        })),
      );
      onRecord(entries.map((entry) => ({ ...entry, order: { ...entry.order, cashReceiptAmount: getAmount(entry) } })));
    });
  }

  const dueAmount = entries.reduce((sum, { order }) => sum + calculateCashReceiptDue(order), 0);
  const issuedAmount = entries.reduce((sum, { order }) => sum + order.cashReceiptAmount, 0);
  const canUndo = entries.some(({ order, undoAmount }) => order.cashReceiptAmount !== undoAmount);
  const state = getReceiptState(dueAmount, issuedAmount);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View className="grow">
        <Text variant="bodyStrong" color={STATE_COLORS[state]}>
          {t(`state.${state}`, { amount: formatWon(Math.abs(dueAmount) || issuedAmount) })}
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
            onPress={() => recordReceipt(({ order }) => order.cashReceiptAmount + calculateCashReceiptDue(order))}
          />
        </View>
      )}
      {dueAmount === 0 && canUndo && (
        <Button
          label={t('undo')}
          variant="secondary"
          size="small"
          onPress={() => recordReceipt(({ undoAmount }) => undoAmount)}
        />
      )}
    </View>
  );
}
