import type { Settlement } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, TitledCard } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';

import { BarChart } from './BarChart';

type DailyRevenueCardProps = { settlement: Settlement };

export function DailyRevenueCard({ settlement }: DailyRevenueCardProps): ReactElement {
  const { t } = useTranslation('settlement');
  const { formatBusinessDate, formatWon } = useFormatters();
  const { from, to, days, overall } = settlement;
  const totals = days.map((day) => day.total);
  const [selectedIndex, setSelectedIndex] = useState(totals.indexOf(Math.max(...totals)));
  const selectedDay = days[selectedIndex];
  const selectedText = selectedDay ? `${formatBusinessDate(selectedDay.date)} · ${formatWon(selectedDay.total)}` : '';
  const averageTotal = Math.round(overall.total / days.filter((day) => day.orderCount > 0).length);

  return (
    <TitledCard title={t('daily.title')} hint={t('daily.average', { amount: formatWon(averageTotal) })}>
      <Text variant="bodyStrong" color="primaryDark">
        {selectedText}
      </Text>
      <BarChart
        label={t('daily.title')}
        values={totals}
        selectedIndex={selectedIndex}
        selectedText={selectedText}
        onSelect={setSelectedIndex}
      />
      <View className="-mt-1 flex-row justify-between">
        {[from, to].map((date) => (
          <Text key={date} variant="caption" color="textMuted">
            {formatBusinessDate(date)}
          </Text>
        ))}
      </View>
    </TitledCard>
  );
}
