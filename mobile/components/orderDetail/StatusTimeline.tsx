import type { StatusEvent } from '@chanjang/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useAuthorName } from '@/lib/order/useAuthorName';

type StatusTimelineProps = { events: StatusEvent[] };

export function StatusTimeline({ events }: StatusTimelineProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const getAuthorName = useAuthorName();

  return (
    <View>
      {events.map((event, index) => {
        const isCurrent = index === events.length - 1;
        return (
          <View key={event.id} accessible className="flex-row gap-3">
            <View className="items-center gap-1 pt-1">
              <View className={clsx('h-3 w-3 rounded-full', isCurrent ? 'bg-primary' : 'bg-border-strong')} />
              {!isCurrent && <View className="w-0.5 flex-1 bg-border" />}
            </View>
            <View className={clsx('flex-1', !isCurrent && 'pb-3')}>
              <Text variant={isCurrent ? 'bodyStrong' : 'body'}>{t(`orderStatus.${event.to}`)}</Text>
              <Text variant="caption" color="textMuted">
                {getAuthorName(event.by)} · {formatDateTime(event.at)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
