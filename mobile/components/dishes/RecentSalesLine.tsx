import { formatNumber, type DaySales } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useRecentSales, type SalesSubject } from '@/lib/dish/hooks';
import { joinDetails } from '@/lib/text/joinDetails';

type RecentSalesLineProps = { subject: SalesSubject; beforeDate: string; className?: string };

/** What `subject` sold on its last three days, latest first, for a row of a list. */
export function RecentSalesLine({ subject, beforeDate, className }: RecentSalesLineProps): ReactElement | null {
  const { t } = useTranslation('dishes');
  const days = useRecentSales(subject, beforeDate);
  if (days.length === 0) return null;

  function formatDay({ soldQty, leftoverQty, isSoldOut }: DaySales): string {
    const qty = formatNumber(soldQty);
    if (isSoldOut) return t('recent.shortSoldOut', { qty });
    return leftoverQty > 0 ? t('recent.shortLeftover', { qty, leftoverQty: formatNumber(leftoverQty) }) : qty;
  }

  return (
    <Text variant="caption" color="textMuted" className={className}>
      {t('recent.line', { days: joinDetails(days.map(formatDay)) })}
    </Text>
  );
}
