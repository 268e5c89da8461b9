import { findDishItem, formatItemQty, resolveDish, type DishQty, type StandingOrder } from '@chanjang/core';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

import { useFindDish } from './hooks';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export type StandingOrderText = {
  formatDishName: (line: DishQty) => string;
  formatLines: (lines: DishQty[]) => string;
  /** Returns the weekdays, time and fulfilment. */
  formatSchedule: (standingOrder: StandingOrder) => string;
};

export function useStandingOrderText(): StandingOrderText {
  const { t } = useTranslation(['standingOrders', 'common']);
  const { formatTimeOfDay } = useFormatters();
  const findDish = useFindDish();

  /** An ended standing order can name a size that its dish no longer has. */
  function formatDishName(line: DishQty): string {
    return (
      findDishItem(findDish, line)?.name ?? joinDetails([resolveDish(findDish, line.dishId)?.name, line.sizeLabel])
    );
  }

  function formatWeekdays(weekdays: number[]): string {
    if (weekdays.length === WEEKDAYS.length) return t('everyDay');
    const names = WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map((weekday) => t(`weekday.${weekday}`));
    const isRange = weekdays.length > 2 && Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
    return isRange ? t('weekdayRange', { first: names[0], last: names.at(-1) }) : names.join(', ');
  }

  return {
    formatDishName,
    formatLines: (lines) => lines.map((line) => formatItemQty(formatDishName(line), line.qty)).join(', '),
    formatSchedule: ({ weekdays, requestedTime, fulfilment }) =>
      joinDetails([
        formatWeekdays(weekdays),
        requestedTime && formatTimeOfDay(requestedTime),
        t(`common:fulfilment.${fulfilment}`),
      ]),
  };
}
