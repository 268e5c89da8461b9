import { calculatePaymentBalance, type Order } from '@chanjang/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';

type OrderAmountProps = {
  order: Order;
  /** Puts the total above the figure instead of before it. */
  isStacked?: boolean;
  className?: string;
};

/** The prominent figure of an order in a list: what is left to collect or refund, or else its total. */
export function OrderAmount({ order, isStacked, className }: OrderAmountProps): ReactElement {
  const { t } = useTranslation('payments');
  const { formatWon } = useFormatters();
  const { amountOutstanding, refundDue } = calculatePaymentBalance(order);
  const amount = amountOutstanding || -refundDue || order.total;
  const isCancelledTotal = order.status === 'cancelled' && refundDue === 0;
  const textColor = isCancelledTotal ? 'textMuted' : 'text';

  return (
    <View className={clsx(isStacked ? 'items-end' : 'flex-row items-baseline gap-1.5', className)}>
      {amount !== order.total && (
        <Text variant="caption" color="textMuted">
          {t('orderTotal', { amount: formatWon(order.total) })}
        </Text>
      )}
      <Text
        variant="heading"
        color={refundDue > 0 ? 'danger' : textColor}
        className={clsx(isCancelledTotal && 'line-through')}
      >
        {formatWon(amount)}
      </Text>
    </View>
  );
}
