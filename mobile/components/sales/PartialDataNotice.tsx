import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';

type PartialDataNoticeProps = { onRetry: () => void };

export function PartialDataNotice({ onRetry }: PartialDataNoticeProps): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  return (
    <Notice message={t('partial')} action={{ label: t('common:action.retry'), onPress: onRetry }} className="mb-3" />
  );
}
