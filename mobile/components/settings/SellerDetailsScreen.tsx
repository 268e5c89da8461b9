import { businessInfoSchema, type BusinessInfo } from '@chanjang/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionLink, Button, Card, ErrorNotice, FormTextField, Screen, Text } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useDiscardPrompt } from '@/lib/form/useDiscardPrompt';
import { useZodForm } from '@/lib/form/useZodForm';
import { useConfirm } from '@/lib/services/useConfirm';
import { useUpdateStore } from '@/lib/settings/hooks';

import { ConnectionRequiredNotice } from './ConnectionRequiredNotice';

const BLANK_VALUES = { representativeName: '', registrationNumber: '', address: '', email: '' };

export function SellerDetailsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { businessInfo } = useMembership().store;
  const requestConfirmation = useConfirm();
  const { mutate: updateStore, isPending, error } = useUpdateStore({ successMessage: t('common:result.saved') });
  const { control, handleSubmit, formState } = useZodForm(businessInfoSchema, {
    ...(businessInfo ?? BLANK_VALUES),
    mailOrderNumber: businessInfo?.mailOrderNumber ?? '',
  });
  const { skipPrompt } = useDiscardPrompt(formState.isDirty);

  function closeForm(): void {
    skipPrompt();
    router.back();
  }

  function saveDetails(values: BusinessInfo | null): void {
    updateStore({ businessInfo: values }, { onSuccess: closeForm });
  }

  async function removeDetails(): Promise<void> {
    const confirmation = {
      title: t('seller.removeTitle'),
      confirmLabel: t('common:action.delete'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) saveDetails(null);
  }

  return (
    <Screen
      title={t('seller.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('common:action.save')} isLoading={isPending} onPress={handleSubmit(saveDetails)} />
        </>
      }
    >
      <ConnectionRequiredNotice />
      <Text color="textMuted" className="px-1">
        {t('seller.explanation')}
      </Text>
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="representativeName"
          label={t('seller.representativeName')}
          autoComplete="name"
        />
        <FormTextField
          control={control}
          name="registrationNumber"
          label={t('seller.registrationNumber')}
          placeholder="123-45-67890"
          inputMode="numeric"
        />
        <FormTextField control={control} name="address" label={t('seller.address')} autoComplete="street-address" />
        <FormTextField
          control={control}
          name="email"
          label={t('seller.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="mailOrderNumber"
          label={t('seller.mailOrderNumber')}
          placeholder="2027-경기부천-0123"
          autoCorrect={false}
          isOptional
        />
      </Card>
      {businessInfo !== null && (
        <ActionLink action={{ label: t('seller.remove'), onPress: removeDetails }} className="self-center" />
      )}
    </Screen>
  );
}
