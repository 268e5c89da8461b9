import { formatWeekday, getOrderingState } from '@chanjang/core';
import { clsx } from 'clsx';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { selectMenuDay } from '@/lib/day/selectDay';
import { useToday } from '@/lib/day/useToday';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useLocale } from '@/lib/i18n/useLocale';
import { subscribeToClock } from '@/lib/menu/subscribeToClock';
import { useReplica } from '@/lib/sync/replicaHooks';
import { joinDetails } from '@/lib/text/joinDetails';

type WeekStripDayProps = { date: string; isSelected: boolean; onPress: () => void };

const STATE_COLORS = {
  none: 'placeholder',
  draft: 'warning',
  scheduled: 'info',
  open: 'success',
  closed: 'textMuted',
} as const;

export function WeekStripDay({ date, isSelected, onPress }: WeekStripDayProps): ReactElement {
  const { t } = useTranslation('menu');
  const locale = useLocale();
  const { formatBusinessDate } = useFormatters();
  const isToday = useToday() === date;
  const menuDay = useReplica((replica) => selectMenuDay(replica, date));
  const isKnown = useReplica((replica) => replica.hasDate(date));
  const state = useSyncExternalStore(subscribeToClock, () =>
    menuDay?.items.length ? getOrderingState(menuDay, getCurrentTime()) : 'none',
  );
  const stateLabel = isKnown ? t(`week.state.${state}`) : '';

  return (
    <Pressable
      role="tab"
      aria-label={joinDetails([formatBusinessDate(date), stateLabel])}
      aria-selected={isSelected}
      onPress={onPress}
      className={clsx(
        'flex-1 items-center rounded-xl border py-1 active:opacity-60',
        isSelected ? 'border-primary-dark bg-primary-tint' : 'border-card',
      )}
    >
      <Text variant="caption" color={isToday ? 'primaryDark' : 'textMuted'} numberOfLines={1} adjustsFontSizeToFit>
        {isToday ? t('week.today') : formatWeekday(date, locale)}
      </Text>
      <Text variant="heading" color={isSelected ? 'primaryDark' : 'text'}>
        {Number(date.slice(-2))}
      </Text>
      <Text variant="badge" color={STATE_COLORS[state]} numberOfLines={1} adjustsFontSizeToFit>
        {stateLabel}
      </Text>
    </Pressable>
  );
}
