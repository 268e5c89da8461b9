import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useSelectedDate } from '@/lib/day/useSelectedDate';
import { useToday } from '@/lib/day/useToday';

/** Renders nothing while today is the selected date. */
export function BackToTodayButton(): ReactElement | null {
  const { t } = useTranslation('today');
  const today = useToday();
  const [date, setDate] = useSelectedDate();
  if (date === today) return null;

  return <Button label={t('backToToday')} variant="text" size="small" onPress={() => setDate(today)} />;
}
