import type { Conflict } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card } from '@/components/ui';
import { openOrderDetail } from '@/lib/order/navigation';
import { useDescribeConflict } from '@/lib/pendingChanges/useDescribeConflict';
import { useSyncEngine } from '@/lib/sync/contexts';

import { ChangeSummary } from './ChangeSummary';

type OrderConflictCardProps = { conflict: Conflict };

export function OrderConflictCard({ conflict }: OrderConflictCardProps): ReactElement {
  const { t } = useTranslation('sync');
  const { queue } = useSyncEngine();
  const describeConflict = useDescribeConflict();
  const description = describeConflict(conflict);

  return (
    <Card className="gap-3">
      <ChangeSummary {...description} tone="warning" />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="small"
          className="flex-1"
          label={t('conflict.dismiss')}
          accessibilityLabel={`${t('conflict.dismiss')}: ${description.title}`}
          onPress={() => queue.dismissConflicts([conflict])}
        />
        <Button
          size="small"
          className="flex-1"
          label={t('conflict.openOrder')}
          accessibilityLabel={`${t('conflict.openOrder')}: ${description.title}`}
          onPress={() => openOrderDetail(conflict.order)}
        />
      </View>
    </Card>
  );
}
