import { addCalendarDays, businessDateSchema, countDaysBetween, LIMITS, withReason } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormDateField, Sheet } from '@/components/ui';
import { useToday } from '@/lib/day/useToday';
import { useZodForm } from '@/lib/form/useZodForm';

const rangeSchema = z
  .object({ from: businessDateSchema, to: businessDateSchema.nullable() })
  .transform(({ from, to }) => ({ from, dayCount: countDaysBetween(from, to ?? from) + 1 }))
  .refine(({ dayCount }) => dayCount > 0, withReason('rangeReversed', 'to'))
  .refine(({ dayCount }) => dayCount <= LIMITS.skippedDatesPerStandingOrder, withReason('rangeTooLong', 'to'));

type SkipDatesSheetProps = { onSkip: (dates: string[]) => void; onClose: () => void };

export function SkipDatesSheet({ onSkip, onClose }: SkipDatesSheetProps): ReactElement {
  const { t } = useTranslation('standingOrders');
  const { control, handleSubmit } = useZodForm(rangeSchema, { from: addCalendarDays(useToday(), 1), to: null });
  const submitRange = handleSubmit(({ from, dayCount }) => {
    onClose();
    onSkip(Array.from({ length: dayCount }, (_, index) => addCalendarDays(from, index)));
  });

  return (
    <Sheet title={t('skip.title')} onClose={onClose}>
      <FormDateField control={control} name="from" label={t('skip.from')} />
      <FormDateField control={control} name="to" label={t('skip.to')} placeholder={t('skip.oneDay')} isOptional />
      <Button label={t('skip.action')} onPress={submitRange} />
    </Sheet>
  );
}
