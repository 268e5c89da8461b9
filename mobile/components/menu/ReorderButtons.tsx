import type { Menu, MenuItem } from '@chanjang/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { moveItemId } from '@/lib/menu/menuItems';
import { buildMenuMutation } from '@/lib/menu/menuMutations';
import { useDispatchMutation } from '@/lib/sync/hooks';

type ReorderButtonsProps = { menu: Menu; item: MenuItem };

export function ReorderButtons({ menu, item }: ReorderButtonsProps): ReactElement {
  const { t } = useTranslation('menu');
  const dispatchMutation = useDispatchMutation();
  const index = menu.items.findIndex(({ id }) => id === item.id);

  function moveItem(targetIndex: number): void {
    dispatchMutation(buildMenuMutation(menu, { sortedItemIds: moveItemId(menu.items, item.id, targetIndex) }));
  }

  return (
    <View className="flex-row gap-2">
      <IconButton
        icon={ArrowUp}
        tone="neutral"
        label={t('reorder.up', { name: item.name })}
        disabled={index === 0}
        onPress={() => moveItem(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        tone="neutral"
        label={t('reorder.down', { name: item.name })}
        disabled={index === menu.items.length - 1}
        onPress={() => moveItem(index + 1)}
      />
    </View>
  );
}
