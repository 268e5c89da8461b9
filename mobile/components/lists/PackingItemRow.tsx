import { formatNumber, type PackingItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Card, Text } from '@/components/ui';
import { useLocale } from '@/lib/i18n/useLocale';
import { formatQtyByFulfilment } from '@/lib/slip/buildListSlips';

type PackingItemRowProps = { item: PackingItem };

export function PackingItemRow({ item }: PackingItemRowProps): ReactElement {
  const locale = useLocale();

  return (
    <Card isPadded={false}>
      <View accessible className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1 items-start gap-0.5">
          {item.saleTitle !== null && <Badge label={item.saleTitle} tone="accent" />}
          <Text variant="heading">{item.name}</Text>
          <Text variant="caption" color="textMuted">
            {formatQtyByFulfilment(item, locale)}
          </Text>
        </View>
        <Text variant="figure">{formatNumber(item.qty)}</Text>
      </View>
    </Card>
  );
}
