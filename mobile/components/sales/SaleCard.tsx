import { formatNumber, toBusinessDate, type Sale } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemPrice } from '@/components/menu/ItemPrice';
import { OrderingStateBadge } from '@/components/menu/OrderingStateBadge';
import { Card, Divider, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useOrderingState } from '@/lib/menu/useOrderingState';

import { DiscountBlock } from './DiscountBlock';

const PREVIEW_ITEM_COUNT = 2;

type SaleCardProps = { sale: Sale; onPress?: () => void };

export function SaleCard({ sale, onPress }: SaleCardProps): ReactElement {
  const { t } = useTranslation('sales');
  const { formatBusinessDate, formatDateTime, formatTime } = useFormatters();
  const isEnded = useOrderingState(sale) === 'closed';
  const { items, startsAt, endsAt, fulfilmentDate } = sale;
  const isSingleDay = toBusinessDate(startsAt) === toBusinessDate(endsAt);
  const orderedQty = items.reduce((sum, item) => sum + item.orderedQty, 0);
  const hiddenCount = items.length - PREVIEW_ITEM_COUNT;

  return (
    <Card isPadded={false} className="flex-row" onPress={onPress}>
      <DiscountBlock items={items} isEnded={isEnded} />
      <View className="flex-1 gap-1 p-3.5">
        <View className="flex-row items-start gap-2">
          <Text variant="heading" className="flex-1">
            {sale.title}
          </Text>
          <OrderingStateBadge menu={sale} />
        </View>
        <Text variant="caption" color="textMuted">
          {isSingleDay
            ? t('card.period', { start: formatDateTime(startsAt), end: formatTime(endsAt) })
            : t('card.longPeriod', { start: formatDateTime(startsAt), end: formatDateTime(endsAt) })}
        </Text>
        {fulfilmentDate !== null && (
          <Text variant="caption" color="info">
            {t('card.fulfilment', { date: formatBusinessDate(fulfilmentDate) })}
          </Text>
        )}
        {sale.status === 'draft' && items.length > 0 && (
          <Text variant="caption" color="warning">
            {t('card.draft')}
          </Text>
        )}
        <Divider className="my-1.5" />
        {items.length === 0 && <Text color="textMuted">{t('card.noItems')}</Text>}
        {items.slice(0, PREVIEW_ITEM_COUNT).map((item) => (
          <View key={item.id}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {item.name}
            </Text>
            <ItemPrice item={item} />
          </View>
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption" color="textMuted">
            {t('card.moreItems', { count: hiddenCount })}
          </Text>
        )}
        {orderedQty > 0 && (
          <Text variant="label" color="primaryDark">
            {t('card.orderedQty', { qty: formatNumber(orderedQty) })}
          </Text>
        )}
      </View>
    </Card>
  );
}
