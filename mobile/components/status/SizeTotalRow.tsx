import { calculateToProduceQty, formatNumber, type MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useDish } from '@/lib/dish/hooks';

import { StatusColumns, type StatusColumn } from './StatusColumns';

/** `items` are the sizes of one dish. */
type SizeTotalRowProps = { items: MenuItem[] };

/** Each size is counted on its own, so a surplus of one does not cover a shortage of another. */
const QTY_GETTERS = {
  ordered: (item: MenuItem): number => item.orderedQty,
  produced: (item: MenuItem): number => item.producedQty,
  toProduce: calculateToProduceQty,
};

export function SizeTotalRow({ items }: SizeTotalRowProps): ReactElement {
  const { t } = useTranslation('status');
  const dish = useDish(items[0]?.dishId);

  function renderCell(column: StatusColumn): ReactElement | null {
    if (column === 'remaining') return null;
    const total = formatNumber(items.map(QTY_GETTERS[column]).reduce((sum, qty) => sum + qty, 0));
    return (
      <Text aria-label={`${t(column)} ${total}`} variant="bodyStrong" color="textMuted">
        {total}
      </Text>
    );
  }

  return (
    <View accessible className="py-1.5">
      <StatusColumns renderCell={renderCell}>
        <Text variant="label" color="textMuted">
          {t('sizeTotal', { name: dish?.name ?? '' })}
        </Text>
      </StatusColumns>
    </View>
  );
}
