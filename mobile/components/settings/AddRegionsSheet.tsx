import { createStoreRequestSchema } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRegionsField } from '@/components/auth/FormRegionsField';
import { Button, ErrorNotice, Sheet } from '@/components/ui';
import { useZodForm } from '@/lib/form/useZodForm';
import { useUpdateStore } from '@/lib/settings/hooks';

const regionsFormSchema = createStoreRequestSchema.pick({ regions: true });

type AddRegionsSheetProps = { onClose: () => void };

export function AddRegionsSheet({ onClose }: AddRegionsSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { mutate: updateStore, isPending, error } = useUpdateStore();
  const { control, handleSubmit, formState } = useZodForm(regionsFormSchema, { regions: [] });

  const addRegions = handleSubmit(({ regions }) => updateStore({ addedRegions: regions }, { onSuccess: onClose }));

  return (
    <Sheet title={t('regions.add')} subtitle={t('regions.addHint')} isDirty={formState.isDirty} onClose={onClose}>
      <FormRegionsField control={control} name="regions" isLabelHidden />
      <ErrorNotice error={error} />
      <Button
        label={t('common:action.save')}
        isLoading={isPending}
        disabled={!formState.isDirty}
        onPress={addRegions}
      />
    </Sheet>
  );
}
