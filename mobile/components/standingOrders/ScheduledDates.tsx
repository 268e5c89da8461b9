import {
  hasHolidayData,
  isScheduledOn,
  LAST_HOLIDAY_YEAR,
  listScheduledDates,
  type StandingOrder,
} from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Notice, SectionTitle } from '@/components/ui';
import { useToday } from '@/lib/day/useToday';
import type { ChangeRequest } from '@/lib/standingOrder/planChange';

import { ScheduledDateRow } from './ScheduledDateRow';
import { SkipDatesSheet } from './SkipDatesSheet';

const DATE_COUNT = 10;

type ScheduledDatesProps = { standingOrder: StandingOrder; onChange: (request: ChangeRequest) => void };

/** Lists the next dates, and after them every later date that is skipped. */
export function ScheduledDates({ standingOrder, onChange }: ScheduledDatesProps): ReactElement {
  const { t } = useTranslation('standingOrders');
  const today = useToday();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const nextDates = listScheduledDates(standingOrder, today, DATE_COUNT);
  const skippedDates = standingOrder.skippedDates.filter((date) => date >= today && isScheduledOn(standingOrder, date));

  if (nextDates.length === 0) return <Notice message={t('noDates')} />;
  return (
    <>
      <SectionTitle
        title={t('nextDates')}
        action={{ label: t('skip.title'), onPress: () => setIsChoosingDates(true) }}
      />
      {standingOrder.skipsHolidays && !nextDates.every(hasHolidayData) && (
        <Notice tone="warning" message={t('noHolidayData', { year: LAST_HOLIDAY_YEAR })} />
      )}
      <ListGroup>
        {[...new Set([...nextDates, ...skippedDates])].map((date) => (
          <ScheduledDateRow key={date} standingOrder={standingOrder} date={date} onChange={onChange} />
        ))}
      </ListGroup>
      {isChoosingDates && (
        <SkipDatesSheet
          onSkip={(addedSkippedDates) => onChange({ addedSkippedDates })}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </>
  );
}
