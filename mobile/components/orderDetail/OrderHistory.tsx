import { listHistoryEntries, type Order } from '@chanjang/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useAuthorName } from '@/lib/order/useAuthorName';
import { formatEdit } from '@/lib/pendingChanges/describeEdit';
import { useDescriptionContext } from '@/lib/pendingChanges/useDescriptionContext';

type OrderHistoryProps = { order: Order };

export function OrderHistory({ order }: OrderHistoryProps): ReactElement {
  const { t } = useTranslation(['orderDetail', 'common']);
  const context = useDescriptionContext();
  const getAuthorName = useAuthorName();
  const entries = listHistoryEntries(order);

  return (
    <View>
      {entries.map(({ id, status, edits, by, at }, index) => {
        const isLast = index === entries.length - 1;
        const isCurrent = status === order.status;
        return (
          <View key={id} accessible className="flex-row gap-3">
            <View className="items-center gap-1 pt-1">
              <View className={clsx('h-3 w-3 rounded-full', isCurrent ? 'bg-primary' : 'bg-border-strong')} />
              {!isLast && <View className="w-0.5 flex-1 bg-border" />}
            </View>
            <View className={clsx('flex-1', !isLast && 'pb-3')}>
              <Text variant={isCurrent ? 'bodyStrong' : 'body'}>
                {status ? t(`common:orderStatus.${status}`) : t('history.edited')}
              </Text>
              {edits.length > 0 && (
                <Text variant="caption">{edits.map((edit) => formatEdit(edit, context)).join('\n')}</Text>
              )}
              <Text variant="caption" color="textMuted">
                {getAuthorName(by)} · {context.formatDateTime(at)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
