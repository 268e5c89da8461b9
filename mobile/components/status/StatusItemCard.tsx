import { calculateSurplusQty, calculateToProduceQty, formatNumber, LIMITS, type MenuItem } from '@chanjang/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SoldOutSwitch } from '@/components/menu/SoldOutSwitch';
import { Badge, Button, Card, ProgressBar, Stepper, Text } from '@/components/ui';
import { buildProductionMutation } from '@/lib/menu/menuMutations';
import { useDispatchMutation } from '@/lib/sync/hooks';

import { StatusFigures } from './StatusFigures';

type StatusItemCardProps = { item: MenuItem; date: string; onEnterBatch: (item: MenuItem) => void };

export const StatusItemCard = memo(function StatusItemCard({
  item,
  date,
  onEnterBatch,
}: StatusItemCardProps): ReactElement {
  const { t } = useTranslation('status');
  const dispatchMutation = useDispatchMutation();
  const { name, producedQty, movedQty } = item;
  const toProduceQty = calculateToProduceQty(item);
  const surplusQty = calculateSurplusQty(item);

  return (
    <Card isPadded={false} className="gap-2.5 px-4 pb-3.5 pt-1.5">
      <View className="-mb-1.5 flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-2">
          <Text role="heading" variant="heading" className="shrink">
            {name}
          </Text>
          {surplusQty > 0 && <Badge label={t('surplus', { qty: formatNumber(surplusQty) })} tone="success" />}
          {movedQty > 0 && <Badge label={t('moved', { qty: formatNumber(movedQty) })} tone="info" />}
        </View>
        <SoldOutSwitch item={item} />
      </View>
      <StatusFigures item={item} />
      <ProgressBar
        label={t('progress', { name })}
        value={producedQty}
        max={producedQty + toProduceQty}
        color={toProduceQty === 0 ? 'success' : 'primary'}
      />
      <View className="flex-row items-center gap-2">
        <Button
          label={t('batch.action')}
          accessibilityLabel={`${t('batch.action')}: ${name}`}
          variant="secondary"
          size="small"
          className="shrink"
          onPress={() => onEnterBatch(item)}
        />
        <View className="grow">
          <Stepper
            label={t('stepper', { name })}
            value={producedQty}
            max={LIMITS.stockQty}
            onChange={(qty) => dispatchMutation(buildProductionMutation(item, qty - producedQty, date))}
            onValuePress={() => onEnterBatch(item)}
          />
        </View>
      </View>
    </Card>
  );
});
