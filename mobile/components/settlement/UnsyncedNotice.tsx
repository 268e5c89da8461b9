import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, useDelayedFlag } from '@/components/ui';
import { usePendingMutations } from '@/lib/sync/hooks';

/** For sums that the server computes, to which pending mutations cannot be applied. */
export function UnsyncedNotice(): ReactElement | null {
  const { t } = useTranslation('settlement');
  const count = usePendingMutations().length;
  const isVisible = useDelayedFlag(count > 0);
  return isVisible ? <Notice tone="warning" message={t('pending', { count })} /> : null;
}
