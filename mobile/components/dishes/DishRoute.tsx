import type { Dish } from '@chanjang/core';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, LoadState, Screen } from '@/components/ui';
import { useDish } from '@/lib/dish/hooks';
import { useOfflineWindow, usePullStatus } from '@/lib/sync/replicaHooks';

type DishRouteProps = { screen: ComponentType<{ dish: Dish }> };

/** Renders `screen` with the dish that the route's `id` names. */
export function DishRoute({ screen: DishScreen }: DishRouteProps): ReactElement {
  const { t } = useTranslation('dishes');
  const { id } = useLocalSearchParams<{ id: string }>();
  const dish = useDish(id);
  const hasReplica = useOfflineWindow() !== undefined;
  const { error, refetch } = usePullStatus();

  if (dish) return <DishScreen key={dish.id} dish={dish} />;
  return (
    <Screen title={t('edit')}>
      {hasReplica ? <ErrorState onRetry={refetch} /> : <LoadState error={error} onRetry={refetch} />}
    </Screen>
  );
}
