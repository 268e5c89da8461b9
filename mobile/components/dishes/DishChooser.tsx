import { buildChoiceChanges, omitStandingItems, type DaySnapshot, type Dish, type DishChoices } from '@chanjang/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Screen, type Action } from '@/components/ui';
import { useDishCategories, useDishes } from '@/lib/dish/hooks';
import { useDiscardPrompt } from '@/lib/form/useDiscardPrompt';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { generateId } from '@/lib/id/generateIds';
import { buildMenuMutation } from '@/lib/menu/menuMutations';
import { getMenuEditorRoute } from '@/lib/menu/navigation';
import { useEditableMenuDay } from '@/lib/menu/useEditableMenuDay';
import { useReplica } from '@/lib/sync/replicaHooks';
import { joinDetails } from '@/lib/text/joinDetails';

import { DishChoiceRow } from './DishChoiceRow';
import { DishList } from './DishList';
import { DishSearchField } from './DishSearchField';

type DishChooserProps = { day: DaySnapshot };

/** A cancelled order counts too, because the server keeps its items. */
function findOrderedDishIds({ menuDay, orders }: DaySnapshot): Set<string | null> {
  const orderedItemIds = new Set(orders.flatMap(({ lines }) => lines.map((line) => line.menuItemId)));
  const items = menuDay ? omitStandingItems(menuDay).items : [];
  return new Set(items.filter(({ id }) => orderedItemIds.has(id)).map(({ dishId }) => dishId));
}

/** The ticks are saved together, so a wrong tap changes nothing that customers see. */
export function DishChooser({ day }: DishChooserProps): ReactElement {
  const { t } = useTranslation(['dishes', 'common']);
  const { formatBusinessDate } = useFormatters();
  const editableMenuDay = useEditableMenuDay(day);
  const menuDay = useMemo(() => omitStandingItems(editableMenuDay), [editableMenuDay]);
  const activeDishes = useDishes();
  const archivedDishes = useDishes('archived');
  const categories = useDishCategories();
  const findDish = useReplica((replica) => replica.dishes.find);
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const [query, setQuery] = useState('');
  const [choices, setChoices] = useState<DishChoices>({});

  const menuDishIds = useMemo(() => new Set(menuDay.items.flatMap(({ dishId }) => dishId ?? [])), [menuDay]);
  const orderedDishIds = useMemo(() => findOrderedDishIds(day), [day]);
  const dishes = useMemo(
    () => [...activeDishes, ...archivedDishes.filter(({ id }) => menuDishIds.has(id))],
    [activeDishes, archivedDishes, menuDishIds],
  );
  const changedChoices = Object.entries(choices).filter(
    ([dishId, isChecked]) => isChecked !== menuDishIds.has(dishId) && !orderedDishIds.has(dishId),
  );
  const addedCount = changedChoices.filter(([, isChecked]) => isChecked).length;
  const removedCount = changedChoices.length - addedCount;
  const { skipPrompt } = useDiscardPrompt(changedChoices.length > 0);

  const setChoice = useCallback((dishId: string, isChecked: boolean) => {
    setChoices((previous) => ({ ...previous, [dishId]: isChecked }));
  }, []);

  const renderDish = useCallback(
    (dish: Dish) => (
      <DishChoiceRow
        dish={dish}
        date={day.date}
        isChecked={orderedDishIds.has(dish.id) || (choices[dish.id] ?? menuDishIds.has(dish.id))}
        hasOrders={orderedDishIds.has(dish.id)}
        onChange={setChoice}
      />
    ),
    [day.date, orderedDishIds, choices, menuDishIds, setChoice],
  );
  const addAction = useMemo<Action>(
    () => ({
      label: t('add'),
      icon: Plus,
      onPress: () => router.navigate({ pathname: '/dishes/new', params: { name: query } }),
    }),
    [t, query],
  );

  function returnToEditor(): void {
    skipPrompt();
    router.dismissTo(getMenuEditorRoute(day.date));
  }

  async function saveChoices(): Promise<void> {
    if (changedChoices.length === 0) return returnToEditor();
    const changes = buildChoiceChanges(menuDay, Object.fromEntries(changedChoices), {
      findDish,
      categories,
      generateId,
    });
    await submitMutation(buildMenuMutation(menuDay, changes), { onSaved: returnToEditor });
  }

  return (
    <Screen
      title={t('choose.title')}
      subtitle={joinDetails([
        formatBusinessDate(day.date),
        t('count', { count: menuDishIds.size + addedCount - removedCount }),
      ])}
      isScrollable={false}
      toolbar={<DishSearchField onChangeQuery={setQuery} />}
      footer={
        <>
          <ErrorNotice error={submitError} />
          <Button
            label={joinDetails([
              t('common:action.save'),
              addedCount > 0 && t('choose.added', { count: addedCount }),
              removedCount > 0 && t('choose.removed', { count: removedCount }),
            ])}
            isLoading={isSubmitting}
            onPress={saveChoices}
          />
        </>
      }
    >
      <DishList dishes={dishes} query={query} emptyStateAction={addAction} renderDish={renderDish} />
    </Screen>
  );
}
