import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CardRow,
  EmptyState,
  LoadState,
  OutdatedNotice,
  Screen,
  Text,
  usePullToRefresh,
  VirtualList,
} from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useDueReceiptEntries } from '@/lib/cashReceipt/hooks';
import { groupReceiptEntries, type ReceiptEntry } from '@/lib/cashReceipt/receiptEntries';
import { compareOrders } from '@/lib/sync/replica/entityTables';

import { CashReceiptRow } from './CashReceiptRow';

export function CashReceiptsScreen(): ReactElement {
  const { t } = useTranslation('cashReceipts');
  const { data: dueEntries, isFetching, error, refetch } = useDueReceiptEntries();
  const refreshProps = usePullToRefresh(refetch);
  // A recorded receipt stays in the list until the screen closes, so that no row moves and it can be undone.
  const [recordedEntries, setRecordedEntries] = useState<ReceiptEntry[]>([]);

  if (!dueEntries) {
    return (
      <Screen title={t('title')} isScrollable={false}>
        <LoadState error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const entriesByOrderId = new Map([...recordedEntries, ...dueEntries].map((entry) => [entry.order.id, entry]));
  const groups = groupReceiptEntries(
    [...entriesByOrderId.values()].sort((first, second) => compareOrders(first.order, second.order)),
  );

  return (
    <Screen
      title={t('title')}
      subtitle={t('dueCount', { count: groupReceiptEntries(dueEntries).length })}
      isBusy={isFetching}
      isScrollable={false}
    >
      <VirtualList
        {...refreshProps}
        data={groups}
        keyExtractor={({ key }) => key}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <OutdatedNotice error={error} onRetry={refetch} />
            {groups.length > 0 && <Text color="textMuted">{t('hint')}</Text>}
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon={CircleCheck} tone="success" title={t('empty.title')} message={t('empty.message')} />
        }
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === groups.length - 1}>
            <CashReceiptRow
              entries={item.entries}
              onRecord={(entries) => setRecordedEntries([...recordedEntries, ...entries])}
            />
          </CardRow>
        )}
      />
    </Screen>
  );
}
