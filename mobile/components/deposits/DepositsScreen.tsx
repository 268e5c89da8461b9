import { DEPOSIT_STATUSES, type DepositStatus } from '@chanjang/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, LoadState, Notice, OutdatedNotice, Screen, SegmentedControl } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useDeposits, useDepositSummary } from '@/lib/deposit/hooks';
import { useDepositActions } from '@/lib/deposit/useDepositActions';
import { useDepositImport } from '@/lib/deposit/useDepositImport';
import { useIsOnline } from '@/lib/sync/hooks';

import { DepositList } from './DepositList';
import { ImportPanel } from './ImportPanel';
import { ImportSheets } from './ImportSheets';
import { SummaryStrip } from './SummaryStrip';

export function DepositsScreen(): ReactElement {
  const { t } = useTranslation('deposits');
  const { isOwner } = useMembership();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<DepositStatus>('unmatched');
  const depositsQuery = useDeposits(status);
  const summary = useDepositSummary();
  const actions = useDepositActions();
  const depositImport = useDepositImport();
  const { data, error, isRefetching, refetch } = depositsQuery;
  const certainIds = data?.pages[0]?.certainDepositIds ?? [];
  const statusOptions = DEPOSIT_STATUSES.filter((value) => isOwner || value !== 'ignored').map((value) => ({
    value,
    label: t(`status.${value}`),
  }));

  const header = (
    <View className="gap-3">
      {isOnline ? <OutdatedNotice error={error} onRetry={refetch} /> : <Notice message={t('offline')} />}
      {status === 'unmatched' && <ImportPanel depositImport={depositImport} />}
      {status === 'unmatched' && summary && summary.unmatchedCount > 0 && (
        <SummaryStrip summary={summary} certainCount={certainIds.length} />
      )}
    </View>
  );

  function renderContent(): ReactElement {
    if (data)
      return <DepositList key={status} status={status} query={depositsQuery} header={header} actions={actions} />;
    if (isOnline) return <LoadState error={error} onRetry={refetch} />;
    return <EmptyState icon={CloudOff} title={t('empty.offline.title')} message={t('empty.offline.message')} />;
  }

  return (
    <Screen
      title={t('title')}
      isBusy={isRefetching || actions.isPending || depositImport.isPending}
      isScrollable={false}
      toolbar={<SegmentedControl label={t('title')} options={statusOptions} value={status} onChange={setStatus} />}
      footer={
        certainIds.length > 0 && (
          <Button
            label={t('confirmCertain', { count: certainIds.length })}
            disabled={actions.isDisabled}
            onPress={() => actions.confirmDeposits(certainIds)}
          />
        )
      }
    >
      {renderContent()}
      <ImportSheets depositImport={depositImport} />
    </Screen>
  );
}
