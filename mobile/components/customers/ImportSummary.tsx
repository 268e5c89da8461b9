import { formatNumber, type ImportResult } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow, Card, Divider, Figure, Notice } from '@/components/ui';

type ImportSummaryProps = { result: ImportResult; isSaved: boolean };

export function ImportSummary({ result, isSaved }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation('customers');
  const { createdCount, updatedCount, unchangedCount, errors, ignoredSheets } = result;
  const changeCount = createdCount + updatedCount;
  const openQuestionCount = result.questions.filter(({ answer }) => answer === null).length;

  return (
    <>
      {isSaved ? (
        <Notice tone="success" message={t('import.done', { count: changeCount, qty: formatNumber(changeCount) })} />
      ) : (
        <Notice message={t(changeCount + openQuestionCount > 0 ? 'import.notSaved' : 'import.noChanges')} />
      )}
      {!isSaved && openQuestionCount > 0 && (
        <Notice tone="warning" message={t('import.openQuestions', { count: openQuestionCount })} />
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
            label={t('import.rejected')}
            value={formatNumber(errors.length)}
            color={errors.length > 0 ? 'danger' : 'text'}
          />
        </View>
        <Divider />
        <AmountRow label={t('import.openingBalances')} value={result.openingBalanceTotal} />
      </Card>
    </>
  );
}
