import { FULFILMENTS, ORDER_SORTS, ORDER_SOURCES, type OrderFilters } from '@chanjang/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Select } from '@/components/ui';
import { usePreferencesStore } from '@/store/preferencesStore';

type OrderFilterRowProps = { filters: OrderFilters; regions: string[]; onChange: (filters: OrderFilters) => void };

export const OrderFilterRow = memo(function OrderFilterRow({
  filters,
  regions,
  onChange,
}: OrderFilterRowProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { orderSort, setOrderSort } = usePreferencesStore();
  const allOption = { value: null, label: t('common:all') };

  return (
    <ChipRow isScrollable>
      <Select
        variant="chip"
        label={t('sort.label')}
        options={ORDER_SORTS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={orderSort}
        onChange={setOrderSort}
      />
      <Chip
        role="checkbox"
        label={t('common:paymentStatus.unpaid')}
        isSelected={filters.isUnpaidOnly}
        onPress={() => onChange({ ...filters, isUnpaidOnly: !filters.isUnpaidOnly })}
      />
      <Select
        variant="chip"
        label={t('filter.fulfilment')}
        options={[allOption, ...FULFILMENTS.map((value) => ({ value, label: t(`common:fulfilment.${value}`) }))]}
        value={filters.fulfilment}
        onChange={(fulfilment) => onChange({ ...filters, fulfilment })}
      />
      {(regions.length > 0 || filters.region !== null) && (
        <Select
          variant="chip"
          label={t('filter.region')}
          options={[allOption, ...regions.map((value) => ({ value, label: value }))]}
          value={filters.region}
          onChange={(region) => onChange({ ...filters, region })}
        />
      )}
      <Select
        variant="chip"
        label={t('filter.source')}
        options={[allOption, ...ORDER_SOURCES.map((value) => ({ value, label: t(`common:source.${value}`) }))]}
        value={filters.source}
        onChange={(source) => onChange({ ...filters, source })}
      />
    </ChipRow>
  );
});
