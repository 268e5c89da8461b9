import { searchDishes, type Dish } from '@chanjang/core';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Soup from 'lucide-react-native/icons/soup';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, VirtualList, type Action } from '@/components/ui';
import { GUTTER } from '@/constants/layout';
import { buildCategoryRows, type CategoryRow } from '@/lib/dish/categoryRows';
import { useDishCategories } from '@/lib/dish/hooks';

import { CategoryHeading } from './CategoryHeading';

type DishListProps = {
  dishes: Dish[];
  query: string;
  renderDish: (dish: Dish) => ReactElement;
  emptyStateAction?: Action;
};

/** The dishes that match `query`, under the headings of their categories. Memoized for a deferred `query`. */
export const DishList = memo(function DishList({
  dishes,
  query,
  renderDish,
  emptyStateAction,
}: DishListProps): ReactElement {
  const { t } = useTranslation('dishes');
  const categories = useDishCategories();
  const rows = useMemo(() => buildCategoryRows(searchDishes(dishes, categories, query)), [dishes, categories, query]);
  const listRef = useRef<FlashListRef<CategoryRow<Dish>>>(null);
  const emptyState = dishes.length === 0 ? 'empty' : 'noMatch';

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderRow(row: CategoryRow<Dish>): ReactElement {
    if (row.type === 'heading') return <CategoryHeading category={row.category} />;
    return <View className="border-b border-border bg-card">{renderDish(row.entry)}</View>;
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      contentContainerStyle={{ paddingBottom: GUTTER }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <EmptyState
          icon={emptyState === 'empty' ? Soup : SearchX}
          title={t(`${emptyState}.title`)}
          message={t(`${emptyState}.message`)}
          action={emptyStateAction}
        />
      }
      renderItem={({ item }) => renderRow(item)}
    />
  );
});
