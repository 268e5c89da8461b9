import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Spinner, Text } from '@/components/ui';

const BYTES_PER_MEGABYTE = 1_000_000;

type ExportProgressProps = { receivedByteCount: number; onCancel: () => void };

export function ExportProgress({ receivedByteCount, onCancel }: ExportProgressProps): ReactElement {
  const { t } = useTranslation(['settlement', 'common']);

  return (
    <View className="flex-row items-center gap-3">
      <Spinner />
      <View className="flex-1">
        <Text variant="label" aria-live="polite">
          {t('export.running')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('export.received', { megabytes: (receivedByteCount / BYTES_PER_MEGABYTE).toFixed(1) })}
        </Text>
      </View>
      <Button label={t('common:action.cancel')} variant="secondary" size="small" onPress={onCancel} />
    </View>
  );
}
