import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NothingUnpaidState(): ReactElement {
  const { t } = useTranslation('unpaid');
  return <EmptyState icon={CircleCheck} tone="success" title={t('empty.title')} message={t('empty.message')} />;
}
