import { listWeekDates } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WeekStripDay } from './WeekStripDay';

type WeekStripProps = { date: string; onChange: (date: string) => void };

/** The days of the week of `date`, each with the state of its menu. */
export function WeekStrip({ date, onChange }: WeekStripProps): ReactElement {
  const { t } = useTranslation('menu');
  return (
    <View role="tablist" aria-label={t('week.label')} className="-mx-2 flex-row">
      {listWeekDates(date).map((weekDate) => (
        <WeekStripDay
          key={weekDate}
          date={weekDate}
          isSelected={weekDate === date}
          onPress={() => onChange(weekDate)}
        />
      ))}
    </View>
  );
}
