import { calculatePaymentBalance, formatOrderLines, formatOrderNumber, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card, Checkbox, StatusBadge, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { openOrderDetail } from '@/lib/order/navigation';

type UnpaidOrderCardProps = {
  order: Order;
  isDue: boolean;
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
};

export function UnpaidOrderCard({ order, isDue, isSelected, onSelect }: UnpaidOrderCardProps): ReactElement {
  const { t } = useTranslation('unpaid');
  const { formatBusinessDate, formatWon } = useFormatters();
  const title = `${formatBusinessDate(order.businessDate)} ${formatOrderNumber(order)}`;

  return (
    <Card isPadded={false} className="flex-row">
      <View className="flex-row pl-1.5">
        <Checkbox label={title} isLabelHidden value={isSelected} onChange={onSelect} />
      </View>
      <Pressable
        role="button"
        className="flex-1 gap-1.5 py-4 pl-1 pr-4 active:opacity-70"
        onPress={() => openOrderDetail(order)}
      >
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="bodyStrong" className="shrink">
            {title}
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
          <Text variant="heading" color={isDue ? 'warning' : 'text'}>
            {formatWon(calculatePaymentBalance(order).amountOutstanding)}
          </Text>
        </View>
      </Pressable>
    </Card>
  );
}
