import { router, useRoute } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDelayedFlag } from '@/components/ui';
import { useIsDayCached } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useAttentionCount, useIsOnline, usePendingMutations } from '@/lib/sync/hooks';

import { BannerRow } from './BannerRow';

/** A shorter backlog shows no banner, which would move the controls that the user is tapping. */
const SENDING_DELAY_MS = 5000;

export function SyncBanner(): ReactElement {
  const { t } = useTranslation('sync');
  const { formatBusinessDate } = useFormatters();
  const isOnline = useIsOnline();
  const pendingCount = usePendingMutations().length;
  const attentionCount = useAttentionCount();
  const hasBacklog = useDelayedFlag(pendingCount > 0, SENDING_DELAY_MS);
  const date = useDateParam();
  const isDayCached = useIsDayCached(date);
  const isListOpen = useRoute().name === 'pending-changes';
  const openList = isListOpen ? undefined : () => router.navigate('/pending-changes');

  return (
    <>
      {!isOnline && (
        <BannerRow
          tone="warning"
          icon={CloudOff}
          message={pendingCount > 0 ? t('offlineWithPending', { count: pendingCount }) : t('offline')}
          detail={isDayCached || isListOpen ? undefined : t('dayNotCached', { date: formatBusinessDate(date) })}
          onPress={openList}
        />
      )}
      {isOnline && hasBacklog && (
        <BannerRow
          tone="warning"
          icon={CloudUpload}
          message={t('sending', { count: pendingCount })}
          onPress={openList}
        />
      )}
      {attentionCount > 0 && !isListOpen && (
        <BannerRow
          tone="danger"
          icon={CircleAlert}
          message={t('attentionCount', { count: attentionCount })}
          onPress={openList}
        />
      )}
    </>
  );
}
