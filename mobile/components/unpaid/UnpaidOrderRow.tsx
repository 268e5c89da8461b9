import { calculatePaymentBalance, formatOrderLines, formatOrderNumber, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Checkbox, StatusBadge, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { openOrderDetail } from '@/lib/order/navigation';

type UnpaidOrderRowProps = {
  order: Order;
  isDue: boolean;
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
};

export function UnpaidOrderRow({ order, isDue, isSelected, onSelect }: UnpaidOrderRowProps): ReactElement {
  const { t } = useTranslation('unpaid');
  const { formatBusinessDate, formatWon } = useFormatters();
  const title = `${formatBusinessDate(order.businessDate)} ${formatOrderNumber(order)}`;

  return (
    <View className="flex-row pl-1.5">
      <Checkbox label={title} isLabelHidden value={isSelected} onChange={onSelect} />
      <Pressable
        role="button"
        className="flex-1 gap-0.5 py-3 pl-1 pr-4 active:opacity-70"
        onPress={() => openOrderDetail(order)}
      >
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="bodyStrong" color={isDue ? 'warning' : 'text'} className="grow text-right">
            {formatWon(calculatePaymentBalance(order).amountOutstanding)}
          </Text>
        </View>
        <View className="flex-row items-start gap-2">
          <Text color="textMuted" numberOfLines={2} className="flex-1">
            {formatOrderLines(order.lines)}
          </Text>
          <StatusBadge status={order.status} />
        </View>
        {order.amountPaid > 0 && (
          <Text variant="caption" color="textMuted">
            {t('paidShare', { amount: formatWon(order.amountPaid) })}
          </Text>
        )}
      </Pressable>
    </View>
  );
}
