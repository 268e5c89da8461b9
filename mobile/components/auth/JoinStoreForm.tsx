import { redeemInviteRequestSchema } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormTextField } from '@/components/ui';
import { useJoinStore } from '@/lib/auth/accountHooks';
import { useZodForm } from '@/lib/form/useZodForm';

const joinFormSchema = redeemInviteRequestSchema.required();

export function JoinStoreForm(): ReactElement {
  const { t } = useTranslation(['auth', 'account']);
  const { mutate: joinStore, isPending, error } = useJoinStore();
  const { control, handleSubmit } = useZodForm(joinFormSchema, { code: '', displayName: '' });

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('join.code')}
        hint={t('join.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('account:displayName.label')}
        hint={t('account:displayName.hint')}
        autoComplete="name"
      />
      <ErrorNotice error={error} />
      <Button label={t('join.submit')} isLoading={isPending} onPress={handleSubmit((request) => joinStore(request))} />
    </>
  );
}
