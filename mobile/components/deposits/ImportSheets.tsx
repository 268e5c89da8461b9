import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DepositImport } from '@/lib/deposit/useDepositImport';

import { ColumnsSheet } from './ColumnsSheet';
import { ImportTextSheet } from './ImportTextSheet';

type ImportSheetsProps = { depositImport: DepositImport };

/** Shows the sheet for the open question of the import, if there is one. */
export function ImportSheets({ depositImport }: ImportSheetsProps): ReactElement | null {
  const { t } = useTranslation('deposits', { keyPrefix: 'import' });
  const { question, sendImport } = depositImport;

  switch (question?.kind) {
    case 'text':
      return (
        <ImportTextSheet
          title={t('paste')}
          fieldProps={{ label: t('text'), hint: t('textHint'), multiline: true }}
          depositImport={depositImport}
          onSubmit={(text) => sendImport({ text })}
        />
      );
    case 'password':
      return (
        <ImportTextSheet
          title={t('passwordTitle')}
          fieldProps={{ label: t('password'), hint: t('passwordHint'), secureTextEntry: true, autoComplete: 'off' }}
          depositImport={depositImport}
          onSubmit={(password) => sendImport({ ...question.upload, password })}
        />
      );
    case 'columns':
      return (
        <ColumnsSheet
          table={question.table}
          depositImport={depositImport}
          onSubmit={(columns) => sendImport({ ...question.upload, columns })}
        />
      );
    default:
      return null;
  }
}
