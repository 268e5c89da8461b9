import { LIMITS, type MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecentSalesTable } from '@/components/dishes/RecentSalesTable';
import { SoldOutSwitch } from '@/components/menu/SoldOutSwitch';
import { Button, Stepper } from '@/components/ui';
import { buildProductionMutation } from '@/lib/menu/menuMutations';
import { useDispatchMutation } from '@/lib/sync/hooks';

type StatusRowControlsProps = { item: MenuItem; date: string; onEnterBatch: () => void };

/** What a tap on a row opens. */
export function StatusRowControls({ item, date, onEnterBatch }: StatusRowControlsProps): ReactElement {
  const { t } = useTranslation('status');
  const dispatchMutation = useDispatchMutation();
  const { name, producedQty } = item;

  return (
    <View className="gap-1 px-4 pb-2.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <SoldOutSwitch item={item} />
        <Button
          label={t('batch.action')}
          accessibilityLabel={`${t('batch.action')}: ${name}`}
          variant="text"
          size="compact"
          className="grow"
          onPress={onEnterBatch}
        />
        <View className="grow">
          <Stepper
            label={t('stepper', { name })}
            value={producedQty}
            max={LIMITS.stockQty}
            onChange={(qty) => dispatchMutation(buildProductionMutation(item, qty - producedQty, date))}
            onValuePress={onEnterBatch}
          />
        </View>
      </View>
      <RecentSalesTable subject={item} beforeDate={date} />
    </View>
  );
}
