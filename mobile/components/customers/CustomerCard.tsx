import { formatPhone, toBusinessDate, type Customer } from '@chanjang/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, InitialTile, Text } from '@/components/ui';
import { openCustomer } from '@/lib/customer/navigation';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

type CustomerCardProps = { customer: Customer };

export const CustomerCard = memo(function CustomerCard({ customer }: CustomerCardProps): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { formatBusinessDate, formatWon } = useFormatters();
  const { id, name, phone, region, aliases, prepaidBalance, orderCount, totalSpent, lastOrderAt } = customer;
  const details = joinDetails([phone ? formatPhone(phone) : t('noPhone'), region, ...aliases]);

  return (
    <Card onPress={() => openCustomer(id)} className="flex-row gap-3">
      <InitialTile name={name} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          {orderCount > 0 && <Text variant="bodyStrong">{formatWon(totalSpent)}</Text>}
        </View>
        <Text color="textMuted" numberOfLines={1}>
          {details}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Text variant="caption" color="textMuted">
            {lastOrderAt
              ? `${formatBusinessDate(toBusinessDate(lastOrderAt))} · ${t('common:orderCount', { count: orderCount })}`
              : t('noOrders')}
          </Text>
          {prepaidBalance > 0 && (
            <Badge tone="success" label={`${t('common:amount.prepaid')} ${formatWon(prepaidBalance)}`} />
          )}
        </View>
      </View>
    </Card>
  );
});
