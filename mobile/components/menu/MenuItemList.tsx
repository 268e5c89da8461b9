import { groupByCategory, type Menu, type MenuItem } from '@chanjang/core';
import Plus from 'lucide-react-native/icons/plus';
import Soup from 'lucide-react-native/icons/soup';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryHeading } from '@/components/dishes/CategoryHeading';
import { EmptyState, Notice, usePullToRefresh, VirtualList, type Action } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { buildCategoryRows } from '@/lib/dish/categoryRows';
import { useDishCategories, useItemDishes } from '@/lib/dish/hooks';
import { findDuplicateItemIds } from '@/lib/menu/menuItems';

import { AddBundleLink } from './AddBundleLink';
import { BundleList } from './BundleList';
import { MenuItemListToolbar } from './MenuItemListToolbar';
import { MenuItemRow } from './MenuItemRow';
import { MenuItemSheet } from './MenuItemSheet';
import { ReorderButtons } from './ReorderButtons';
import { SoldOutSwitch } from './SoldOutSwitch';
import { UnreviewedItemsNotice } from './UnreviewedItemsNotice';

type MenuItemListProps = {
  menu: Menu;
  /** Scrolls above the items. */
  header: ReactNode;
  /** Offered to the owner under "Add item" while the menu has no items. */
  emptyStateAction?: Action;
  onRefresh: () => Promise<unknown>;
};

/** The items of a menu day or a sale. The owner adds, edits, reorders and deletes; staff only toggle sold out. */
export function MenuItemList({ menu, header, emptyStateAction, onRefresh }: MenuItemListProps): ReactElement {
  const { t } = useTranslation('menu');
  const { isOwner } = useMembership();
  const refreshProps = usePullToRefresh(onRefresh);
  const [isAdding, setIsAdding] = useState(false);
  const [editedItem, setEditedItem] = useState<MenuItem | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const categories = useDishCategories();
  const dishesByItemId = useItemDishes(menu.items);
  // Reordering shows the menu's own order, which gives the items their numbers in a post.
  const groups = groupByCategory(menu.items, isReordering ? [] : categories, ({ id }) => dishesByItemId[id]?.category);
  const duplicateItemIds = findDuplicateItemIds(menu.items.filter((item) => !item.hiddenReason));
  const addAction = { label: t('item.add'), icon: Plus, onPress: (): void => setIsAdding(true) };

  function renderMenuItem(item: MenuItem): ReactElement {
    return (
      <MenuItemRow
        item={item}
        date={menu.kind === 'day' ? menu.date : undefined}
        isDuplicate={duplicateItemIds.has(item.id)}
        trailing={isReordering ? <ReorderButtons menu={menu} item={item} /> : <SoldOutSwitch item={item} />}
        onPress={isOwner ? () => setEditedItem(item) : undefined}
      />
    );
  }

  return (
    <>
      <VirtualList
        {...refreshProps}
        data={buildCategoryRows(groups)}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        // By default the scroll position follows the first visible row when that row is moved.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-1 pt-4">
            <UnreviewedItemsNotice menu={menu} />
            {header}
            {duplicateItemIds.size > 0 && <Notice tone="warning" message={t('duplicate.notice')} />}
            {menu.items.length > 0 && (
              <MenuItemListToolbar
                itemCount={menu.items.length}
                isReordering={isReordering}
                onReorderingChange={setIsReordering}
                onAdd={addAction.onPress}
              />
            )}
          </View>
        }
        ListFooterComponent={
          <View className="p-4">
            <BundleList menu={menu} />
            {isOwner && <AddBundleLink menu={menu} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Soup}
            title={t('list.emptyTitle')}
            message={t(isOwner ? 'list.emptyMessage' : 'ownerOnly')}
            action={isOwner ? addAction : undefined}
            secondaryAction={isOwner ? emptyStateAction : undefined}
          />
        }
        renderItem={({ item: row }) =>
          row.type === 'heading' ? <CategoryHeading category={row.category} /> : renderMenuItem(row.entry)
        }
      />
      {isAdding && <MenuItemSheet menu={menu} onClose={() => setIsAdding(false)} />}
      {editedItem && <MenuItemSheet menu={menu} item={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
}
