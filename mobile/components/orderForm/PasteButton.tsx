import * as Clipboard from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showToast } from '@/components/ui';
import { appendLine } from '@/lib/orderForm/orderInput';

type PasteButtonProps = { text: string; onChange: (text: string) => void };

/** Appends the clipboard to `text`, once: a second tap must not double the order. */
export function PasteButton({ text, onChange }: PasteButtonProps): ReactElement {
  const { t } = useTranslation(['orderForm', 'common']);

  async function pasteMessage(): Promise<void> {
    // A clipboard that cannot be read counts as empty.
    const message = (await Clipboard.getStringAsync().catch(() => '')).trim();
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
