import { dateRangeSchema, describeIssue, getPresetRange } from '@chanjang/core';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LoadState, Notice, OutdatedNotice, Screen, useDelayedFlag } from '@/components/ui';
import { useToday } from '@/lib/day/useToday';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSettlement } from '@/lib/settlement/hooks';
import { useSettlementExport } from '@/lib/settlement/useSettlementExport';

import { ExportProgress } from './ExportProgress';
import { RangePicker } from './RangePicker';
import { SettlementReport } from './SettlementReport';

export function SettlementScreen(): ReactElement {
  const { t } = useTranslation(['settlement', 'common']);
  const locale = useLocale();
  const today = useToday();
  const [range, setRange] = useState(getPresetRange('today', today));
  const rangeIssue = dateRangeSchema.safeParse(range).error?.issues[0];
  const { startExport, cancelExport, isExporting, receivedByteCount } = useSettlementExport();
  const isExportSlow = useDelayedFlag(isExporting);
  // The server runs one heavy read of a store at a time, so a refetch could time out behind the export.
  const { data: settlement, isFetching, error, refetch } = useSettlement(range, !rangeIssue && !isExporting);

  return (
    <Screen
      title={t('title')}
      actions={
        settlement && (
          <Button
            label={t('common:action.export')}
            icon={Download}
            variant="tinted"
            size="small"
            isLoading={isExporting}
            onPress={() => startExport(range)}
          />
        )
      }
      toolbar={<RangePicker range={range} onChange={setRange} />}
      footer={isExportSlow && <ExportProgress receivedByteCount={receivedByteCount} onCancel={cancelExport} />}
      isBusy={isFetching && settlement !== undefined}
      onRefresh={refetch}
    >
      {rangeIssue && <Notice tone="danger" message={describeIssue(rangeIssue, locale)} />}
      {!rangeIssue && !settlement && <LoadState error={error} onRetry={refetch} />}
      {settlement && <OutdatedNotice error={error} onRetry={refetch} />}
      {settlement && <SettlementReport key={`${range.from}/${range.to}`} settlement={settlement} />}
    </Screen>
  );
}
