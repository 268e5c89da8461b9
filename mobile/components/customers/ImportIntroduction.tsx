import { IMPORT_FIELDS } from '@chanjang/core';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

import { ImportColumnsCard } from './ImportColumnsCard';

export function ImportIntroduction(): ReactElement {
  const { t } = useTranslation('customers');

  return (
    <>
      <EmptyState
        icon={FileSpreadsheet}
        tone="success"
        title={t('import.introTitle')}
        message={t('import.introMessage')}
      />
      <ImportColumnsCard labels={IMPORT_FIELDS.map((field) => t(`field.${field}`))} hint={t('import.columnsHint')} />
    </>
  );
}
