import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerSearch } from '@/components/orderForm/CustomerSearch';
import { ActionLink, Screen } from '@/components/ui';
import { useCustomer } from '@/lib/customer/hooks';
import { useToday } from '@/lib/day/useToday';
import { getDefaultValues } from '@/lib/standingOrder/standingOrderForm';

import { NewStandingOrderForm } from './NewStandingOrderForm';
import { RepeatOrderForm } from './RepeatOrderForm';

type Params = { customerId?: string; orderId?: string; orderDate?: string };

export function NewStandingOrderScreen(): ReactElement {
  const { t } = useTranslation('standingOrders');
  const today = useToday();
  const { customerId, orderId, orderDate = today } = useLocalSearchParams<Params>();
  const customer = useCustomer(customerId);

  if (customer?.status !== 'active') {
    return (
      <Screen title={t('new')} subtitle={t('chooseCustomer')}>
        <CustomerSearch autoFocus onSelect={({ id }) => router.setParams({ customerId: id })} />
        <ActionLink
          action={{ label: t('addCustomer'), onPress: () => router.navigate('/customers/new') }}
          className="self-start"
        />
      </Screen>
    );
  }
  if (orderId) return <RepeatOrderForm customer={customer} orderId={orderId} orderDate={orderDate} />;
  return <NewStandingOrderForm customer={customer} initialValues={getDefaultValues(customer, today)} />;
}
