import { formatOrderLines } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Checkbox, ErrorNotice, Notice, Sheet, Text } from '@/components/ui';
import { useToday } from '@/lib/day/useToday';
import { useFormatters } from '@/lib/i18n/useFormatters';
import type { ChangePlan } from '@/lib/standingOrder/planChange';
import type { ChangeSubmission } from '@/lib/standingOrder/useStandingOrderChange';

type ChangePlanSheetProps = { plan: ChangePlan; submission: ChangeSubmission };

/** Asks which of the existing orders follow a change of their standing order. */
export function ChangePlanSheet({ plan, submission }: ChangePlanSheetProps): ReactElement {
  const { t } = useTranslation(['standingOrders', 'common']);
  const { formatBusinessDate } = useFormatters();
  const today = useToday();
  const { request, unconfirmedOrders, confirmedOrders, addsToday } = plan;
  const [keptDates, setKeptDates] = useState(() =>
    unconfirmedOrders.filter(({ isPreselected }) => !isPreselected).map(({ order }) => order.businessDate),
  );
  const [skipsToday, setSkipsToday] = useState(addsToday);

  function setIsSelected(date: string, isSelected: boolean): void {
    setKeptDates(isSelected ? keptDates.filter((keptDate) => keptDate !== date) : [...keptDates, date]);
  }

  function saveChange(): Promise<void> {
    const addedSkippedDates = (request.addedSkippedDates ?? []).concat(skipsToday ? today : []);
    return submission.saveChange({ ...request, addedSkippedDates, keptDates });
  }

  return (
    <Sheet title={t('plan.title')} onClose={submission.dismissPlan}>
      {unconfirmedOrders.length > 0 && <Text color="textMuted">{t('plan.explanation')}</Text>}
      {addsToday && (
        <Checkbox label={t('plan.addToday')} value={!skipsToday} onChange={(value) => setSkipsToday(!value)} />
      )}
      {unconfirmedOrders.map(({ order: { businessDate, lines }, action }) => (
        <Checkbox
          key={businessDate}
          label={t(`plan.${action}`, { date: formatBusinessDate(businessDate), lines: formatOrderLines(lines) })}
          value={!keptDates.includes(businessDate)}
          onChange={(isSelected) => setIsSelected(businessDate, isSelected)}
        />
      ))}
      {unconfirmedOrders.some(({ action }) => action === 'cancel') && (
        <Text variant="caption" color="textMuted">
          {t('plan.cancellationIsFinal')}
        </Text>
      )}
      {confirmedOrders.length > 0 && (
        <Notice
          tone="warning"
          message={t('plan.confirmed', {
            dates: confirmedOrders.map((order) => formatBusinessDate(order.businessDate)).join(', '),
          })}
        />
      )}
      <ErrorNotice error={submission.submitError} />
      <Button label={t('plan.apply')} isLoading={submission.isSubmitting} onPress={saveChange} />
    </Sheet>
  );
}
