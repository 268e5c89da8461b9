import { verifyCodeRequestSchema } from '@chanjang/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, TextField } from '@/components/ui';
import { useErrorMessage } from '@/lib/api/useErrorMessage';
import { useSignInWithCode } from '@/lib/auth/accountHooks';
import { useZodForm } from '@/lib/form/useZodForm';

import { AuthScreen } from './AuthScreen';
import { ResendCodeButton } from './ResendCodeButton';

export function VerifyCodeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { email } = useLocalSearchParams<{ email?: string }>();
  const getErrorMessage = useErrorMessage();
  const { mutate: signIn, isPending, error, reset: clearError } = useSignInWithCode();
  const { control, handleSubmit } = useZodForm(verifyCodeRequestSchema, { email, code: '' });
  const { field, fieldState } = useController({ control, name: 'code' });

  const submitCode = handleSubmit((request) => {
    if (!isPending) signIn(request);
  });

  /** A complete code is submitted at once, whether it was typed, pasted or autofilled. */
  function changeCode(code: string): void {
    field.onChange(code);
    if (error) clearError();
    if (verifyCodeRequestSchema.safeParse({ email, code }).success) void submitCode();
  }

  if (!email) return <Redirect href="/sign-in" />;

  return (
    <AuthScreen title={t('code.title')} message={t('code.message', { email })}>
      <TextField
        label={t('code.label')}
        value={field.value}
        onChangeText={changeCode}
        error={error ? getErrorMessage(error) : fieldState.error?.message}
        placeholder="000000"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitCode()}
      />
      <Button label={t('code.submit')} isLoading={isPending} onPress={submitCode} />
      <View className="flex-row flex-wrap items-center justify-between">
        <Button
          variant="text"
          size="small"
          label={t('code.changeEmail')}
          onPress={() => router.dismissTo('/sign-in')}
        />
        <ResendCodeButton email={email} />
      </View>
    </AuthScreen>
  );
}
