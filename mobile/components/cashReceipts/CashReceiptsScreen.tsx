import type { Order } from '@chanjang/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  ListGap,
  LoadState,
  OutdatedNotice,
  Screen,
  Text,
  usePullToRefresh,
  VirtualList,
} from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useCashReceiptOrders } from '@/lib/cashReceipt/hooks';
import { compareOrders } from '@/lib/sync/replica/entityTables';

import { CashReceiptCard } from './CashReceiptCard';

type ReceiptRow = { order: Order; undoAmount: number };

export function CashReceiptsScreen(): ReactElement {
  const { t } = useTranslation('cashReceipts');
  const { data: dueOrders, isFetching, error, refetch } = useCashReceiptOrders();
  const refreshProps = usePullToRefresh(refetch);
  // A recorded receipt stays in the list until the screen closes, so that no row moves and it can be undone.
  const [recordedRows, setRecordedRows] = useState<ReceiptRow[]>([]);

  if (!dueOrders) {
    return (
      <Screen title={t('title')} isScrollable={false}>
        <LoadState error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const dueRows = dueOrders.map((order) => ({ order, undoAmount: order.cashReceiptAmount }));
  const rowsByOrderId = new Map([...recordedRows, ...dueRows].map((row) => [row.order.id, row]));
  const rows = [...rowsByOrderId.values()].sort((first, second) => compareOrders(first.order, second.order));

  return (
    <Screen
      title={t('title')}
      subtitle={t('dueCount', { count: dueOrders.length })}
      isBusy={isFetching}
      isScrollable={false}
    >
      <VirtualList
        {...refreshProps}
        data={rows}
        keyExtractor={({ order }) => order.id}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <OutdatedNotice error={error} onRetry={refetch} />
            {rows.length > 0 && <Text color="textMuted">{t('hint')}</Text>}
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon={CircleCheck} tone="success" title={t('empty.title')} message={t('empty.message')} />
        }
        renderItem={({ item: { order, undoAmount } }) => (
          <CashReceiptCard
            order={order}
            undoAmount={undoAmount}
            onRecord={(cashReceiptAmount) =>
              setRecordedRows([...recordedRows, { order: { ...order, cashReceiptAmount }, undoAmount }])
            }
          />
        )}
      />
    </Screen>
  );
}
