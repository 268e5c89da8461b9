import type { Menu, MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';

import { moveItemId } from '@/lib/menu/menuItems';
import { buildMenuMutation } from '@/lib/menu/menuMutations';
import { useDispatchMutation } from '@/lib/sync/hooks';

import { MoveButtons } from './MoveButtons';

type ReorderButtonsProps = { menu: Menu; item: MenuItem };

export function ReorderButtons({ menu, item }: ReorderButtonsProps): ReactElement {
  const dispatchMutation = useDispatchMutation();
  const index = menu.items.findIndex(({ id }) => id === item.id);

  function moveItem(targetIndex: number): void {
    dispatchMutation(buildMenuMutation(menu, { sortedItemIds: moveItemId(menu.items, item.id, targetIndex) }));
  }

  return <MoveButtons name={item.name} index={index} rowCount={menu.items.length} onMove={moveItem} />;
}
