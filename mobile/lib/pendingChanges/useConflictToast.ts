import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { describeErrorBody } from '@/lib/api/errors';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSyncEngine } from '@/lib/sync/contexts';
import { showToast } from '@/lib/toast/showToast';
import type { MutationLists } from '@/store/mutationQueueStore';

import { describeConflict, listOverwrittenFields } from './describeConflict';
import { formatEdit } from './describeEdit';
import { useDescriptionContext } from './useDescriptionContext';

function findAddedEntry<Entry>(entries: Entry[], previousEntries: Entry[]): Entry | undefined {
  const previousSet = new Set(previousEntries);
  return entries.find((entry) => !previousSet.has(entry));
}

/** Shows a toast for each new entry of "Needs attention". The banner keeps counting it after the toast. */
export function useConflictToast(): void {
  const { t } = useTranslation('sync');
  const locale = useLocale();
  const descriptionContext = useDescriptionContext();
  const { queue } = useSyncEngine();

  const showAddedEntry = useEffectEvent((lists: MutationLists, previousLists: MutationLists) => {
    const onPress = (): void => router.navigate('/pending-changes');
    const rejection = findAddedEntry(lists.rejected, previousLists.rejected);
    if (rejection)
      showToast(t('rejected'), { tone: 'danger', detail: describeErrorBody(rejection.error, locale), onPress });

    const conflict = findAddedEntry(lists.conflicts, previousLists.conflicts);
    if (!conflict) return;
    const { title, detail } = describeConflict(conflict, descriptionContext);
    const overwriteText = listOverwrittenFields(conflict)
      .map((edit) => formatEdit(edit, descriptionContext))
      .join('\n');
    showToast(title, { tone: 'warning', detail: overwriteText || detail, onPress });
  });

  // The timer puts this toast after the "Saved" of the form that caused it, which would otherwise replace it.
  useEffect(
    () => queue.store.subscribe((lists, previousLists) => setTimeout(() => showAddedEntry(lists, previousLists))),
    [queue],
  );
}
