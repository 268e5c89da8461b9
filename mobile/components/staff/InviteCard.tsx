import type { Invite } from '@chanjang/core';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconButton, Text } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useConfirm } from '@/lib/services/useConfirm';
import { useTextActions } from '@/lib/services/useTextActions';
import { useStoreRequest } from '@/lib/settings/useStoreRequest';
import { revokeInvite } from '@/lib/staff/api';
import { useIsOnline } from '@/lib/sync/hooks';

type InviteCardProps = { invite: Invite };

export function InviteCard({ invite: { code, expiresAt } }: InviteCardProps): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const { formatDateTime } = useFormatters();
  const { store } = useMembership();
  const isOnline = useIsOnline();
  const { copyText, shareText } = useTextActions();
  const requestConfirmation = useConfirm();
  const revokeRequest = useStoreRequest(revokeInvite, { hasErrorToast: true });
  const expiry = formatDateTime(expiresAt);

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('invite.revokeTitle', { code }),
      message: t('invite.revokeMessage'),
      confirmLabel: t('invite.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revokeRequest.mutate(code);
  }

  return (
    <Card className="gap-3">
      <View className="-mr-2 flex-row">
        <View className="flex-1">
          <Text variant="display" selectable style={{ letterSpacing: 4 }}>
            {code}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('invite.expiry', { expiry })}
          </Text>
        </View>
        <IconButton
          icon={Trash2}
          color="textMuted"
          label={t('invite.revokeCode', { code })}
          disabled={!isOnline || revokeRequest.isPending}
          onPress={confirmRevocation}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="small"
          className="flex-1"
          icon={Copy}
          label={t('common:action.copy')}
          onPress={() => copyText(code)}
        />
        <Button
          variant="tinted"
          size="small"
          className="flex-1"
          icon={Share2}
          label={t('common:action.share')}
          onPress={() => shareText(t('invite.message', { storeName: store.name, code, expiry }))}
        />
      </View>
    </Card>
  );
}
