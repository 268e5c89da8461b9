import { DEPOSIT_ERROR_TEXTS, type DepositImportError, type DepositImportResult } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Notice } from '@/components/ui';
import { useLocale } from '@/lib/i18n/useLocale';
import { joinDetails } from '@/lib/text/joinDetails';

const COLLAPSED_ERROR_COUNT = 3;

type ImportResultProps = { result: DepositImportResult; onChangeColumns: (() => void) | undefined };

export function ImportResult({ result, onChangeColumns }: ImportResultProps): ReactElement {
  const { t } = useTranslation(['deposits', 'common']);
  const locale = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const { createdCount, duplicateCount, ignoredCount, errorCount, errors } = result;
  const visibleErrors = isExpanded ? errors : errors.slice(0, COLLAPSED_ERROR_COUNT);

  function renderError({ code, rowNumber, text }: DepositImportError, index: number): ReactElement {
    const rowLabel = rowNumber === null ? null : t('import.row', { rowNumber });
    return <ListRow key={index} label={DEPOSIT_ERROR_TEXTS[code][locale]} hint={joinDetails([rowLabel, text])} />;
  }

  return (
    <>
      <Notice
        tone={errorCount > 0 ? 'warning' : 'success'}
        message={joinDetails([
          t('import.created', { count: createdCount }),
          duplicateCount > 0 && t('import.duplicates', { qty: duplicateCount }),
          ignoredCount > 0 && t('import.ignored', { qty: ignoredCount }),
          errorCount > 0 && t('import.unread', { qty: errorCount }),
        ])}
        action={onChangeColumns && { label: t('columns.change'), onPress: onChangeColumns }}
      />
      {errors.length > 0 && (
        <ListGroup>
          {visibleErrors.map(renderError)}
          {visibleErrors.length < errors.length && (
            <ListRow label={t('common:action.seeAll')} onPress={() => setIsExpanded(true)} />
          )}
        </ListGroup>
      )}
    </>
  );
}
