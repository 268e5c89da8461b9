import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorNotice } from '@/components/ui';
import type { DepositImport } from '@/lib/deposit/useDepositImport';
import { useIsOnline } from '@/lib/sync/hooks';

import { ImportResult } from './ImportResult';

type ImportPanelProps = { depositImport: DepositImport };

export function ImportPanel({ depositImport }: ImportPanelProps): ReactElement {
  const { t } = useTranslation('deposits', { keyPrefix: 'import' });
  const { result, error, isPending, question, pasteAlerts, chooseFile, changeColumns } = depositImport;
  const disabled = !useIsOnline() || isPending;
  const buttonProps = { variant: 'secondary', size: 'compact', className: 'flex-1', disabled } as const;

  return (
    <>
      <View className="flex-row gap-2">
        <Button {...buttonProps} label={t('paste')} icon={ClipboardPaste} onPress={pasteAlerts} />
        <Button {...buttonProps} label={t('file')} icon={FileSpreadsheet} onPress={chooseFile} />
      </View>
      {!question && <ErrorNotice error={error} />}
      {result && <ImportResult result={result} onChangeColumns={changeColumns} />}
    </>
  );
}
