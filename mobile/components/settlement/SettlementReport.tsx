import type { Settlement } from '@chanjang/core';
import Calculator from 'lucide-react-native/icons/calculator';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

import { BreakdownCard } from './BreakdownCard';
import { DailyRevenueCard } from './DailyRevenueCard';
import { MoneyReceivedCard } from './MoneyReceivedCard';
import { RefundDays } from './RefundDays';
import { RevenueCard } from './RevenueCard';
import { SourcesCard } from './SourcesCard';
import { TaxCard } from './TaxCard';
import { TopItemsCard } from './TopItemsCard';
import { UnsyncedNotice } from './UnsyncedNotice';

type SettlementReportProps = { settlement: Settlement };

/** Memoized because its screen renders on each progress event of an export. */
export const SettlementReport = memo(function SettlementReport({ settlement }: SettlementReportProps): ReactElement {
  const { t } = useTranslation('settlement');
  const { overall, refundDue, days, moneyReceived, topItems } = settlement;
  const hasOrders = overall.orderCount > 0;

  if (!hasOrders && refundDue === 0 && moneyReceived.length === 0) {
    return (
      <>
        <UnsyncedNotice />
        <EmptyState icon={Calculator} title={t('empty.title')} message={t('empty.message')} />
      </>
    );
  }
  return (
    <>
      <UnsyncedNotice />
      <RevenueCard settlement={settlement} />
      <BreakdownCard settlement={settlement} />
      {refundDue > 0 && <RefundDays days={days} />}
      {hasOrders && days.length > 1 && <DailyRevenueCard settlement={settlement} />}
      {moneyReceived.length > 0 && <MoneyReceivedCard moneyReceived={moneyReceived} />}
      {overall.taxExemptAmount > 0 && <TaxCard totals={overall} />}
      {hasOrders && <SourcesCard settlement={settlement} />}
      {hasOrders && <TopItemsCard topItems={topItems} />}
    </>
  );
});
