import { dateRangeSchema, describeIssue, getPresetRange, type Customer } from '@chanjang/core';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RangePicker } from '@/components/settlement/RangePicker';
import {
  CardRow,
  EmptyState,
  LoadState,
  Notice,
  OutdatedNotice,
  Screen,
  usePullToRefresh,
  VirtualList,
} from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useMembership } from '@/lib/auth/hooks';
import { useToday } from '@/lib/day/useToday';
import { useLocale } from '@/lib/i18n/useLocale';
import { useStatement } from '@/lib/statement/hooks';

import { ShareStatementBar } from './ShareStatementBar';
import { StatementOrderRow } from './StatementOrderRow';
import { StatementSummaryCard } from './StatementSummaryCard';

const PRESETS = ['thisMonth', 'lastMonth', 'last7Days'] as const;

type StatementScreenProps = { customer: Customer };

export function StatementScreen({ customer }: StatementScreenProps): ReactElement {
  const { t } = useTranslation('statement');
  const { store } = useMembership();
  const locale = useLocale();
  const today = useToday();
  const [range, setRange] = useState(getPresetRange('thisMonth', today));
  const rangeIssue = dateRangeSchema.safeParse(range).error?.issues[0];
  const { statement, earlierUnpaidOrders, isFetching, error, refetch } = useStatement(customer.id, range, !rangeIssue);
  const refreshProps = usePullToRefresh(refetch);

  return (
    <Screen
      title={t('title')}
      subtitle={customer.name}
      toolbar={<RangePicker range={range} presets={PRESETS} onChange={setRange} />}
      footer={statement && <ShareStatementBar document={{ statement, range, customerName: customer.name, store }} />}
      isBusy={isFetching && statement !== undefined}
      isScrollable={false}
    >
      {rangeIssue && <Notice tone="danger" className="m-4" message={describeIssue(rangeIssue, locale)} />}
      {!rangeIssue && !statement && <LoadState error={error} onRetry={refetch} />}
      {statement && (
        <VirtualList
          {...refreshProps}
          data={statement.orders}
          keyExtractor={(order) => order.id}
          contentContainerStyle={listContentStyle}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <View className="gap-3 pb-3">
              <OutdatedNotice error={error} onRetry={refetch} />
              <StatementSummaryCard statement={statement} earlierUnpaidOrders={earlierUnpaidOrders} />
            </View>
          }
          ListEmptyComponent={<EmptyState icon={FileText} title={t('empty.title')} message={t('empty.message')} />}
          renderItem={({ item, index }) => (
            <CardRow isFirst={index === 0} isLast={index === statement.orders.length - 1}>
              <StatementOrderRow order={item} />
            </CardRow>
          )}
        />
      )}
    </Screen>
  );
}
