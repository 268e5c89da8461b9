import { formatNumber, type ImportQuestion, type ImportResult } from '@chanjang/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGap, SectionTitle, Text, VirtualList } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import type { CustomerImport } from '@/lib/customerImport/useCustomerImport';

import { ImportColumnsCard } from './ImportColumnsCard';
import { ImportQuestionCard } from './ImportQuestionCard';
import { ImportRowCard, type ReportRow } from './ImportRowCard';
import { ImportSummary } from './ImportSummary';

type Section = 'questions' | 'rejected' | 'skipped' | 'updated' | 'created';

type ReportItem =
  | { type: 'title'; section: Section; count: number }
  | { type: 'question'; question: ImportQuestion }
  | { type: 'row'; row: ReportRow }
  | { type: 'remainder'; count: number };

function listSectionItems(section: Section, rows: (ReportRow | ImportQuestion)[], count = rows.length): ReportItem[] {
  if (count === 0) return [];
  const rowItems = rows.map<ReportItem>((row) =>
    'candidates' in row ? { type: 'question', question: row } : { type: 'row', row },
  );
  const remainderItems: ReportItem[] = count > rows.length ? [{ type: 'remainder', count: count - rows.length }] : [];
  return [{ type: 'title', section, count }, ...rowItems, ...remainderItems];
}

function listReportItems(result: ImportResult, questions: ImportQuestion[]): ReportItem[] {
  // A question without an answer is also an error, with the same code.
  const questionCodes = new Map<number, string>(questions.map(({ rowNumber, code }) => [rowNumber, code]));
  const errors = result.errors.filter(({ rowNumber, code }) => questionCodes.get(rowNumber) !== code);
  const differingBalances = result.skippedBalances.filter(({ amount, currentBalance }) => amount !== currentBalance);
  return [
    ...listSectionItems('questions', questions),
    ...listSectionItems('rejected', errors),
    ...listSectionItems('skipped', differingBalances),
    ...listSectionItems('updated', result.updatedRows, result.updatedCount),
    ...listSectionItems('created', result.createdRows, result.createdCount),
  ];
}

type ImportReportProps = { customerImport: CustomerImport };

export function ImportReport({ customerImport }: ImportReportProps): ReactElement {
  const { t } = useTranslation('customers');
  const { upload, result, layout, isSaved, answerQuestions } = customerImport;
  const items = useMemo(() => {
    if (!result) return [];
    // An answer shows before the preview that includes it has arrived.
    const questions = result.questions.map((question) => ({
      ...question,
      answer: upload?.options.answers?.find(({ rowNumber }) => rowNumber === question.rowNumber) ?? question.answer,
    }));
    return listReportItems(result, isSaved ? [] : questions);
  }, [result, upload, isSaved]);

  function renderItem({ item }: { item: ReportItem }): ReactElement {
    if (item.type === 'row') return <ImportRowCard row={item.row} />;
    if (item.type === 'title') return <SectionTitle title={t(`import.section.${item.section}`)} count={item.count} />;
    if (item.type === 'question') {
      return <ImportQuestionCard question={item.question} onAnswer={(answer) => answerQuestions([answer])} />;
    }
    return (
      <Text color="textMuted" className="text-center">
        {t('import.more', { qty: formatNumber(item.count) })}
      </Text>
    );
  }

  return (
    <VirtualList
      data={items}
      getItemType={(item) => item.type}
      contentContainerStyle={listContentStyle}
      ItemSeparatorComponent={ListGap}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {result && <ImportSummary result={result} isSaved={isSaved} />}
          {layout && !isSaved && <ImportColumnsCard layout={layout} customerImport={customerImport} />}
        </View>
      }
      renderItem={renderItem}
    />
  );
}
