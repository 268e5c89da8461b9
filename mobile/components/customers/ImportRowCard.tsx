import { formatPhone, type ImportResult } from '@chanjang/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Text } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

export type ReportRow = ImportResult['errors' | 'skippedBalances' | 'createdRows' | 'updatedRows'][number];

type ImportRowCardProps = { row: ReportRow; children?: ReactNode };

export function ImportRowCard({ row, children }: ImportRowCardProps): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { formatWon } = useFormatters();

  function describeRow(): { tone: Tone; description: string } {
    if ('message' in row) return { tone: 'danger', description: row.message };
    if ('currentBalance' in row) {
      const amounts = { amount: formatWon(row.amount), balance: formatWon(row.currentBalance) };
      return { tone: 'warning', description: t('import.skippedBalance', amounts) };
    }
    const phone = row.phone ? formatPhone(row.phone) : t('noPhone');
    const balance = row.openingBalance > 0 && `${t('common:amount.prepaid')} ${formatWon(row.openingBalance)}`;
    if ('changes' in row) {
      const changeLines = row.changes.map(
        ({ field, from, to }) => `${t(`field.${field}`)}: ${from ?? '—'} → ${to ?? '—'}`,
      );
      return { tone: 'neutral', description: [...changeLines, balance].filter(Boolean).join('\n') };
    }
    const firstLine = joinDetails([phone, balance]);
    return { tone: 'neutral', description: row.address ? `${firstLine}\n${row.address}` : firstLine };
  }

  const { tone, description } = describeRow();
  return (
    <Card className="gap-0.5">
      <View className="flex-row items-center gap-2">
        <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
          {row.name || '—'}
        </Text>
        <Badge tone={tone} label={t('import.row', { rowNumber: row.rowNumber })} />
      </View>
      <Text color="textMuted">{description}</Text>
      {children}
    </Card>
  );
}
