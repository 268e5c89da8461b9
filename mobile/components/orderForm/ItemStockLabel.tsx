import { calculateRemainingQty, formatNumber, type MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Text } from '@/components/ui';

type ItemStockLabelProps = { item: MenuItem; addedQty: number };

/** The stock that remains once addedQty more is ordered. Renders nothing for an unlimited item. */
export function ItemStockLabel({ item, addedQty }: ItemStockLabelProps): ReactElement | null {
  const { t } = useTranslation();
  const remainingQty = calculateRemainingQty(item);
  const isSoldOut = item.soldOut || (remainingQty === 0 && addedQty === 0);
  if (isSoldOut) return <Badge tone="danger" label={t('stock.soldOut')} />;
  if (remainingQty === null) return null;

  const qtyAfterOrder = remainingQty - addedQty;
  if (qtyAfterOrder < 0) return <Badge tone="danger" label={t('stock.over', { qty: formatNumber(-qtyAfterOrder) })} />;
  return (
    <Text variant="caption" color="textMuted">
      {t('stock.left', { qty: formatNumber(qtyAfterOrder) })}
    </Text>
  );
}
