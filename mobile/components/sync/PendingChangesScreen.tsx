import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card, EmptyState, ListGap, Screen, SectionTitle, VirtualList } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { describeMutation } from '@/lib/pendingChanges/describeMutation';
import { listChangeRows, type ChangeRow } from '@/lib/pendingChanges/listChangeRows';
import { useDescriptionContext } from '@/lib/pendingChanges/useDescriptionContext';
import { useSyncEngine } from '@/lib/sync/contexts';
import { showToast } from '@/lib/toast/showToast';

import { ChangeSummary } from './ChangeSummary';
import { CustomerConflictCard } from './CustomerConflictCard';
import { OrderConflictCard } from './OrderConflictCard';
import { RejectedChangeCard } from './RejectedChangeCard';

export function PendingChangesScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { formatDateTime } = useFormatters();
  const { queue } = useSyncEngine();
  const descriptionContext = useDescriptionContext();
  const rows = listChangeRows(useStore(queue.store));

  async function sendChanges(): Promise<void> {
    await queue.sendPendingMutations();
    if (queue.store.getState().pending.length > 0) showToast(t('list.stillPending'), { tone: 'info' });
  }

  function renderRow(row: ChangeRow): ReactElement {
    switch (row.kind) {
      case 'attentionTitle':
        return <SectionTitle title={t('list.needsAttention')} count={row.count} />;
      case 'conflict':
        // A card has state, which the list must not recycle for another conflict.
        return 'order' in row.conflict ? (
          <OrderConflictCard key={row.key} conflict={row.conflict} />
        ) : (
          <CustomerConflictCard key={row.key} conflict={row.conflict} />
        );
      case 'rejection':
        return <RejectedChangeCard rejection={row.rejection} blocker={row.blocker} />;
      case 'pendingTitle':
        return (
          <SectionTitle
            title={t('list.pending')}
            count={row.count}
            action={{ label: t('list.sendNow'), onPress: sendChanges }}
          />
        );
      case 'pending':
        return (
          <Card>
            <ChangeSummary
              {...describeMutation(row.mutation, descriptionContext)}
              tone="neutral"
              time={formatDateTime(row.mutation.createdAt)}
            />
          </Card>
        );
    }
  }

  return (
    <Screen title={t('list.title')} isScrollable={rows.length === 0}>
      {rows.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          tone="success"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{ label: t('common:action.close'), onPress: router.back }}
        />
      ) : (
        <VirtualList
          data={rows}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          contentContainerStyle={listContentStyle}
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={ListGap}
          renderItem={({ item }) => renderRow(item)}
        />
      )}
    </Screen>
  );
}
