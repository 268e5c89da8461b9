import { formatNumber, FULFILMENTS, type PackingItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Text } from '@/components/ui';

type PackingItemRowProps = { item: PackingItem };

export function PackingItemRow({ item }: PackingItemRowProps): ReactElement {
  const { t } = useTranslation();
  const breakdown = FULFILMENTS.filter((fulfilment) => item.qtyByFulfilment[fulfilment] > 0)
    .map((fulfilment) => `${t(`fulfilment.${fulfilment}`)} ${formatNumber(item.qtyByFulfilment[fulfilment])}`)
    .join(' · ');

  return (
    <Card isPadded={false}>
      <View accessible className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1 items-start gap-0.5">
          {item.saleTitle !== null && <Badge label={item.saleTitle} tone="accent" />}
          <Text variant="heading">{item.name}</Text>
          <Text variant="caption" color="textMuted">
            {breakdown}
          </Text>
        </View>
        <Text variant="figure">{formatNumber(item.qty)}</Text>
      </View>
    </Card>
  );
}
