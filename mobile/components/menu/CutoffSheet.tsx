import { businessDateSchema, toBusinessDate, toTimeOfDay, toTimestamp, type MenuDay } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, ErrorNotice, FormDateField, FormTimeField, Sheet } from '@/components/ui';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { buildCutoffMutation } from '@/lib/menu/menuMutations';

const cutoffFormSchema = z
  .object({ date: businessDateSchema, time: z.iso.time() })
  .transform(({ date, time }) => ({ cutoffAt: toTimestamp(date, time) }));

type CutoffSheetProps = { menuDay: MenuDay; onClose: () => void };

function getDefaultValues({ date, cutoffAt }: MenuDay): { date: string; time?: string } {
  return cutoffAt ? { date: toBusinessDate(cutoffAt), time: toTimeOfDay(cutoffAt) } : { date, time: undefined };
}

export function CutoffSheet({ menuDay, onClose }: CutoffSheetProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const { control, handleSubmit, formState } = useZodForm(cutoffFormSchema, getDefaultValues(menuDay));
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();

  async function saveCutoff(cutoffAt: string | null): Promise<void> {
    await submitMutation(buildCutoffMutation(menuDay, cutoffAt), { onSaved: onClose });
  }

  return (
    <Sheet title={t('cutoff.title')} subtitle={t('cutoff.explanation')} isDirty={formState.isDirty} onClose={onClose}>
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
