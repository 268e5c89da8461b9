import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadStateScreen } from '@/components/ui';
import { useDay } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';

import { DishChooser } from './DishChooser';

export function ChooseDishesScreen(): ReactElement {
  const { t } = useTranslation('dishes');
  const { day, error, refetch } = useDay(useDateParam());
  return day ? (
    <DishChooser day={day} />
  ) : (
    <LoadStateScreen title={t('choose.title')} error={error} onRetry={refetch} />
  );
}
