import { describeError, toComparisonKey, type Dish } from '@chanjang/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoField } from '@/components/photo/PhotoField';
import { Badge, Button, Card, ErrorNotice, FormTextField, Screen, TitledCard } from '@/components/ui';
import { buildUpdateRequest, dishFormSchema, getDefaultValues, type DishFormValues } from '@/lib/dish/dishForm';
import { getDishRoute } from '@/lib/dish/navigation';
import { useDiscardPrompt } from '@/lib/form/useDiscardPrompt';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { generateId } from '@/lib/id/generateIds';
import { useReplica } from '@/lib/sync/replicaHooks';

import { AllergensField } from './AllergensField';
import { CategoryField } from './CategoryField';
import { DishActions } from './DishActions';
import { DishCheckbox } from './DishCheckbox';
import { DishPricesCard } from './DishPricesCard';
import { TaxChangeDateField } from './TaxChangeDateField';

/** Without `dish`, the form creates one, which starts with the route's `name`. */
type DishFormScreenProps = { dish?: Dish };

export function DishFormScreen({ dish }: DishFormScreenProps): ReactElement {
  const { t } = useTranslation(['dishes', 'menu', 'common']);
  const locale = useLocale();
  const params = useLocalSearchParams<{ name?: string }>();
  const listDishes = useReplica(({ dishes }) => dishes.listAll);
  const [initialDish] = useState(dish);
  const { control, handleSubmit, setError, formState } = useZodForm(
    dishFormSchema,
    getDefaultValues(initialDish, params.name),
  );
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const { skipPrompt } = useDiscardPrompt(formState.isDirty);

  function isNameInUse(name: string): boolean {
    const nameKey = toComparisonKey(name);
    return listDishes().some(
      (other) => other.id !== dish?.id && other.status !== 'merged' && toComparisonKey(other.name) === nameKey,
    );
  }

  async function saveDish(values: DishFormValues, leaveForm: (dishId: string) => void): Promise<void> {
    if (values.name !== initialDish?.name && isNameInUse(values.name)) {
      return setError(
        'name',
        { message: describeError({ code: 'dish_name_in_use', details: {} }, locale) },
        { shouldFocus: true },
      );
    }
    const dishId = initialDish?.id ?? generateId();
    await submitMutation(
      initialDish
        ? { type: 'updateDish', dishId, dishName: values.name, body: buildUpdateRequest(initialDish, values) }
        : { type: 'createDish', body: { ...values, id: dishId } },
      {
        successMessage: t('common:result.saved'),
        onSaved() {
          skipPrompt();
          leaveForm(dishId);
        },
      },
    );
  }

  return (
    <Screen
      title={t(dish ? 'edit' : 'add')}
      actions={dish?.status === 'archived' && <Badge label={t('archive.filter')} className="mr-2" />}
      footer={
        <>
          <ErrorNotice error={submitError} />
          <View className="flex-row gap-2">
            {!dish && (
              <Button
                label={t('saveAndAddPhoto')}
                variant="secondary"
                disabled={isSubmitting}
                className="flex-[2]"
                onPress={handleSubmit((values) => saveDish(values, (dishId) => router.replace(getDishRoute(dishId))))}
              />
            )}
            <Button
              label={t('common:action.save')}
              isLoading={isSubmitting}
              className="flex-1"
              onPress={handleSubmit((values) => saveDish(values, () => router.back()))}
            />
          </View>
        </>
      }
    >
      <Card className="gap-4">
        {dish && <PhotoField label={dish.name} path={`/dishes/${dish.id}/photo`} photoUrl={dish.thumbnailUrl} />}
        <FormTextField
          control={control}
          name="name"
          label={t('field.name')}
          placeholder={t('menu:item.namePlaceholder')}
          autoCorrect={false}
        />
        <CategoryField control={control} />
        <FormTextField control={control} name="description" label={t('menu:item.description')} isOptional />
      </Card>
      <DishPricesCard control={control} />
      <TitledCard title={t('labels.title')} hint={t('labels.hint')}>
        <FormTextField
          control={control}
          name="origin"
          label={t('field.origin')}
          placeholder={t('field.originPlaceholder')}
          isOptional
        />
        <AllergensField control={control} />
      </TitledCard>
      <Card className="gap-2">
        <FormTextField
          control={control}
          name="aliases"
          label={t('field.aliases')}
          hint={t('field.aliasesHint')}
          autoCorrect={false}
          isOptional
        />
        <DishCheckbox control={control} name="isTaxExempt" />
        {initialDish && <TaxChangeDateField control={control} initialDish={initialDish} />}
      </Card>
      {dish && <DishActions dish={dish} />}
    </Screen>
  );
}
