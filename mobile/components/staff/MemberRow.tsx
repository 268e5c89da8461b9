import type { MemberWithEmail } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, InitialTile, ListRow } from '@/components/ui';
import { useConfirm } from '@/lib/services/useConfirm';
import { useStoreRequest } from '@/lib/settings/useStoreRequest';
import { removeMember } from '@/lib/staff/api';
import { useIsOnline } from '@/lib/sync/hooks';

type MemberRowProps = { member: MemberWithEmail };

export function MemberRow({ member }: MemberRowProps): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();
  const removeRequest = useStoreRequest(removeMember, { hasErrorToast: true });
  const name = member.displayName;
  const isOwner = member.role === 'owner';

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('member.removeTitle', { name }),
      message: t('member.removeMessage'),
      confirmLabel: t('member.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeRequest.mutate(member.id);
  }

  return (
    <ListRow
      label={name}
      hint={member.email}
      leading={<InitialTile name={name} tone={isOwner ? 'primary' : 'info'} />}
      trailing={
        isOwner ? (
          <Badge label={t('common:role.owner')} tone="primary" />
        ) : (
          <Button
            variant="text"
            size="small"
            className="-mr-3"
            label={t('member.remove')}
            accessibilityLabel={t('member.removeName', { name })}
            disabled={!isOnline || removeRequest.isPending}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}
