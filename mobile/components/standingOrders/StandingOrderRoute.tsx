import type { Customer, StandingOrder } from '@chanjang/core';
import { useLocalSearchParams } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadStateScreen, Screen } from '@/components/ui';
import { useCustomer, useIsDirectoryLoading } from '@/lib/customer/hooks';
import { usePullStatus, useReplica } from '@/lib/sync/replicaHooks';

export type StandingOrderScreenProps = { standingOrder: StandingOrder; customer: Customer };

type StandingOrderRouteProps = { screen: ComponentType<StandingOrderScreenProps> };

/** Renders `screen` with the standing order that the route's `id` names, or says why there is none. */
export function StandingOrderRoute({ screen: Content }: StandingOrderRouteProps): ReactElement {
  const { t } = useTranslation(['standingOrders', 'customers']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const standingOrder = useReplica((replica) => replica.standingOrders.find(id));
  const customer = useCustomer(standingOrder?.customerId);
  const isLoading = useIsDirectoryLoading();
  const { error, refetch } = usePullStatus();

  if (standingOrder && customer?.status === 'active') {
    return <Content key={id} standingOrder={standingOrder} customer={customer} />;
  }
  if (!customer && (isLoading || error)) return <LoadStateScreen title={t('one')} error={error} onRetry={refetch} />;
  return (
    <Screen title={t('one')}>
      {customer ? (
        <EmptyState icon={UserX} title={t('customers:removed.title')} message={t('customerRemoved')} />
      ) : (
        <ErrorState onRetry={refetch} />
      )}
    </Screen>
  );
}
