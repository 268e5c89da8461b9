import type { Customer } from '@chanjang/core';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, ListGap, LoadState, Screen, usePullToRefresh, VirtualList } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useMembership } from '@/lib/auth/hooks';
import { useCustomerDirectory } from '@/lib/customer/hooks';
import { useFilteredCustomers, type CustomerFilter } from '@/lib/customer/useFilteredCustomers';

import { CustomerCard } from './CustomerCard';
import { CustomerFilters } from './CustomerFilters';
import { ExportSheet } from './ExportSheet';
import { NoCustomersState } from './NoCustomersState';
import { AnonymizedBalanceNotice } from './AnonymizedBalanceNotice';

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { isOwner } = useMembership();
  const { customers, anonymizedWithBalance, isLoading, error, refetch } = useCustomerDirectory();
  const [filter, setFilter] = useState<CustomerFilter>({ search: '', region: null, sort: 'lastOrder' });
  const [isExporting, setIsExporting] = useState(false);
  const filteredCustomers = useFilteredCustomers(customers, filter);
  const refreshProps = usePullToRefresh(refetch);
  const listRef = useRef<FlashListRef<Customer>>(null);

  function changeFilter(newFilter: CustomerFilter): void {
    setFilter(newFilter);
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={
        <>
          {isOwner && (
            <IconButton
              icon={FileUp}
              tone="primary"
              label={t('import.action')}
              onPress={() => router.navigate('/customers/import')}
            />
          )}
          <Button
            label={t('common:action.export')}
            variant="tinted"
            size="small"
            disabled={filteredCustomers.length === 0}
            onPress={() => setIsExporting(true)}
          />
        </>
      }
      toolbar={
        <CustomerFilters
          customers={customers}
          matchCount={filteredCustomers.length}
          filter={filter}
          onChange={changeFilter}
        />
      }
    >
      {isLoading || (error && customers.length === 0) ? (
        <LoadState error={error} onRetry={refetch} />
      ) : (
        <VirtualList
          // FlashList moves rows without reordering their views, so another sort order needs a new list.
          key={filter.sort}
          ref={listRef}
          {...refreshProps}
          data={filteredCustomers}
          keyExtractor={(customer) => customer.id}
          contentContainerStyle={listContentStyle}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ItemSeparatorComponent={ListGap}
          ListHeaderComponent={
            <>
              {anonymizedWithBalance.map((customer) => (
                <AnonymizedBalanceNotice key={customer.id} customer={customer} />
              ))}
            </>
          }
          ListEmptyComponent={
            <NoCustomersState
              isFiltered={customers.length > 0}
              onShowAll={() => setFilter({ ...filter, search: '', region: null })}
            />
          }
          renderItem={({ item }) => <CustomerCard customer={item} />}
        />
      )}
      {isExporting && (
        <ExportSheet customers={filteredCustomers} region={filter.region} onClose={() => setIsExporting(false)} />
      )}
    </Screen>
  );
}
