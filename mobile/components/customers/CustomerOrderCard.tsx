import { calculatePaymentBalance, formatOrderLines, formatOrderNumber, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrderAmount } from '@/components/payments/OrderAmount';
import { Badge, Card, StatusBadge, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { openOrderDetail } from '@/lib/order/navigation';

type CustomerOrderCardProps = { order: Order };

export function CustomerOrderCard({ order }: CustomerOrderCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatBusinessDate } = useFormatters();
  const { amountOutstanding, refundDue } = calculatePaymentBalance(order);

  return (
    <Card onPress={() => openOrderDetail(order)} className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Text variant="bodyStrong">{formatBusinessDate(order.businessDate)}</Text>
        <Text variant="bodyStrong" color="primaryDark" className="flex-1">
          {formatOrderNumber(order)}
        </Text>
        <StatusBadge status={order.status} />
      </View>
      <Text numberOfLines={2}>{formatOrderLines(order.lines)}</Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="label" color="textMuted">
          {t(`fulfilment.${order.fulfilment}`)}
        </Text>
        {amountOutstanding > 0 && <Badge tone="warning" label={t('paymentStatus.unpaid')} />}
        {refundDue > 0 && <Badge tone="danger" label={t('paymentStatus.refundDue')} />}
        <OrderAmount order={order} className="ml-auto" />
      </View>
    </Card>
  );
}
