import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet, Text } from '@/components/ui';
import { KOREAN_SAMPLE } from '@/lib/slip/buildTestSlip';
import type { OutputMode } from '@/lib/slip/types';

type ReadabilitySheetProps = { onSelect: (outputMode: OutputMode) => void; onClose: () => void };

/** Asks about the test slip that was printed as text. */
export function ReadabilitySheet({ onSelect, onClose }: ReadabilitySheetProps): ReactElement {
  const { t } = useTranslation('printer');

  return (
    <Sheet title={t('test.question')} subtitle={t('test.hint')} onClose={onClose}>
      <View className="rounded-xl border border-dashed border-border-strong bg-background py-6">
        <Text variant="figure" className="text-center">
          {KOREAN_SAMPLE}
        </Text>
      </View>
      <View className="gap-2">
        <Button label={t('test.readable')} onPress={() => onSelect('text')} />
        <Button label={t('test.unreadable')} variant="secondary" onPress={() => onSelect('raster')} />
      </View>
    </Sheet>
  );
}
