import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoveButtons } from '@/components/menu/MoveButtons';
import { EmptyState, ListGroup, ListRow, Screen, Text } from '@/components/ui';
import { useDishCategories, useDishes } from '@/lib/dish/hooks';
import { useDispatchMutation } from '@/lib/sync/hooks';

import { CategorySheet } from './CategorySheet';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('dishes');
  const categories = useDishCategories();
  const dishes = useDishes();
  const dispatchMutation = useDispatchMutation();
  const [editedCategory, setEditedCategory] = useState<string | null>(null);

  function moveCategory(category: string, targetIndex: number): void {
    const precedingNames = categories.filter((name) => name !== category).slice(0, targetIndex);
    dispatchMutation({ type: 'updateCategories', body: { sortedNames: [...precedingNames, category] } });
  }

  if (categories.length === 0 && editedCategory === null) {
    return (
      <Screen title={t('categories.title')}>
        <EmptyState icon={Tags} title={t('categories.emptyTitle')} message={t('categories.emptyMessage')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('categories.title')}>
      <Text color="textMuted">{t('categories.explanation')}</Text>
      <ListGroup>
        {categories.map((category, index) => (
          <View key={category} className="flex-row items-center pr-3">
            <View className="flex-1">
              <ListRow
                label={category}
                hint={t('count', { count: dishes.filter((dish) => dish.category === category).length })}
                hasChevron={false}
                onPress={() => setEditedCategory(category)}
              />
            </View>
            <MoveButtons
              name={category}
              index={index}
              rowCount={categories.length}
              onMove={(targetIndex) => moveCategory(category, targetIndex)}
            />
          </View>
        ))}
      </ListGroup>
      {editedCategory !== null && <CategorySheet category={editedCategory} onClose={() => setEditedCategory(null)} />}
    </Screen>
  );
}
