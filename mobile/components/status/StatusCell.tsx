import { calculateRemainingQty, calculateToProduceQty, formatNumber, isSoldOut, type MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import type { ColorName } from '@/constants/colors';

import type { StatusColumn } from './StatusColumns';

type Cell = { value: number | string; color: ColorName };

type StatusCellProps = { item: MenuItem; column: StatusColumn };

export function StatusCell({ item, column }: StatusCellProps): ReactElement {
  const { t } = useTranslation(['status', 'common']);

  function getRemainingCell(): Cell {
    const remainingQty = calculateRemainingQty(item);
    if (remainingQty !== null && remainingQty < 0) {
      return { value: t('common:stock.over', { qty: formatNumber(-remainingQty) }), color: 'danger' };
    }
    if (isSoldOut(item)) return { value: t('common:stock.soldOut'), color: 'danger' };
    return remainingQty === null ? { value: t('noLimit'), color: 'textMuted' } : { value: remainingQty, color: 'text' };
  }

  function getCell(): Cell {
    if (column === 'remaining') return getRemainingCell();
    if (column === 'ordered') return { value: item.orderedQty, color: 'text' };
    if (column === 'produced') return { value: item.producedQty, color: 'text' };
    const toProduceQty = calculateToProduceQty(item);
    return { value: toProduceQty, color: toProduceQty > 0 ? 'primaryDark' : 'placeholder' };
  }

  const { value, color } = getCell();
  const text = typeof value === 'number' ? formatNumber(value) : value;
  return (
    <Text
      aria-label={`${t(column)} ${text}`}
      variant={typeof value === 'number' ? 'heading' : 'badge'}
      color={color}
      className="text-center"
    >
      {text}
    </Text>
  );
}
