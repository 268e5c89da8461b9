import { dateRangeSchema, describeIssue, getPresetRange } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadState, Notice, OutdatedNotice, Screen } from '@/components/ui';
import { useToday } from '@/lib/day/useToday';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSettlement } from '@/lib/settlement/hooks';

import { ExportSettlementButton } from './ExportSettlementButton';
import { RangePicker } from './RangePicker';
import { SettlementReport } from './SettlementReport';

export function SettlementScreen(): ReactElement {
  const { t } = useTranslation('settlement');
  const locale = useLocale();
  const today = useToday();
  const [range, setRange] = useState(getPresetRange('today', today));
  const rangeIssue = dateRangeSchema.safeParse(range).error?.issues[0];
  const { data: settlement, isFetching, error, refetch } = useSettlement(range, !rangeIssue);

  return (
    <Screen
      title={t('title')}
      actions={settlement && <ExportSettlementButton range={range} />}
      toolbar={<RangePicker range={range} onChange={setRange} />}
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
