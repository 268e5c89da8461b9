import type { Customer } from '@chanjang/core';
import { useLocalSearchParams } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadState, Screen } from '@/components/ui';
import { useCustomerDirectory } from '@/lib/customer/hooks';

import { PrepaidCard } from './PrepaidCard';

type CustomerRouteProps = { screen: ComponentType<{ customer: Customer }> };

/** Renders `screen` with the active customer that the route's `id` names, or says why there is none. */
export function CustomerRoute({ screen: CustomerScreen }: CustomerRouteProps): ReactElement {
  const { t } = useTranslation('customers');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { findCustomer, isLoading, error, refetch } = useCustomerDirectory();
  const customer = findCustomer(id);

  function renderState(): ReactElement {
    if (customer) return <EmptyState icon={UserX} title={t('removed.title')} message={t('removed.message')} />;
    return isLoading || error ? <LoadState error={error} onRetry={refetch} /> : <ErrorState onRetry={refetch} />;
  }

  if (customer?.status === 'active') return <CustomerScreen key={customer.id} customer={customer} />;
  return (
    <Screen title={t('customer')}>
      {customer && customer.prepaidBalance > 0 && <PrepaidCard customer={customer} />}
      {renderState()}
    </Screen>
  );
}
