import type { UnpaidBalance } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { InitialTile, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { openUnpaidOrders } from '@/lib/unpaid/navigation';

type UnpaidBalanceRowProps = { balance: UnpaidBalance; isDue: boolean };

export function UnpaidBalanceRow({ balance, isDue }: UnpaidBalanceRowProps): ReactElement {
  const { t } = useTranslation('unpaid');
  const { formatBusinessDate, formatWon } = useFormatters();
  const { customerId, customerName, orderCount, oldestDate, amountOutstanding } = balance;

  return (
    <Pressable
      role="button"
      className="flex-row items-center gap-3 px-4 py-2.5 active:bg-background"
      onPress={() => openUnpaidOrders(customerId)}
    >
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
    </Pressable>
  );
}
