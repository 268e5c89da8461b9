import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useConfirm } from '@/lib/services/useConfirm';
import { sendTestNotification } from '@/lib/settings/api';
import { useUpdateStore } from '@/lib/settings/hooks';
import { useStoreRequest } from '@/lib/settings/useStoreRequest';
import { useIsOnline } from '@/lib/sync/hooks';

export function ConnectedChatActions(): ReactElement {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();
  const testRequest = useStoreRequest(sendTestNotification, {
    successMessage: t('chat.testSent'),
    hasErrorToast: true,
  });
  const updateRequest = useUpdateStore({ hasErrorToast: true });

  async function disconnectChat(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.disconnectTitle'),
      message: t('chat.disconnectMessage'),
      confirmLabel: t('chat.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) updateRequest.mutate({ notifyChatId: null });
  }

  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        size="small"
        className="flex-1"
        label={t('chat.disconnect')}
        isLoading={updateRequest.isPending}
        disabled={!isOnline}
        onPress={disconnectChat}
      />
      <Button
        variant="tinted"
        size="small"
        className="flex-1"
        label={t('chat.test')}
        isLoading={testRequest.isPending}
        disabled={!isOnline}
        onPress={testRequest.mutate}
      />
    </View>
  );
}
