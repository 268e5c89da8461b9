import { getDefaultPolicyText, POLICY_FIELDS, POLICY_TITLES, updateStoreRequestSchema } from '@chanjang/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ActionLink, Button, ErrorNotice, FormTextField, Screen, Text } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useDiscardPrompt } from '@/lib/form/useDiscardPrompt';
import { useZodForm } from '@/lib/form/useZodForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { useConfirm } from '@/lib/services/useConfirm';
import { useUpdateStore } from '@/lib/settings/hooks';

import { ConnectionRequiredNotice } from './ConnectionRequiredNotice';

const paramsSchema = z.object({ field: z.enum(POLICY_FIELDS).catch('terms') });

export function PolicyScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { field } = paramsSchema.parse(useLocalSearchParams());
  const title = POLICY_TITLES[field][useLocale()];
  const { store } = useMembership();
  const requestConfirmation = useConfirm();
  const { mutate: updateStore, isPending, error } = useUpdateStore({ successMessage: t('common:result.saved') });
  const defaultText = getDefaultPolicyText(field, store.locale);
  const { control, handleSubmit, setValue, formState } = useZodForm(updateStoreRequestSchema, {
    [field]: store[field] ?? defaultText,
  });
  const isDefaultText = useWatch({ control, name: field }) === defaultText;
  const { skipPrompt } = useDiscardPrompt(formState.isDirty);

  function closeForm(): void {
    skipPrompt();
    router.back();
  }

  async function restoreDefault(): Promise<void> {
    const confirmation = { title: t('policy.restoreTitle'), confirmLabel: t('policy.restore'), isDestructive: true };
    if (await requestConfirmation(confirmation)) setValue(field, defaultText, { shouldDirty: true });
  }

  // The default is stored as null, so that it stays translated and follows later releases.
  const savePolicy = handleSubmit((request) =>
    updateStore(isDefaultText ? { [field]: null } : request, { onSuccess: closeForm }),
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('common:action.save')} isLoading={isPending} onPress={savePolicy} />
        </>
      }
    >
      <ConnectionRequiredNotice />
      <Text color="textMuted" className="px-1">
        {t('policy.explanation')}
      </Text>
      <FormTextField control={control} name={field} label={title} isLabelHidden multiline isTall />
      {!isDefaultText && (
        <ActionLink action={{ label: t('policy.restore'), onPress: restoreDefault }} className="self-center" />
      )}
    </Screen>
  );
}
