import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { openChooseDishes } from '@/lib/menu/navigation';

type ChooseDishesRowProps = { date: string };

export function ChooseDishesRow({ date }: ChooseDishesRowProps): ReactElement {
  const { t } = useTranslation('dishes');
  return (
    <ListRow
      icon={ListChecks}
      tone="success"
      label={t('choose.title')}
      hint={t('choose.hint')}
      onPress={() => openChooseDishes(date)}
    />
  );
}
