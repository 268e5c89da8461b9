import Constants from 'expo-constants';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertNotice } from '@/components/settings/AlertNotice';
import { ListGroup, ListRow, Screen, Text } from '@/components/ui';
import { useSignOut } from '@/lib/auth/accountHooks';
import { useMembership } from '@/lib/auth/hooks';

import { DeviceSettings } from './DeviceSettings';
import { OwnerLinks } from './OwnerLinks';
import { ProfileCard } from './ProfileCard';
import { WorkLinks } from './WorkLinks';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['more', 'common', 'auth']);
  const { isOwner } = useMembership();
  const signOut = useSignOut();

  return (
    <Screen title={t('common:tab.more')}>
      <ProfileCard />
      <AlertNotice />
      <WorkLinks />
      {isOwner && <OwnerLinks />}
      <DeviceSettings />
      <ListGroup>
        <ListRow icon={LogOut} tone="danger" label={t('auth:signOut.action')} hasChevron={false} onPress={signOut} />
      </ListGroup>
      <Text variant="caption" color="textMuted" className="text-center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
