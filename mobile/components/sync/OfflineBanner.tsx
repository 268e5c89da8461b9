import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useIsOnline, usePendingMutations } from '@/lib/sync/hooks';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const pendingCount = usePendingMutations().length;

  if (isOnline) return null;

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="min-h-11 flex-row items-center gap-2 border-b border-warning/20 bg-warning-tint px-4 py-2"
    >
      <Icon icon={CloudOff} size={18} color="warning" />
      <Text variant="label" color="warning" className="flex-1">
        {pendingCount > 0 ? t('offlineWithPending', { count: pendingCount }) : t('offline')}
      </Text>
    </View>
  );
}
