import Mail from 'lucide-react-native/icons/mail';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionRequiredNotice } from '@/components/settings/ConnectionRequiredNotice';
import { ListGroup, ListRow, Screen } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useCanUsePasskeys } from '@/lib/passkey/hooks';
import { useIsOnline } from '@/lib/sync/hooks';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DiscardStoreRow } from './DiscardStoreRow';
import { DisplayNameSheet } from './DisplayNameSheet';
import { PasskeyList } from './PasskeyList';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const membership = useMembership();
  const isOnline = useIsOnline();
  const canUsePasskeys = useCanUsePasskeys();
  const [openSheet, setOpenSheet] = useState<'displayName' | 'deletion' | null>(null);
  const { user, member, isOwner, isStoreDiscardable } = membership;

  return (
    <Screen title={t('title')}>
      <ConnectionRequiredNotice />
      <ListGroup>
        <ListRow
          icon={UserRound}
          label={t('displayName.label')}
          hint={member.displayName}
          disabled={!isOnline}
          onPress={() => setOpenSheet('displayName')}
        />
        <ListRow icon={Mail} label={t('auth:email.label')} hint={user.email} />
      </ListGroup>
      {canUsePasskeys && <PasskeyList />}
      <ListGroup>
        {isStoreDiscardable && <DiscardStoreRow />}
        <ListRow
          icon={Trash2}
          tone="danger"
          label={t('deletion.title')}
          hint={isOwner ? t('deletion.ownerHint') : undefined}
          disabled={!isOnline}
          onPress={() => setOpenSheet('deletion')}
        />
      </ListGroup>
      {openSheet === 'displayName' && <DisplayNameSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deletion' && <DeleteAccountSheet account={membership} onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
