import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/lib/api/useErrorMessage';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useEnqueueMutation } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast/showToast';

import type { FindCustomer } from './draftCustomers';
import { correctDraft, type PasteReview, type UpdateReview } from './pasteReview';
import type { OrderEntry } from './reviewEntries';
import { saveEntries } from './saveEntries';
import type { Progress } from './useParsedThread';

export type SaveOrders = (entries: OrderEntry[], findCustomer: FindCustomer) => Promise<void>;

/** `progress` is null unless a save is running. A save continues when the user leaves the screen. */
export function useSaveEntries(
  { customerChoices }: PasteReview,
  updateReview: UpdateReview,
): { progress: Progress | null; saveOrders: SaveOrders } {
  const { t } = useTranslation('pasteOrders');
  const getErrorMessage = useErrorMessage();
  const enqueueMutation = useEnqueueMutation();
  const guardDoubleTap = useDoubleTapGuard();
  const [progress, setProgress] = useState<Progress | null>(null);

  async function saveAndReport(entries: OrderEntry[], findCustomer: FindCustomer): Promise<void> {
    const onProgress = (doneCount: number): void => setProgress({ doneCount, totalCount: entries.length });
    const messageKeys = entries.map(({ draft }) => draft.messageKey);
    updateReview((review) => ({ ...review, savedKeys: [...(review.savedKeys ?? []), ...messageKeys] }));
    const rejections = await saveEntries(entries, { customerChoices, findCustomer, enqueueMutation, onProgress });
    for (const { draft, error } of rejections) {
      updateReview((review) => correctDraft(review, draft, { rejectionMessage: getErrorMessage(error) }));
    }
    setProgress(null);

    const savedMessage = t('save.saved', { count: entries.length - rejections.length });
    if (rejections.length === 0) showToast(savedMessage);
    else showToast(t('save.rejected', { count: rejections.length }), { tone: 'warning', detail: savedMessage });
  }

  return {
    progress,
    saveOrders: (entries, findCustomer) => guardDoubleTap(() => saveAndReport(entries, findCustomer)),
  };
}
