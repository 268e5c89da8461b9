import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';

type MoveButtonsProps = { name: string; index: number; rowCount: number; onMove: (targetIndex: number) => void };

export function MoveButtons({ name, index, rowCount, onMove }: MoveButtonsProps): ReactElement {
  const { t } = useTranslation('menu');
  return (
    <View className="flex-row gap-2">
      <IconButton
        icon={ArrowUp}
        tone="neutral"
        label={t('reorder.up', { name })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        tone="neutral"
        label={t('reorder.down', { name })}
        disabled={index === rowCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}
