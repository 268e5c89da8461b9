import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useSessionState, useSignOut } from '@/lib/auth/hooks';

import { AuthScreen } from './AuthScreen';
import { CreateStoreForm } from './CreateStoreForm';

/** Shown to a signed-in user who belongs to no store. */
export function StoreSetupScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { account } = useSessionState();
  const signOut = useSignOut();

  return (
    <AuthScreen title={t('store.title')} message={t('store.message', { email: account?.user.email ?? '' })}>
      <CreateStoreForm />
      <Button variant="text" size="small" label={t('signOut.action')} onPress={signOut} />
    </AuthScreen>
  );
}
