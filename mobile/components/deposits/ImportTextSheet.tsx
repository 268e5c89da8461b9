import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '@/components/ui';
import { useErrorMessage } from '@/lib/api/useErrorMessage';
import type { DepositImport } from '@/lib/deposit/useDepositImport';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';

type ImportTextSheetProps = {
  title: string;
  fieldProps: ComponentProps<typeof TextField>;
  depositImport: DepositImport;
  onSubmit: (text: string) => void;
};

/** Asks for the one text that an import needs: the alerts, or the password of the file. */
export function ImportTextSheet({ title, fieldProps, depositImport, onSubmit }: ImportTextSheetProps): ReactElement {
  const { t } = useTranslation('deposits');
  const getErrorMessage = useErrorMessage();
  const guardDoubleTap = useDoubleTapGuard();
  const [text, setText] = useState('');
  const { error, isPending, closeQuestion } = depositImport;
  const hasText = text.trim() !== '';

  return (
    <Sheet title={title} isDirty={hasText} onClose={closeQuestion}>
      <TextField
        {...fieldProps}
        value={text}
        onChangeText={setText}
        error={error ? getErrorMessage(error) : undefined}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('import.submit')}
        isLoading={isPending}
        disabled={!hasText}
        onPress={() => guardDoubleTap(() => onSubmit(text))}
      />
    </Sheet>
  );
}
