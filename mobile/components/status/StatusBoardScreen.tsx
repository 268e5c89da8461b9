import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackToTodayButton } from '@/components/day/BackToTodayButton';
import { DayLoadState } from '@/components/day/DayLoadState';
import { DateSwitcher, Screen } from '@/components/ui';
import { useDay, useSelectedDate } from '@/lib/day/hooks';

import { KeepAwake } from './KeepAwake';
import { StatusBoardList } from './StatusBoardList';

export function StatusBoardScreen(): ReactElement {
  const { t } = useTranslation('status');
  const isFocused = useIsFocused();
  const [date, setDate] = useSelectedDate();
  const { day, isFetching, error, refetch } = useDay(date);

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      isBusy={isFetching && day !== undefined}
      actions={<BackToTodayButton />}
      toolbar={<DateSwitcher value={date} onChange={setDate} />}
    >
      {isFocused && <KeepAwake />}
      {day ? (
        <StatusBoardList key={date} day={day} onRefresh={refetch} />
      ) : (
        <DayLoadState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
