import { createStoreRequestSchema } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormTextField } from '@/components/ui';
import { useCreateStore } from '@/lib/auth/accountHooks';
import { useZodForm } from '@/lib/form/useZodForm';
import { useLocale } from '@/lib/i18n/useLocale';

import { FormRegionsField } from './FormRegionsField';

export function CreateStoreForm(): ReactElement {
  const { t } = useTranslation('auth');
  const locale = useLocale();
  const { mutate: createStore, isPending, error } = useCreateStore();
  const { control, handleSubmit } = useZodForm(createStoreRequestSchema, { name: '', regions: [] });

  return (
    <>
      <FormTextField control={control} name="name" label={t('store.name')} hint={t('store.nameHint')} />
      <FormRegionsField control={control} name="regions" />
      <ErrorNotice error={error} />
      <Button
        label={t('store.submit')}
        isLoading={isPending}
        onPress={handleSubmit((request) => createStore({ ...request, locale }))}
      />
    </>
  );
}
