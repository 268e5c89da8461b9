import { isVoidableEntry } from '@chanjang/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { VoidButton } from '@/components/payments/VoidButton';
import { VoidedNote } from '@/components/payments/VoidedNote';
import { Text } from '@/components/ui';
import type { DisplayedLedgerEntry } from '@/lib/customer/useDisplayedLedger';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { openOrderDetail } from '@/lib/order/navigation';
import { joinDetails } from '@/lib/text/joinDetails';

type LedgerRowProps = { entry: DisplayedLedgerEntry };

export function LedgerRow({ entry }: LedgerRowProps): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { formatDateTime, formatWon } = useFormatters();
  const { kind, amount, balance, method, orderId, orderNumber, orderDate, note, authorName, createdAt } = entry;
  const isVoided = entry.voidedAt !== null;
  const isCredit = kind === 'top_up' && orderId !== null;
  const title = joinDetails([
    isCredit ? t('ledger.credit') : t(`ledger.kind.${kind}`),
    orderNumber ? `#${orderNumber}` : null,
    method && !isCredit && t(`common:paymentMethod.${method}`),
  ]);
  const amountText = `${amount > 0 ? '+' : '−'}${formatWon(Math.abs(amount))}`;

  const content = (
    <View className="gap-0.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="bodyStrong" className={clsx('shrink', isVoided && 'line-through')}>
          {title}
        </Text>
        <Text
          variant="bodyStrong"
          color={amount > 0 && !isVoided ? 'success' : 'text'}
          className={clsx(isVoided && 'line-through')}
        >
          {amountText}
        </Text>
      </View>
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" color="textMuted" className="flex-1">
          {joinDetails([formatDateTime(createdAt), authorName])}
        </Text>
        {balance !== undefined && (
          <Text variant="caption" color="textMuted">
            {t('ledger.balance', { amount: formatWon(balance) })}
          </Text>
        )}
      </View>
      {note !== null && <Text variant="caption">{note}</Text>}
      <VoidedNote entry={entry} />
    </View>
  );

  if (orderId && orderDate) {
    return (
      <Pressable
        role="button"
        className="px-4 py-3 active:bg-background"
        onPress={() => openOrderDetail({ id: orderId, businessDate: orderDate })}
      >
        {content}
      </Pressable>
    );
  }
  return (
    <View className="gap-1 px-4 py-3">
      <View accessible>{content}</View>
      {isVoidableEntry(entry) && !isVoided && (
        <VoidButton
          input={{ type: 'voidPrepaidEntry', entry }}
          entryLabel={`${title}: ${amountText}`}
          entryAuthorship={{ by: entry.createdBy, at: createdAt }}
          className="-my-3 self-end"
        />
      )}
    </View>
  );
}
