import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Download from 'lucide-react-native/icons/download';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayLoadState } from '@/components/day/DayLoadState';
import { Button, IconButton, ListGap, Screen, usePullToRefresh } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useMembership } from '@/lib/auth/hooks';
import { useCustomerDirectory } from '@/lib/customer/hooks';
import { useFilteredCustomers, type CustomerFilter } from '@/lib/customer/useFilteredCustomers';

import { CustomerCard } from './CustomerCard';
import { CustomerFilters } from './CustomerFilters';
import { ExportSheet } from './ExportSheet';
import { NoCustomersState } from './NoCustomersState';

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { isOwner } = useMembership();
  const { customers, isLoading, error, refetch } = useCustomerDirectory();
  const [filter, setFilter] = useState<CustomerFilter>({ search: '', region: null, sort: 'lastOrder' });
  const [isExporting, setIsExporting] = useState(false);
  const filteredCustomers = useFilteredCustomers(customers, filter);
  const refreshProps = usePullToRefresh(refetch);

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={
        <>
          {isOwner && (
            <IconButton icon={FileUp} label={t('import.title')} onPress={() => router.navigate('/customers/import')} />
          )}
          <IconButton icon={UserPlus} label={t('add')} onPress={() => router.navigate('/customers/new')} />
          <Button
            label={t('common:action.export')}
            icon={Download}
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
          onChange={setFilter}
        />
      }
    >
      {isLoading || (error && customers.length === 0) ? (
        <DayLoadState error={error} onRetry={refetch} />
      ) : (
        <FlashList
          // Another region or sort order starts at the top of its list.
          key={`${filter.region}/${filter.sort}`}
          {...refreshProps}
          data={filteredCustomers}
          keyExtractor={(customer) => customer.id}
          contentContainerStyle={listContentStyle}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ItemSeparatorComponent={ListGap}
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
