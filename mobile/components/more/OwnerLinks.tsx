import Soup from 'lucide-react-native/icons/soup';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';

import { LinkRow } from './LinkRow';

export function OwnerLinks(): ReactElement {
  const { t } = useTranslation('more');
  const { notificationAlertCount } = useMembership();

  return (
    <ListGroup title={t('group.store')}>
      <LinkRow name="dishes" href="/dishes" icon={Soup} />
      <LinkRow name="storeSettings" href="/store-settings" icon={Store} badgeCount={notificationAlertCount} />
      <LinkRow name="staff" href="/staff" icon={Users} />
    </ListGroup>
  );
}
