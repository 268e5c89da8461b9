import { formatNumber, summarizeOrders, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';

type SaleStatsCardProps = { orders: Order[] };

export function SaleStatsCard({ orders }: SaleStatsCardProps): ReactElement {
  const { t } = useTranslation('sales');
  const { formatWon } = useFormatters();
  const { revenue, orderCount } = summarizeOrders(orders);

  return (
    <Card className="mb-3 flex-row gap-3">
      <View accessible className="flex-1">
        <Text variant="label" color="textMuted">
          {t('detail.revenue')}
        </Text>
        <Text variant="figure">{formatWon(revenue)}</Text>
      </View>
      <View accessible className="items-end">
        <Text variant="label" color="textMuted">
          {t('detail.orderCount')}
        </Text>
        <Text variant="figure">{formatNumber(orderCount)}</Text>
      </View>
    </Card>
  );
}
