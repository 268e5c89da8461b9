import { splitThread, type Menu, type OrderDraft } from '@chanjang/core';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useThreadTextError } from '@/lib/pasteOrders/useThreadTextError';
import { readClipboard } from '@/lib/services/readClipboard';
import { useConfirm } from '@/lib/services/useConfirm';
import { showToast } from '@/lib/toast/showToast';

type ReviewActionsProps = {
  menu: Menu;
  openDrafts: OrderDraft[];
  onReplaceText: (text: string) => void;
  onDiscard: () => void;
};

/** Replaces or discards the thread. Both ask first if that drops a message that the user has not dealt with. */
export function ReviewActions({ menu, openDrafts, onReplaceText, onDiscard }: ReviewActionsProps): ReactElement {
  const { t } = useTranslation(['pasteOrders', 'common']);
  const requestConfirmation = useConfirm();
  const findTextError = useThreadTextError();

  async function confirmDrop(action: 'replace' | 'discard', count: number): Promise<boolean> {
    if (count === 0) return true;
    return requestConfirmation({
      title: t(`${action}.title`),
      message: t(`${action}.message`, { count }),
      confirmLabel: t(`${action}.action`),
      isDestructive: true,
    });
  }

  async function pasteThread(): Promise<void> {
    const text = await readClipboard();
    const textError = findTextError(text);
    if (textError) return showToast(textError, { tone: 'warning' });

    const messageKeys = new Set(splitThread(text, menu, getCurrentTime()).map(({ messageKey }) => messageKey));
    const droppedDrafts = openDrafts.filter(({ messageKey }) => !messageKeys.has(messageKey));
    if (await confirmDrop('replace', droppedDrafts.length)) onReplaceText(text);
  }

  async function discardThread(): Promise<void> {
    if (await confirmDrop('discard', openDrafts.length)) onDiscard();
  }

  return (
    <>
      <Button label={t('common:action.paste')} variant="tinted" size="small" onPress={pasteThread} />
      <IconButton icon={Trash2} color="textMuted" label={t('discard.action')} onPress={discardThread} />
    </>
  );
}
