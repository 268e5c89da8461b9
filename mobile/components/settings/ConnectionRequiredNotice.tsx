import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useIsOnline } from '@/lib/sync/hooks';

/** Says why the screen's controls are disabled. Renders nothing while online. */
export function ConnectionRequiredNotice(): ReactElement | null {
  const { t } = useTranslation('settings');
  return useIsOnline() ? null : <Notice message={t('connectionRequired')} />;
}
