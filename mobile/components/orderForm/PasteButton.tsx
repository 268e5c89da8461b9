import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { appendLine } from '@/lib/orderForm/orderInput';
import { readClipboard } from '@/lib/services/readClipboard';
import { showToast } from '@/lib/toast/showToast';

type PasteButtonProps = { text: string; onChange: (text: string) => void };

/** Appends the clipboard to `text`, once: a second tap must not double the order. */
export function PasteButton({ text, onChange }: PasteButtonProps): ReactElement {
  const { t } = useTranslation(['orderForm', 'common']);

  async function pasteMessage(): Promise<void> {
    const message = (await readClipboard()).trim();
    if (message === '') showToast(t('message.emptyClipboard'), { tone: 'info' });
    else if (!text.includes(message)) onChange(appendLine(text, message));
  }

  return (
    <Button
      label={t('common:action.paste')}
      icon={ClipboardPaste}
      variant="tinted"
      size="small"
      className="mr-2"
      onPress={pasteMessage}
    />
  );
}
