import type { Menu, MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SectionTitle, VirtualList } from '@/components/ui';

import { ItemTile } from './ItemTile';

/** In dp at the default text size, with the gap. */
const MIN_TILE_WIDTH = 120;

type Row = { type: 'title'; key: string; title: string } | { type: 'tiles'; key: string; items: MenuItem[] };

type ItemTileGridProps = { menus: Menu[]; qtyByItemId: Record<string, number>; onAdd: (menuItemId: string) => void };

function buildRows(menu: Menu, columnCount: number): Row[] {
  const rows: Row[] = menu.kind === 'sale' ? [{ type: 'title', key: menu.id, title: menu.title }] : [];
  for (let index = 0; index < menu.items.length; index += columnCount) {
    rows.push({ type: 'tiles', key: `${menu.id}/${index}`, items: menu.items.slice(index, index + columnCount) });
  }
  return rows;
}

export function ItemTileGrid({ menus, qtyByItemId, onAdd }: ItemTileGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(2, Math.floor(width / fontScale / MIN_TILE_WIDTH));

  return (
    <VirtualList
      data={menus.flatMap((menu) => buildRows(menu, columnCount))}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      contentContainerStyle={{ padding: 8 }}
      renderItem={({ item: row }) =>
        row.type === 'title' ? (
          <SectionTitle title={row.title} className="px-2 pb-1" />
        ) : (
          <View className="flex-row">
            {row.items.map((item) => (
              <View key={item.id} className="p-1" style={{ width: `${100 / columnCount}%` }}>
                <ItemTile item={item} qty={qtyByItemId[item.id] ?? 0} onAdd={onAdd} />
              </View>
            ))}
          </View>
        )
      }
    />
  );
}
