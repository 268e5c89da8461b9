import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

type OutdatedNoticeProps = { error: Error | null; onRetry: () => unknown; className?: string };

/** Goes above the data of a query, which stays on the screen when its refresh fails with `error`. */
export function OutdatedNotice({ error, onRetry, className }: OutdatedNoticeProps): ReactElement | null {
  const { t } = useTranslation(['ui', 'common']);
  if (!error) return null;

  return (
    <Notice
      tone="warning"
      title={t('outdated.title')}
      message={t('outdated.message')}
      action={{ label: t('common:action.retry'), onPress: () => void onRetry() }}
      className={className}
    />
  );
}
