import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconTile, Text } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useIsOnline } from '@/lib/sync/hooks';

import { ConnectChatSheet } from './ConnectChatSheet';
import { ConnectedChatActions } from './ConnectedChatActions';

export function ChatCard(): ReactElement {
  const { t } = useTranslation('settings');
  const { notifyChatId, locale } = useMembership().store;
  const isOnline = useIsOnline();
  const [isConnecting, setIsConnecting] = useState(false);
  const isConnected = notifyChatId !== null;

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={isConnected ? BellRing : BellOff} tone={isConnected ? 'success' : 'neutral'} size={46} />
        <View className="flex-1">
          <Text variant="heading">{isConnected ? t('chat.connected') : t('chat.notConnected')}</Text>
          <Text color="textMuted">
            {isConnected ? t('chat.connectedId', { chatId: notifyChatId }) : t('chat.explanation')}
          </Text>
        </View>
      </View>
      <View className="gap-0.5 rounded-2xl rounded-tl bg-background p-3">
        <Text variant="caption" color="textMuted">
          {t('chat.exampleLabel')}
        </Text>
        <Text>{t('chat.example', { lng: locale })}</Text>
      </View>
      {isConnected ? (
        <ConnectedChatActions />
      ) : (
        <Button label={t('chat.connect')} disabled={!isOnline} onPress={() => setIsConnecting(true)} />
      )}
      {isConnecting && <ConnectChatSheet onClose={() => setIsConnecting(false)} />}
    </Card>
  );
}
