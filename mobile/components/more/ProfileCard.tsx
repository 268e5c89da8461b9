import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, InitialTile, Text } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  const { member, store, isOwner } = useMembership();

  return (
    <Card
      accessibilityLabel={t('profile', { name: member.displayName })}
      className="flex-row items-center gap-3"
      onPress={() => router.navigate('/account')}
    >
      <InitialTile name={member.displayName} size={52} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={1} className="shrink">
            {member.displayName}
          </Text>
          <Badge label={t(`common:role.${member.role}`)} tone={isOwner ? 'primary' : 'neutral'} />
        </View>
        <Text color="textMuted" numberOfLines={1}>
          {store.name}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="placeholder" />
    </Card>
  );
}
