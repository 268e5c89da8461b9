import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import type { OrderEntry } from '@/lib/pasteOrders/reviewEntries';

type ReviewFooterProps = { readyEntries: OrderEntry[]; isFinished: boolean; onSave: () => void };

export function ReviewFooter({ readyEntries, isFinished, onSave }: ReviewFooterProps): ReactElement {
  const { t } = useTranslation('pasteOrders');
  const { formatWon } = useFormatters();
  if (isFinished) return <Button label={t('finished.openOrders')} onPress={() => router.dismissTo('/orders')} />;

  return (
    <View className="flex-row items-center gap-3">
      <View accessible className="flex-1">
        <Text variant="caption" color="textMuted">
          {t('save.total')}
        </Text>
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {formatWon(readyEntries.reduce((total, { form }) => total + form.preview.total, 0))}
        </Text>
      </View>
      <Button
        label={t('save.action', { count: readyEntries.length })}
        disabled={readyEntries.length === 0}
        className="flex-1"
        onPress={onSave}
      />
    </View>
  );
}
