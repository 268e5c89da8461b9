import { formatNumber, sumLineQty, type PackingItem, type PackingList } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Divider, Figure, Text, usePullToRefresh, VirtualList } from '@/components/ui';
import { useLocale } from '@/lib/i18n/useLocale';
import { formatQtyByFulfilment } from '@/lib/slip/buildListSlips';

type PackingTotalsProps = { list: PackingList; onRefresh: () => Promise<unknown> };

export function PackingTotals({ list: { items, orderCount }, onRefresh }: PackingTotalsProps): ReactElement {
  const { t } = useTranslation('lists');
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <VirtualList
      {...refreshProps}
      data={items}
      keyExtractor={(item) => item.menuItemId}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <Card className="mx-4 my-3 flex-row">
          <Figure label={t('packing.orderCount')} value={formatNumber(orderCount)} />
          <Figure label={t('packing.dishCount')} value={formatNumber(items.length)} />
          <Figure label={t('packing.totalQty')} value={formatNumber(sumLineQty(items))} color="primaryDark" />
        </Card>
      }
      renderItem={({ item }) => <PackingItemRow item={item} />}
    />
  );
}

function PackingItemRow({ item }: { item: PackingItem }): ReactElement {
  const locale = useLocale();

  return (
    <View accessible className="flex-row items-center gap-3 bg-card px-4 py-1.5">
      <View className="flex-1 items-start">
        {item.saleTitle !== null && <Badge label={item.saleTitle} tone="accent" />}
        <Text variant="bodyStrong">{item.name}</Text>
        <Text variant="caption" color="textMuted">
          {formatQtyByFulfilment(item, locale)}
        </Text>
      </View>
      <Text variant="figure">{formatNumber(item.qty)}</Text>
    </View>
  );
}
