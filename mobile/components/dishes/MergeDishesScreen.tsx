import type { Dish } from '@chanjang/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, Screen } from '@/components/ui';
import { getDishRoute } from '@/lib/dish/navigation';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useConfirm } from '@/lib/services/useConfirm';
import { useReplica } from '@/lib/sync/replicaHooks';

import { DishList } from './DishList';
import { DishRow } from './DishRow';
import { DishSearchField } from './DishSearchField';

/** `dish` is the one that remains. */
type MergeDishesScreenProps = { dish: Dish };

export function MergeDishesScreen({ dish }: MergeDishesScreenProps): ReactElement {
  const { t } = useTranslation('dishes');
  const allDishes = useReplica(({ dishes }) => dishes.listAll());
  const candidates = useMemo(
    () => allDishes.filter(({ id, status }) => id !== dish.id && status !== 'merged'),
    [allDishes, dish.id],
  );
  const requestConfirmation = useConfirm();
  const { submitMutation, submitError } = useSubmitMutation();
  const [query, setQuery] = useState('');

  async function mergeDish(source: Dish): Promise<void> {
    const names = { dishName: dish.name, sourceName: source.name };
    const isConfirmed = await requestConfirmation({
      title: t('merge.confirmation', names),
      message: t('merge.explanation', names),
      confirmLabel: t('merge.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await submitMutation(
      { type: 'mergeDishes', dishId: dish.id, ...names, body: { sourceId: source.id } },
      { successMessage: t('merge.done'), onSaved: () => router.replace(getDishRoute(dish.id)) },
    );
  }

  return (
    <Screen
      title={t('merge.title')}
      subtitle={t('merge.subtitle', { dishName: dish.name })}
      isScrollable={false}
      toolbar={<DishSearchField onChangeQuery={setQuery} />}
      footer={submitError && <ErrorNotice error={submitError} />}
    >
      <DishList
        dishes={candidates}
        query={query}
        renderDish={(source) => <DishRow dish={source} onPress={() => mergeDish(source)} />}
      />
    </Screen>
  );
}
