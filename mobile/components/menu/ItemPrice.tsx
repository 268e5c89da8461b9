import { getUnitPrice, type MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';

type ItemPriceProps = { item: Pick<MenuItem, 'price' | 'salePrice'> };

/** The price that a customer pays, followed by the original price when it is discounted. */
export function ItemPrice({ item }: ItemPriceProps): ReactElement {
  const { formatWon } = useFormatters();
  const unitPrice = getUnitPrice(item);

  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-1.5">
      <Text>{formatWon(unitPrice)}</Text>
      {unitPrice < item.price && (
        <Text variant="caption" color="textMuted" className="line-through">
          {formatWon(item.price)}
        </Text>
      )}
    </View>
  );
}
