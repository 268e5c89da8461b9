import type { UnpaidBalance } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, InitialTile, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { openUnpaidOrders } from '@/lib/unpaid/navigation';

type UnpaidBalanceCardProps = { balance: UnpaidBalance; isDue: boolean };

export function UnpaidBalanceCard({ balance, isDue }: UnpaidBalanceCardProps): ReactElement {
  const { t } = useTranslation('unpaid');
  const { formatBusinessDate, formatWon } = useFormatters();
  const { customerId, customerName, orderCount, oldestDate, amountOutstanding } = balance;

  return (
    <Card className="flex-row items-center gap-3" onPress={() => openUnpaidOrders(customerId)}>
      <InitialTile name={customerName ?? ''} tone={customerName ? 'primary' : 'neutral'} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
            {customerName || t(customerId ? 'removedCustomer' : 'noCustomer')}
          </Text>
          <Text variant="bodyStrong" color={isDue ? 'warning' : 'text'}>
            {formatWon(amountOutstanding)}
          </Text>
        </View>
        <Text variant="caption" color="textMuted">
          {t('since', { count: orderCount, date: formatBusinessDate(oldestDate) })}
        </Text>
      </View>
    </Card>
  );
}
