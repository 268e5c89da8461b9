import { searchDishes, type Dish } from '@chanjang/core';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Soup from 'lucide-react-native/icons/soup';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Text, VirtualList, type Action } from '@/components/ui';
import { GUTTER } from '@/constants/layout';
import { useDishCategories } from '@/lib/dish/hooks';

type DishListProps = {
  dishes: Dish[];
  query: string;
  renderDish: (dish: Dish) => ReactElement;
  emptyStateAction?: Action;
};

type Row = { type: 'heading'; id: string; category: string | null } | { type: 'dish'; id: string; dish: Dish };

function buildRows(dishes: Dish[], categories: string[], query: string): Row[] {
  return searchDishes(dishes, categories, query).flatMap(({ category, entries }): Row[] => {
    const dishRows = entries.map((dish): Row => ({ type: 'dish', id: dish.id, dish }));
    return categories.length === 0
      ? dishRows
      : [{ type: 'heading', id: `category/${category}`, category }, ...dishRows];
  });
}

/** The dishes that match `query`, under the headings of their categories. Memoized for a deferred `query`. */
export const DishList = memo(function DishList({
  dishes,
  query,
  renderDish,
  emptyStateAction,
}: DishListProps): ReactElement {
  const { t } = useTranslation('dishes');
  const categories = useDishCategories();
  const rows = useMemo(() => buildRows(dishes, categories, query), [dishes, categories, query]);
  const listRef = useRef<FlashListRef<Row>>(null);
  const emptyState = dishes.length === 0 ? 'empty' : 'noMatch';

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderRow(row: Row): ReactElement {
    if (row.type === 'dish') return <View className="border-b border-border bg-card">{renderDish(row.dish)}</View>;
    return (
      <Text role="heading" variant="label" color="textMuted" className="px-4 pb-2 pt-4">
        {row.category ?? t('noCategory')}
      </Text>
    );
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
