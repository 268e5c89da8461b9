import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useSignInWithPasskey } from '@/lib/passkey/hooks';

import { PasskeyErrorNotice } from './PasskeyErrorNotice';

export function PasskeySignInButton(): ReactElement {
  const { t } = useTranslation('auth');
  const { mutate: signIn, isPending, error } = useSignInWithPasskey();

  return (
    <>
      <Button variant="secondary" icon={KeyRound} label={t('passkey.signIn')} isLoading={isPending} onPress={signIn} />
      <PasskeyErrorNotice error={error} />
    </>
  );
}
