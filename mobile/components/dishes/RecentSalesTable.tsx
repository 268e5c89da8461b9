import { formatNumber } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useRecentSales, type SalesSubject } from '@/lib/dish/hooks';
import { useFormatters } from '@/lib/i18n/useFormatters';

type RecentSalesTableProps = { subject: SalesSubject; beforeDate: string };

/** What `subject` sold on its last three days, with their dates. */
export function RecentSalesTable({ subject, beforeDate }: RecentSalesTableProps): ReactElement | null {
  const { t } = useTranslation(['dishes', 'common']);
  const { formatBusinessDate } = useFormatters();
  const days = useRecentSales(subject, beforeDate);
  if (days.length === 0) return null;

  return (
    <View className="flex-row gap-2 rounded-xl bg-background px-3 py-2.5">
      {days.map(({ date, soldQty, leftoverQty, isSoldOut }) => (
        <View key={date} accessible className="flex-1">
          <Text variant="caption" color="textMuted">
            {formatBusinessDate(date)}
          </Text>
          <Text variant="bodyStrong">{t('recent.sold', { qty: formatNumber(soldQty) })}</Text>
          {isSoldOut && (
            <Text variant="badge" color="success">
              {t('common:stock.soldOut')}
            </Text>
          )}
          {leftoverQty > 0 && (
            <Text variant="badge" color="warning">
              {t('recent.leftover', { qty: formatNumber(leftoverQty) })}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
