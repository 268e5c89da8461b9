import type { LedgerEntry } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { openOrderDetail } from '@/lib/order/navigation';
import { joinDetails } from '@/lib/text/joinDetails';

type LedgerRowProps = { entry: LedgerEntry };

export function LedgerRow({ entry }: LedgerRowProps): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { formatDateTime, formatWon } = useFormatters();
  const { kind, amount, balance, method, orderId, orderNumber, orderDate, note, authorName, createdAt } = entry;
  const titleParts = [
    t(`ledger.kind.${kind}`),
    orderNumber !== null && `#${orderNumber}`,
    method && t(`common:paymentMethod.${method}`),
  ];
  const captionParts = [formatDateTime(createdAt), authorName];

  const content = (
    <View className="gap-0.5 px-4 py-3">
      <View className="flex-row justify-between gap-3">
        <Text variant="bodyStrong" className="shrink">
          {joinDetails(titleParts)}
        </Text>
        <Text variant="bodyStrong" color={amount > 0 ? 'success' : 'text'}>
          {`${amount > 0 ? '+' : '−'}${formatWon(Math.abs(amount))}`}
        </Text>
      </View>
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" color="textMuted" className="flex-1">
          {joinDetails(captionParts)}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('ledger.balance', { amount: formatWon(balance) })}
        </Text>
      </View>
      {note !== null && <Text variant="caption">{note}</Text>}
    </View>
  );

  if (!orderId || !orderDate) return <View accessible>{content}</View>;
  return (
    <Pressable
      role="button"
      className="active:bg-background"
      onPress={() => openOrderDetail({ id: orderId, businessDate: orderDate })}
    >
      {content}
    </Pressable>
  );
}
