import { LIMITS } from '@chanjang/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, Notice, Screen, TextField } from '@/components/ui';
import { useDiscardPrompt } from '@/lib/form/useDiscardPrompt';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useThreadTextError } from '@/lib/pasteOrders/useThreadTextError';
import { readClipboard } from '@/lib/services/readClipboard';

const HINTS = [
  { name: 'copy', icon: Copy, tone: 'info' },
  { name: 'review', icon: ListChecks, tone: 'success' },
  { name: 'repeat', icon: Repeat, tone: 'primary' },
] as const;

type ThreadTextStepProps = { date: string; menuChips: ReactElement; onSubmit: (text: string) => void };

export function ThreadTextStep({ date, menuChips, onSubmit }: ThreadTextStepProps): ReactElement {
  const { t } = useTranslation(['pasteOrders', 'common']);
  const { formatBusinessDate } = useFormatters();
  const findTextError = useThreadTextError();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const hasText = text.trim() !== '';
  useDiscardPrompt(hasText);

  function changeText(newText: string): void {
    const isWithinLimit = newText.length <= LIMITS.pastedThreadLength;
    setError(isWithinLimit ? undefined : findTextError(newText));
    if (isWithinLimit) setText(newText);
  }

  function submitText(threadText: string): void {
    const textError = findTextError(threadText);
    if (textError) setError(textError);
    else onSubmit(threadText);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={formatBusinessDate(date)}
      footer={
        <>
          {error !== undefined && <Notice tone="danger" message={error} />}
          {hasText ? (
            <Button label={t('text.submit')} onPress={() => submitText(text)} />
          ) : (
            <Button
              label={t('common:action.paste')}
              icon={ClipboardPaste}
              onPress={async () => submitText(await readClipboard())}
            />
          )}
        </>
      }
    >
      {menuChips}
      <TextField
        label={t('text.label')}
        placeholder={t('text.placeholder')}
        value={text}
        onChangeText={changeText}
        autoCorrect={false}
        multiline
      />
      <ListGroup>
        {HINTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            label={t(`hint.${name}.title`)}
            hint={t(`hint.${name}.message`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
