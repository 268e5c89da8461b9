import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ProgressBar, Spinner, Text } from '@/components/ui';

type ExportProgressProps = { downloadProgress: number | null; onCancel: () => void };

export function ExportProgress({ downloadProgress, onCancel }: ExportProgressProps): ReactElement {
  const { t } = useTranslation(['settlement', 'common']);
  const label = t(downloadProgress === null ? 'export.preparing' : 'export.downloading');

  return (
    <View className="flex-row items-center gap-3">
      {downloadProgress === null && <Spinner />}
      <View className="flex-1 gap-1.5">
        <Text variant="label" aria-live="polite">
          {label}
        </Text>
        {downloadProgress !== null && <ProgressBar label={label} value={downloadProgress} max={1} />}
      </View>
      <Button label={t('common:action.cancel')} variant="secondary" size="small" onPress={onCancel} />
    </View>
  );
}
