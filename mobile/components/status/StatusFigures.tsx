import { calculateRemainingQty, calculateToProduceQty, formatNumber, type MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, Figure } from '@/components/ui';

type StatusFiguresProps = { item: MenuItem };

export function StatusFigures({ item }: StatusFiguresProps): ReactElement {
  const { t } = useTranslation(['status', 'common']);
  const { orderedQty, producedQty } = item;
  const toProduceQty = calculateToProduceQty(item);
  const remainingQty = calculateRemainingQty(item);
  const hasStock = remainingQty === null || remainingQty > 0;

  function formatRemainingQty(): string {
    if (remainingQty === null) return t('noLimit');
    if (remainingQty === 0) return t('common:stock.soldOut');
    return remainingQty < 0 ? t('common:stock.over', { qty: formatNumber(-remainingQty) }) : formatNumber(remainingQty);
  }

  return (
    <View className="-mx-2.5 flex-row">
      <Figure label={t('ordered')} value={formatNumber(orderedQty)} />
      <Divider isVertical />
      <Figure label={t('produced')} value={formatNumber(producedQty)} />
      <Divider isVertical />
      <Figure
        label={t('toProduce')}
        value={formatNumber(toProduceQty)}
        color={toProduceQty > 0 ? 'primaryDark' : 'textMuted'}
      />
      <Divider isVertical />
      <Figure label={t('remaining')} value={formatRemainingQty()} color={hasStock ? 'text' : 'danger'} />
    </View>
  );
}
