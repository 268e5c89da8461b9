import { calculatePaymentBalance, formatOrderLines, formatOrderNumber, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, StatusBadge, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { openOrderDetail } from '@/lib/order/navigation';

type UnpaidOrderCardProps = { order: Order };

export function UnpaidOrderCard({ order }: UnpaidOrderCardProps): ReactElement {
  const { t } = useTranslation('unpaid');
  const { formatBusinessDate, formatWon } = useFormatters();

  return (
    <Card className="gap-1.5" onPress={() => openOrderDetail(order)}>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="bodyStrong" className="shrink">
          {formatBusinessDate(order.businessDate)} {formatOrderNumber(order)}
        </Text>
        <StatusBadge status={order.status} />
      </View>
      <Text numberOfLines={2}>{formatOrderLines(order.lines)}</Text>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        {order.amountPaid > 0 && (
          <Text variant="caption" color="textMuted">
            {t('paidShare', { amount: formatWon(order.amountPaid) })}
          </Text>
        )}
        <Text variant="heading" color="warning">
          {formatWon(calculatePaymentBalance(order).amountOutstanding)}
        </Text>
      </View>
    </Card>
  );
}
