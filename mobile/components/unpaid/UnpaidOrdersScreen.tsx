import { checkCustomerMismatch } from '@chanjang/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LoadState, Notice, OutdatedNotice, Screen } from '@/components/ui';
import { useCustomer } from '@/lib/customer/hooks';
import { openCustomerPage } from '@/lib/customer/navigation';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useApplyBalance } from '@/lib/payment/useApplyBalance';
import { useUnpaidOrders } from '@/lib/unpaid/hooks';
import { partitionByDueDate } from '@/lib/unpaid/partitionByDueDate';

import { NothingUnpaidState } from './NothingUnpaidState';
import { UnpaidActionBar } from './UnpaidActionBar';
import { UnpaidList } from './UnpaidList';
import { UnpaidOrderRow } from './UnpaidOrderRow';

export function UnpaidOrdersScreen(): ReactElement {
  const { t } = useTranslation(['unpaid', 'orderDetail', 'statement']);
  const { formatWon } = useFormatters();
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  // After a merge, the orders belong to the customer that customerId resolves to.
  const customer = useCustomer(customerId);
  const { data: orders, isFetching, error, refetch } = useUnpaidOrders(customer?.id ?? customerId);
  const applyBalance = useApplyBalance();
  const [choicesById, setChoicesById] = useState<Record<string, boolean>>({});

  const { dueOrders, futureOrders } = partitionByDueDate(orders ?? []);
  const selectedDueOrders = dueOrders.filter(({ id }) => choicesById[id] ?? true);
  const selectedFutureOrders = futureOrders.filter(({ id }) => choicesById[id]);
  const selectedOrders = [...selectedDueOrders, ...selectedFutureOrders];
  const isDefaultSelection = selectedDueOrders.length === dueOrders.length && selectedFutureOrders.length === 0;
  // Order detail shows both names before it spends a balance on an order that fails the identity check.
  const verifiedOrders = selectedOrders.filter((order) => !checkCustomerMismatch(order, customer ?? null));

  return (
    <Screen
      title={t('title')}
      subtitle={customerId ? customer?.name : t('noCustomer')}
      actions={
        customer?.status === 'active' && (
          <Button
            label={t('statement:title')}
            variant="tinted"
            size="small"
            onPress={() => openCustomerPage(customer.id, 'statement')}
          />
        )
      }
      isBusy={isFetching && orders !== undefined}
      isScrollable={false}
      footer={
        orders &&
        orders.length > 0 && (
          <UnpaidActionBar
            orders={selectedOrders}
            isDefaultSelection={isDefaultSelection}
            customerName={customer?.name}
          />
        )
      }
    >
      {orders ? (
        <UnpaidList
          dueItems={dueOrders}
          futureItems={futureOrders}
          header={
            <>
              <OutdatedNotice error={error} onRetry={refetch} className="mb-3" />
              {customer && customer.prepaidBalance > 0 && verifiedOrders.length > 0 && (
                <Notice
                  className="mb-3"
                  message={t('orderDetail:balance.available', { amount: formatWon(customer.prepaidBalance) })}
                  action={{
                    label: t('orderDetail:balance.apply'),
                    onPress: () => applyBalance(customer, verifiedOrders),
                  }}
                />
              )}
            </>
          }
          emptyState={<NothingUnpaidState />}
          renderItem={(order, isDue) => (
            <UnpaidOrderRow
              order={order}
              isDue={isDue}
              isSelected={choicesById[order.id] ?? isDue}
              onSelect={(isSelected) => setChoicesById({ ...choicesById, [order.id]: isSelected })}
            />
          )}
          onRefresh={refetch}
        />
      ) : (
        <LoadState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
