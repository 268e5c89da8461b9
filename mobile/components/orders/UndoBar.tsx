import { formatOrderNumber } from '@chanjang/core';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useUndoPeriod } from '@/lib/sync/hooks';

/** Offers to undo the last status change. Its button is at the left, where no double tap on a row's action lands. */
export function UndoBar(): ReactElement | null {
  const { t } = useTranslation('orders');
  const { mutations, undoMutations } = useUndoPeriod();
  const statusChanges = mutations.filter((mutation) => mutation.type === 'changeOrderStatus');
  const status = statusChanges.at(-1)?.body.status;
  if (status === undefined || status === 'new') return null;

  const numbers = new Set(statusChanges.map(({ order }) => formatOrderNumber(order)));
  return (
    <View className="flex-row items-center gap-3 bg-text px-4 py-1.5">
      <Button label={t('undo')} icon={Undo2} variant="secondary" size="small" onPress={undoMutations} />
      <Text aria-live="polite" variant="bodyStrong" color="white" className="flex-1 text-right">
        {t(`result.${status}`, { orders: [...numbers].join(', ') })}
      </Text>
    </View>
  );
}
