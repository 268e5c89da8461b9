import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionRequiredNotice } from '@/components/settings/ConnectionRequiredNotice';
import {
  Button,
  EmptyState,
  ListGroup,
  LoadStateScreen,
  OutdatedNotice,
  Screen,
  SectionTitle,
  Text,
} from '@/components/ui';
import { useStoreRequest } from '@/lib/settings/useStoreRequest';
import { createInvite } from '@/lib/staff/api';
import { useStaff } from '@/lib/staff/hooks';
import { useIsOnline } from '@/lib/sync/hooks';

import { InviteCard } from './InviteCard';
import { MemberRow } from './MemberRow';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation('staff');
  const isOnline = useIsOnline();
  const { data: staff, error, isFetching, refetch } = useStaff();
  const inviteRequest = useStoreRequest(createInvite, { successMessage: t('invite.created'), hasErrorToast: true });

  if (!staff) return <LoadStateScreen title={t('title')} error={error} onRetry={refetch} />;

  const { members, invites } = staff;
  const isEmpty = invites.length === 0 && members.every(({ role }) => role === 'owner');

  return (
    <Screen
      title={t('title')}
      isBusy={isFetching}
      onRefresh={refetch}
      footer={
        <Button
          icon={UserPlus}
          label={t('invite.create')}
          isLoading={inviteRequest.isPending}
          disabled={!isOnline}
          onPress={inviteRequest.mutate}
        />
      }
    >
      <ConnectionRequiredNotice />
      {isOnline && <OutdatedNotice error={error} onRetry={refetch} />}
      {invites.length > 0 && (
        <>
          <SectionTitle title={t('invite.title')} count={invites.length} />
          <Text color="textMuted" className="-mt-2.5">
            {t('invite.explanation')}
          </Text>
          {invites.map((invite) => (
            <InviteCard key={invite.code} invite={invite} />
          ))}
        </>
      )}
      <SectionTitle title={t('member.title')} count={members.length} />
      <ListGroup>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </ListGroup>
      {isEmpty && <EmptyState icon={Users} title={t('empty.title')} message={t('empty.message')} />}
    </Screen>
  );
}
