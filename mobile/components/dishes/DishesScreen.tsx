import type { Dish } from '@chanjang/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, Screen } from '@/components/ui';
import { useDishCategories, useDishes } from '@/lib/dish/hooks';
import { getDishRoute } from '@/lib/dish/navigation';

import { DishList } from './DishList';
import { DishRow } from './DishRow';
import { DishSearchField } from './DishSearchField';

function renderDish(dish: Dish): ReactElement {
  return <DishRow dish={dish} onPress={() => router.navigate(getDishRoute(dish.id))} />;
}

export function DishesScreen(): ReactElement {
  const { t } = useTranslation('dishes');
  const activeDishes = useDishes();
  const archivedDishes = useDishes('archived');
  const categories = useDishCategories();
  const [query, setQuery] = useState('');
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  if (isArchiveSelected && archivedDishes.length === 0) setIsArchiveSelected(false);
  const dishes = isArchiveSelected ? archivedDishes : activeDishes;

  return (
    <Screen
      title={t('title')}
      subtitle={t('count', { count: dishes.length })}
      isScrollable={false}
      actions={
        categories.length > 0 && (
          <Button
            label={t('categories.title')}
            variant="text"
            size="small"
            onPress={() => router.navigate('/dishes/categories')}
          />
        )
      }
      toolbar={
        <View className="flex-row items-center gap-2">
          <DishSearchField onChangeQuery={setQuery} className="flex-1" />
          {archivedDishes.length > 0 && (
            <Chip
              role="checkbox"
              label={t('archive.filter')}
              count={archivedDishes.length}
              isSelected={isArchiveSelected}
              onPress={() => setIsArchiveSelected(!isArchiveSelected)}
            />
          )}
        </View>
      }
      footer={<Button label={t('add')} icon={Plus} onPress={() => router.navigate('/dishes/new')} />}
    >
      <DishList dishes={dishes} query={query} renderDish={renderDish} />
    </Screen>
  );
}
