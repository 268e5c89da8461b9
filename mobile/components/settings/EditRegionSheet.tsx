import { findRegionByName, nameSchema } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, ErrorNotice, FormTextField, Sheet } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useZodForm } from '@/lib/form/useZodForm';
import { useConfirm } from '@/lib/services/useConfirm';
import { useUpdateStore } from '@/lib/settings/hooks';

const regionFormSchema = z.object({ name: nameSchema });

type EditRegionSheetProps = { region: string; onClose: () => void };

export function EditRegionSheet({ region, onClose }: EditRegionSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { regions } = useMembership().store;
  const requestConfirmation = useConfirm();
  const { mutate: updateStore, isPending, error } = useUpdateStore();
  const { control, handleSubmit, formState, setError } = useZodForm(regionFormSchema, { name: region });
  const otherRegions = regions.filter((other) => other !== region);

  function renameRegion({ name }: z.infer<typeof regionFormSchema>): void {
    if (findRegionByName(name, otherRegions)) {
      setError('name', { message: t('regions.duplicate') });
      return;
    }
    updateStore({ renamedRegions: [{ from: region, to: name }] }, { onSuccess: onClose });
  }

  async function removeRegion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('regions.removeTitle', { region }),
      message: t('regions.removeMessage'),
      confirmLabel: t('common:action.remove'),
      isDestructive: true,
    });
    if (isConfirmed) updateStore({ removedRegions: [region] }, { onSuccess: onClose });
  }

  return (
    <Sheet title={t('regions.edit')} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField control={control} name="name" label={t('regions.name')} hint={t('regions.renameHint')} />
      <ErrorNotice error={error} />
      <View className="flex-row gap-2">
        <Button
          variant="danger"
          label={t('common:action.remove')}
          className="flex-1"
          disabled={isPending}
          onPress={removeRegion}
        />
        <Button
          label={t('common:action.save')}
          className="flex-[2]"
          isLoading={isPending}
          onPress={handleSubmit(renameRegion)}
        />
      </View>
    </Sheet>
  );
}
