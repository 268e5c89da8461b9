import { businessDateSchema, toBusinessDate, toTimeOfDay, toTimestamp, withReason, type MenuDay } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, ErrorNotice, FormDateField, FormTimeField, Sheet } from '@/components/ui';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { buildCutoffMutation } from '@/lib/menu/menuMutations';

type CutoffFormValues = { date: string; time: string };

function createCutoffFormSchema(menuDate: string): z.ZodType<{ cutoffAt: string }, CutoffFormValues> {
  return z
    .object({ date: businessDateSchema, time: z.iso.time() })
    .refine(({ date }) => date <= menuDate, withReason('endAfterFulfilmentDate', 'date'))
    .transform(({ date, time }) => ({ cutoffAt: toTimestamp(date, time) }));
}

type CutoffSheetProps = {
  menuDay: MenuDay;
  /** Saving also opens menuDay, whose cutoff has passed. */
  isReopening?: boolean;
  onClose: () => void;
};

function getDefaultValues({ date, cutoffAt }: MenuDay): Partial<CutoffFormValues> {
  return cutoffAt ? { date: toBusinessDate(cutoffAt), time: toTimeOfDay(cutoffAt) } : { date, time: undefined };
}

export function CutoffSheet({ menuDay, isReopening, onClose }: CutoffSheetProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const { control, handleSubmit, formState } = useZodForm(
    createCutoffFormSchema(menuDay.date),
    getDefaultValues(menuDay),
  );
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();

  async function saveCutoff(cutoffAt: string | null): Promise<void> {
    await submitMutation(buildCutoffMutation(menuDay, cutoffAt, isReopening ? 'open' : undefined), {
      onSaved: onClose,
    });
  }

  return (
    <Sheet
      title={t('cutoff.title')}
      subtitle={t(isReopening ? 'cutoff.reopening' : 'cutoff.explanation')}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        <FormDateField control={control} name="date" label={t('cutoff.date')} className="flex-1" />
        <FormTimeField control={control} name="time" label={t('cutoff.time')} className="flex-1" />
      </View>
      <ErrorNotice error={submitError} />
      <View className="flex-row gap-2">
        {menuDay.cutoffAt !== null && (
          <Button label={t('cutoff.clear')} variant="secondary" className="flex-1" onPress={() => saveCutoff(null)} />
        )}
        <Button
          label={t('common:action.save')}
          isLoading={isSubmitting}
          className="flex-1"
          onPress={handleSubmit(({ cutoffAt }) => saveCutoff(cutoffAt))}
        />
      </View>
    </Sheet>
  );
}
