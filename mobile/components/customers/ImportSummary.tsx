import { formatNumber, toComparisonKey, type ImportResult } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow, Card, Divider, Figure, Notice } from '@/components/ui';

import { ImportColumnsCard } from './ImportColumnsCard';

type ImportSummaryProps = { result: ImportResult; isSaved: boolean };

export function ImportSummary({ result, isSaved }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation('customers');
  const { createdCount, updatedCount, unchangedCount, errors, ignoredColumns, ignoredSheets } = result;
  const changeCount = createdCount + updatedCount;
  const columnLabels = result.recognizedColumns.map(({ header, field }) => {
    const fieldLabel = t(`field.${field}`);
    return toComparisonKey(header) === toComparisonKey(fieldLabel) ? fieldLabel : `${header} → ${fieldLabel}`;
  });

  return (
    <View className="gap-3 pb-3">
      {isSaved ? (
        <Notice tone="success" message={t('import.done', { count: changeCount, qty: formatNumber(changeCount) })} />
      ) : (
        <Notice message={t(changeCount > 0 ? 'import.notSaved' : 'import.noChanges')} />
      )}
      {ignoredSheets.length > 0 && (
        <Notice tone="warning" message={t('import.ignoredSheets', { names: ignoredSheets.join(', ') })} />
      )}
      <Card className="gap-3">
        <View className="-mx-4 flex-row">
          <Figure label={t('import.created')} value={formatNumber(createdCount)} />
          <Divider isVertical />
          <Figure label={t('import.updated')} value={formatNumber(updatedCount)} />
          <Divider isVertical />
          <Figure label={t('import.unchanged')} value={formatNumber(unchangedCount)} />
          <Divider isVertical />
          <Figure
            label={t('import.refused')}
            value={formatNumber(errors.length)}
            color={errors.length > 0 ? 'danger' : 'text'}
          />
        </View>
        <Divider />
        <AmountRow label={t('import.openingBalances')} value={result.openingBalanceTotal} />
      </Card>
      <ImportColumnsCard
        labels={columnLabels}
        hint={ignoredColumns.length > 0 ? t('import.ignoredColumns', { names: ignoredColumns.join(', ') }) : null}
      />
    </View>
  );
}
