import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import { Button, SegmentedControl } from '@/components/ui';
import { useSignOut } from '@/lib/auth/accountHooks';
import { useLiveAccount, useSessionState } from '@/lib/auth/hooks';

import { AuthScreen } from './AuthScreen';
import { CreateStoreForm } from './CreateStoreForm';
import { JoinStoreForm } from './JoinStoreForm';
import { SessionNoticeMessage } from './SessionNoticeMessage';

const MODES = ['create', 'join'] as const;

/** Shown to a signed-in user who belongs to no store. */
export function StoreSetupScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'account']);
  const { account } = useSessionState();
  const signOut = useSignOut();
  const [mode, setMode] = useState<(typeof MODES)[number]>('create');
  const [isDeleting, setIsDeleting] = useState(false);
  const modeOptions = MODES.map((value) => ({ value, label: t(`store.mode.${value}`) }));
  useLiveAccount();

  return (
    <AuthScreen title={t('store.title')} message={t('store.message', { email: account?.user.email ?? '' })}>
      <SessionNoticeMessage />
      <SegmentedControl label={t('store.title')} options={modeOptions} value={mode} onChange={setMode} />
      {/* Both forms stay mounted, so that switching keeps what was typed. */}
      <View className="gap-4" style={{ display: mode === 'create' ? 'flex' : 'none' }}>
        <CreateStoreForm />
      </View>
      <View className="gap-4" style={{ display: mode === 'join' ? 'flex' : 'none' }}>
        <JoinStoreForm />
      </View>
      <View className="flex-row flex-wrap justify-center">
        <Button variant="text" size="small" label={t('signOut.action')} onPress={signOut} />
        <Button variant="text" size="small" label={t('account:deletion.title')} onPress={() => setIsDeleting(true)} />
      </View>
      {isDeleting && account && <DeleteAccountSheet account={account} onClose={() => setIsDeleting(false)} />}
    </AuthScreen>
  );
}
