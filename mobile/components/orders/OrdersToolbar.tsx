import { EMPTY_ORDER_FILTERS, type OrderFilters } from '@chanjang/core';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, IconButton, SearchField } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';

import { OrderFilterRow } from './OrderFilterRow';

type OrdersToolbarProps = {
  statusTabs: ReactNode;
  selectButton: ReactNode;
  filters: OrderFilters;
  onChange: (filters: OrderFilters) => void;
};

/** Closing the search field or the filter row clears its values, so a hidden control never hides an order. */
export function OrdersToolbar({ statusTabs, selectButton, filters, onChange }: OrdersToolbarProps): ReactElement {
  const { t } = useTranslation('orders');
  const { regions } = useMembership().store;
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isFilterRowOpen, setIsFilterRowOpen] = useState(false);

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    onChange({ ...filters, query: '' });
  }

  function toggleFilterRow(): void {
    setIsFilterRowOpen(!isFilterRowOpen);
    onChange({ ...EMPTY_ORDER_FILTERS, query: filters.query });
  }

  return (
    <View className="-mb-2 -mt-1 gap-1">
      <View className="-mx-2 flex-row items-center">
        {statusTabs}
        <Divider isVertical className="my-2" />
        <IconButton
          icon={Search}
          tone={isSearchOpen ? 'primary' : undefined}
          label={t(isSearchOpen ? 'search.close' : 'search.open')}
          onPress={toggleSearch}
        />
        <IconButton
          icon={SlidersHorizontal}
          tone={isFilterRowOpen ? 'primary' : undefined}
          label={t(isFilterRowOpen ? 'filter.close' : 'filter.open')}
          onPress={toggleFilterRow}
        />
        {selectButton}
      </View>
      {isSearchOpen && (
        <SearchField
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={filters.query}
          onChangeText={(query) => onChange({ ...filters, query })}
          autoFocus
        />
      )}
      {isFilterRowOpen && <OrderFilterRow filters={filters} regions={regions} onChange={onChange} />}
    </View>
  );
}
