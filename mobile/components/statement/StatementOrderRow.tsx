import { calculatePaymentBalance, formatOrderNumber, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AmountRow, Badge, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useLocale } from '@/lib/i18n/useLocale';
import { openOrderDetail } from '@/lib/order/navigation';
import { formatRowLabel, listOrderRows } from '@/lib/statement/statementRows';

type StatementOrderRowProps = { order: Order };

export function StatementOrderRow({ order }: StatementOrderRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatBusinessDate, formatWon } = useFormatters();
  const locale = useLocale();
  const { amountOutstanding } = calculatePaymentBalance(order);
  const isPaid = amountOutstanding === 0;

  return (
    <Pressable role="button" className="gap-0.5 px-4 py-3 active:bg-background" onPress={() => openOrderDetail(order)}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="bodyStrong">
          {formatBusinessDate(order.businessDate)} {formatOrderNumber(order)}
        </Text>
        <Badge
          tone={isPaid ? 'success' : 'warning'}
          label={t(isPaid ? 'paymentStatus.paid' : 'paymentStatus.unpaid')}
        />
        <Text variant="bodyStrong" className="grow text-right">
          {formatWon(order.total)}
        </Text>
      </View>
      {listOrderRows(order, locale).map((row, index) => (
        <AmountRow key={index} label={formatRowLabel(row)} value={row.amount} />
      ))}
      {!isPaid && amountOutstanding < order.total && (
        <AmountRow label={t('amount.outstanding')} value={amountOutstanding} valueColor="warning" />
      )}
    </Pressable>
  );
}
