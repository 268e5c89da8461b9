import { formatNumber, summarizeOrders, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, Figure, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';

type DayStatsCardProps = { orders: Order[] };

export function DayStatsCard({ orders }: DayStatsCardProps): ReactElement {
  const { t } = useTranslation('today');
  const { formatWon } = useFormatters();
  const { orderCount, revenue, amountOutstanding, orderCountByStatus } = summarizeOrders(orders);

  return (
    <Card className="gap-3">
      <View accessible>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label" color="textMuted">
            {t('stats.revenue')}
          </Text>
          {amountOutstanding > 0 && (
            <Text variant="caption" color="warning">
              {t('stats.outstanding', { amount: formatWon(amountOutstanding) })}
            </Text>
          )}
        </View>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatWon(revenue)}
        </Text>
      </View>
      <Divider />
      <View className="-mx-4 flex-row">
        <Figure label={t('stats.orders')} value={formatNumber(orderCount)} />
        <Divider isVertical />
        <Figure
          label={t('stats.new')}
          value={formatNumber(orderCountByStatus.new)}
          color={orderCountByStatus.new > 0 ? 'primaryDark' : 'text'}
        />
        <Divider isVertical />
        <Figure
          label={t('stats.inProgress')}
          value={formatNumber(orderCountByStatus.confirmed + orderCountByStatus.ready)}
        />
        <Divider isVertical />
        <Figure label={t('stats.completed')} value={formatNumber(orderCountByStatus.completed)} />
      </View>
    </Card>
  );
}
