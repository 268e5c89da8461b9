import { LIMITS, type Store } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, ErrorNotice, FormChipGroup, FormTimeField, Sheet } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useZodForm } from '@/lib/form/useZodForm';
import { useUpdateStore } from '@/lib/settings/hooks';

type UsualCutoffSheetProps = { onClose: () => void };

const usualCutoffFormSchema = z.object({ daysBefore: z.string().transform(Number), time: z.iso.time() });

export function UsualCutoffSheet({ onClose }: UsualCutoffSheetProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const { store } = useMembership();
  const { mutate: updateStore, isPending, error } = useUpdateStore();
  const { control, handleSubmit, formState } = useZodForm(usualCutoffFormSchema, {
    daysBefore: String(store.usualCutoff?.daysBefore ?? 0),
    time: store.usualCutoff?.time,
  });
  const dayOptions = Array.from({ length: LIMITS.usualCutoffDays + 1 }, (_, count) => ({
    value: String(count),
    label: t('usualCutoff.daysBefore', { count }),
  }));

  function saveCutoff(usualCutoff: Store['usualCutoff']): void {
    updateStore({ usualCutoff }, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={t('usualCutoff.title')}
      subtitle={t('usualCutoff.explanation')}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FormChipGroup control={control} name="daysBefore" label={t('cutoff.date')} options={dayOptions} />
      <FormTimeField control={control} name="time" label={t('cutoff.time')} />
      <ErrorNotice error={error} />
      <View className="flex-row gap-2">
        {store.usualCutoff && (
          <Button label={t('cutoff.clear')} variant="secondary" className="flex-1" onPress={() => saveCutoff(null)} />
        )}
        <Button
          label={t('common:action.save')}
          isLoading={isPending}
          className="flex-1"
          onPress={handleSubmit(saveCutoff)}
        />
      </View>
    </Sheet>
  );
}
