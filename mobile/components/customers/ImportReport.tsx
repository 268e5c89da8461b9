import { formatNumber, type ImportResult } from '@chanjang/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGap, SectionTitle, Text } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';

import { ImportRowCard, type ReportRow } from './ImportRowCard';
import { ImportSummary } from './ImportSummary';

type Section = 'refused' | 'skipped' | 'updated' | 'created';

type ReportItem =
  | { type: 'title'; section: Section; count: number }
  | { type: 'row'; row: ReportRow }
  | { type: 'remainder'; count: number };

function listSectionItems(section: Section, rows: ReportRow[], count = rows.length): ReportItem[] {
  if (count === 0) return [];
  const rowItems = rows.map<ReportItem>((row) => ({ type: 'row', row }));
  const remainderItems: ReportItem[] = count > rows.length ? [{ type: 'remainder', count: count - rows.length }] : [];
  return [{ type: 'title', section, count }, ...rowItems, ...remainderItems];
}

type ImportReportProps = { result: ImportResult; isSaved: boolean };

export function ImportReport({ result, isSaved }: ImportReportProps): ReactElement {
  const { t } = useTranslation('customers');
  const items = useMemo(
    () => [
      ...listSectionItems('refused', result.errors),
      ...listSectionItems('skipped', result.skippedBalances),
      ...listSectionItems('updated', result.updatedRows, result.updatedCount),
      ...listSectionItems('created', result.createdRows, result.createdCount),
    ],
    [result],
  );

  function renderItem({ item }: { item: ReportItem }): ReactElement {
    if (item.type === 'row') return <ImportRowCard row={item.row} />;
    if (item.type === 'title') return <SectionTitle title={t(`import.section.${item.section}`)} count={item.count} />;
    return (
      <Text color="textMuted" className="text-center">
        {t('import.more', { qty: formatNumber(item.count) })}
      </Text>
    );
  }

  return (
    <FlashList
      data={items}
      getItemType={(item) => item.type}
      contentContainerStyle={listContentStyle}
      ItemSeparatorComponent={ListGap}
      ListHeaderComponent={<ImportSummary result={result} isSaved={isSaved} />}
      renderItem={renderItem}
    />
  );
}
