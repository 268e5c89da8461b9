import { formatNumber, type DepositSummary } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Figure } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';

type SummaryStripProps = { summary: DepositSummary; certainCount: number };

export function SummaryStrip({ summary, certainCount }: SummaryStripProps): ReactElement {
  const { t } = useTranslation('deposits', { keyPrefix: 'summary' });
  const { formatWon } = useFormatters();
  const uncertainCount = Math.max(0, summary.unmatchedCount - certainCount);

  return (
    <Card isPadded={false} className="flex-row p-2">
      <Figure label={t('certain')} value={formatNumber(certainCount)} color="success" />
      <Figure label={t('uncertain')} value={formatNumber(uncertainCount)} color="warning" />
      <View className="flex-[2] flex-row">
        <Figure label={t('amount')} value={formatWon(summary.unmatchedAmount)} />
      </View>
    </Card>
  );
}
