import { calculateRemainingQty, formatNumber, type MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

type StockBadgeProps = { item: MenuItem };

/** Shows "Sold out" when orders have reached closingQty, "n over" past it, and otherwise nothing. */
export function StockBadge({ item }: StockBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const remainingQty = calculateRemainingQty(item);
  if (remainingQty === null || remainingQty > 0) return null;

  const label = remainingQty === 0 ? t('stock.soldOut') : t('stock.over', { qty: formatNumber(-remainingQty) });
  return <Badge label={label} tone="danger" />;
}
