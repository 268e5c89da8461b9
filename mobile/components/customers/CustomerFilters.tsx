import { CUSTOMER_SORTS, formatNumber, type Customer } from '@chanjang/core';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, SearchField, Select, Text } from '@/components/ui';
import type { CustomerFilter } from '@/lib/customer/useFilteredCustomers';
import { useRegionOptions } from '@/lib/customer/useRegionOptions';

type CustomerFiltersProps = {
  customers: Customer[];
  matchCount: number;
  filter: CustomerFilter;
  onChange: (filter: CustomerFilter) => void;
};

export function CustomerFilters({ customers, matchCount, filter, onChange }: CustomerFiltersProps): ReactElement {
  const { t } = useTranslation('customers');
  const regionOptions = useRegionOptions(customers);

  return (
    <>
      <View className="flex-row items-center gap-2">
        <SearchField
          label={t('search')}
          value={filter.search}
          onChangeText={(search) => onChange({ ...filter, search })}
          className="flex-1"
        />
        <IconButton icon={UserPlus} tone="primary" label={t('add')} onPress={() => router.navigate('/customers/new')} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Select
          variant="chip"
          label={t('field.region')}
          options={[{ value: null, label: t('allRegions') }, ...regionOptions]}
          value={filter.region}
          onChange={(region) => onChange({ ...filter, region })}
        />
        <Select
          variant="chip"
          label={t('sort.label')}
          options={CUSTOMER_SORTS.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={filter.sort}
          onChange={(sort) => onChange({ ...filter, sort })}
        />
        <Text variant="caption" color="textMuted" className="ml-auto">
          {t('count', { count: matchCount, qty: formatNumber(matchCount) })}
        </Text>
      </View>
    </>
  );
}
