import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

type ErrorStateProps = { onRetry: () => void; title?: string; message?: string };

export function ErrorState({ onRetry, title, message }: ErrorStateProps): ReactElement {
  const { t } = useTranslation(['ui', 'common']);

  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title ?? t('loadError.title')}
      message={message ?? t('loadError.message')}
      action={{ label: t('common:action.retry'), onPress: onRetry }}
    />
  );
}
