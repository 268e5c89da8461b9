import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/showToast';
import { describeErrorBody } from '@/lib/api/errors';
import { useLocale } from '@/lib/i18n/useLocale';

import { useSyncEngine } from './contexts';

/** Shows a toast when the server refuses a mutation that was reported as saved. */
export function useRejectionToast(): void {
  const { t } = useTranslation('sync');
  const locale = useLocale();
  const { queue } = useSyncEngine();

  useEffect(
    () =>
      queue.store.subscribe(({ rejected }, previousState) => {
        const newRejection = rejected[previousState.rejected.length];
        if (newRejection)
          showToast(t('rejected'), { tone: 'danger', detail: describeErrorBody(newRejection.error, locale) });
      }),
    [locale, queue, t],
  );
}
