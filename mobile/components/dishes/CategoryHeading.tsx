import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';

type CategoryHeadingProps = { category: string | null };

export function CategoryHeading({ category }: CategoryHeadingProps): ReactElement {
  const { t } = useTranslation('dishes');
  return (
    <Text role="heading" variant="label" color="textMuted" className="px-4 pb-2 pt-3">
      {category ?? t('noCategory')}
    </Text>
  );
}
