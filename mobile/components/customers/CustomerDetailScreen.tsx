import type { Customer } from '@chanjang/core';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CustomerStandingOrders } from '@/components/standingOrders/CustomerStandingOrders';
import {
  Button,
  IconButton,
  ListGap,
  Screen,
  SectionTitle,
  Text,
  useIsNarrowScreen,
  usePullToRefresh,
  VirtualList,
} from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useMembership } from '@/lib/auth/hooks';
import { useCustomerOrders } from '@/lib/customer/historyHooks';
import { openCustomerPage } from '@/lib/customer/navigation';
import { useLoadNextPage } from '@/lib/query/useLoadNextPage';
import { useReplica } from '@/lib/sync/replicaHooks';
import { openNewStandingOrder } from '@/lib/standingOrder/navigation';

import { CustomerOrderCard } from './CustomerOrderCard';
import { CustomerProfileCard } from './CustomerProfileCard';
import { ManageCustomerSheet } from './ManageCustomerSheet';
import { MostOrderedCard } from './MostOrderedCard';
import { PageLoadState } from './PageLoadState';
import { PrepaidCard } from './PrepaidCard';

type CustomerDetailScreenProps = { customer: Customer };

export function CustomerDetailScreen({ customer }: CustomerDetailScreenProps): ReactElement {
  const { t } = useTranslation(['customers', 'standingOrders', 'statement']);
  const { isOwner } = useMembership();
  const isNarrowScreen = useIsNarrowScreen();
  const usesStandingOrders = useReplica((replica) => replica.standingOrders.listAll().length > 0);
  const queryClient = useQueryClient();
  const ordersQuery = useCustomerOrders(customer.id);
  const loadNextPage = useLoadNextPage(ordersQuery, ordersQuery.data?.length ?? 0);
  const refreshProps = usePullToRefresh(() => queryClient.refetchQueries({ type: 'active' }));
  const [isManaging, setIsManaging] = useState(false);

  return (
    <Screen
      title={t('customer')}
      isScrollable={false}
      actions={
        <>
          {usesStandingOrders && !isNarrowScreen && (
            <IconButton
              icon={CalendarSync}
              label={t('standingOrders:new')}
              onPress={() => openNewStandingOrder(customer.id)}
            />
          )}
          <IconButton icon={Pencil} label={t('edit')} onPress={() => openCustomerPage(customer.id, 'edit')} />
          {isOwner && <IconButton icon={Ellipsis} label={t('manage')} onPress={() => setIsManaging(true)} />}
        </>
      }
      footer={
        <Button
          icon={Plus}
          label={t('newOrder')}
          onPress={() => router.navigate({ pathname: '/orders/new', params: { customerId: customer.id } })}
        />
      }
    >
      <VirtualList
        {...refreshProps}
        data={ordersQuery.data ?? []}
        keyExtractor={(order) => order.id}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <CustomerProfileCard customer={customer} hasContactButtons />
            <PrepaidCard customer={customer} />
            <CustomerStandingOrders customerId={customer.id} />
            <MostOrderedCard customerId={customer.id} />
            <SectionTitle
              title={t('history')}
              action={{ label: t('statement:title'), onPress: () => openCustomerPage(customer.id, 'statement') }}
            />
          </View>
        }
        ListEmptyComponent={ordersQuery.isSuccess ? <Text color="textMuted">{t('noOrders')}</Text> : null}
        ListFooterComponent={<PageLoadState query={ordersQuery} />}
        onEndReached={loadNextPage}
        renderItem={({ item }) => <CustomerOrderCard order={item} />}
      />
      {isManaging && <ManageCustomerSheet customer={customer} onClose={() => setIsManaging(false)} />}
    </Screen>
  );
}
