import { requestCodeRequestSchema } from '@chanjang/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormTextField } from '@/components/ui';
import { useRequestCode } from '@/lib/auth/accountHooks';
import { useZodForm } from '@/lib/form/useZodForm';
import { useCanUsePasskeys } from '@/lib/passkey/hooks';

import { AuthScreen } from './AuthScreen';
import { PasskeySignInButton } from './PasskeySignInButton';
import { SessionNoticeMessage } from './SessionNoticeMessage';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const canUsePasskeys = useCanUsePasskeys();
  const { mutate: requestCode, isPending, error } = useRequestCode();
  const { control, handleSubmit } = useZodForm(requestCodeRequestSchema, { email: '' });

  const submitEmail = handleSubmit(({ email }) => {
    if (isPending) return;
    requestCode(email, { onSuccess: () => router.push({ pathname: '/verify-code', params: { email } }) });
  });

  return (
    <AuthScreen title={t('email.title')} message={t('email.message')}>
      <SessionNoticeMessage />
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      <ErrorNotice error={error} />
      <Button label={t('email.submit')} isLoading={isPending} onPress={submitEmail} />
      {canUsePasskeys && <PasskeySignInButton />}
    </AuthScreen>
  );
}
