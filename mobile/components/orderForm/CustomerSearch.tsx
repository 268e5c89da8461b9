import { formatNumber, searchCustomers, type Customer } from '@chanjang/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ListGroup, ListRow, Notice, SearchField, Text } from '@/components/ui';
import { useCustomerDirectory } from '@/lib/customer/hooks';

import { CustomerRow } from './CustomerRow';

const MAX_RESULT_COUNT = 5;
/** A part of this prefix matches nearly every customer, so it is not searched. */
const MOBILE_PREFIX = '010-';

type CustomerSearchProps = {
  onSelect: (customer: Customer) => void;
  /** Adds a last row that starts a new customer from the query. */
  onCreate?: (query: string) => void;
  initialQuery?: string;
  excludedCustomerId?: string;
  autoFocus?: boolean;
  placeholder?: string;
  /** A button beside the field. */
  trailing?: ReactNode;
};

/** A search field with the best matches under it. It holds its own query, so it also works in a Sheet. */
export function CustomerSearch({
  onSelect,
  onCreate,
  initialQuery = '',
  excludedCustomerId,
  autoFocus,
  placeholder,
  trailing,
}: CustomerSearchProps): ReactElement {
  const { t } = useTranslation(['orderForm', 'common']);
  const { customers, isLoading, error, refetch } = useCustomerDirectory();
  const [text, setText] = useState(initialQuery);
  const query = useDeferredValue(MOBILE_PREFIX.includes(text.trim()) ? '' : text.trim());
  const matches = useMemo(
    () => (query === '' ? [] : searchCustomers(customers, query).filter(({ id }) => id !== excludedCustomerId)),
    [customers, query, excludedCustomerId],
  );
  const canCreate = onCreate !== undefined && query !== '';

  function selectCustomer(customer: Customer): void {
    Keyboard.dismiss();
    onSelect(customer);
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <SearchField
          label={t('customer.search')}
          placeholder={placeholder ?? t('customer.searchPlaceholder')}
          className="flex-1"
          value={text}
          onChangeText={setText}
          autoFocus={autoFocus}
        />
        {trailing}
      </View>
      {error && customers.length === 0 && (
        <Notice
          tone="warning"
          message={t('customer.loadFailed')}
          action={{ label: t('common:action.retry'), onPress: refetch }}
        />
      )}
      {query !== '' && matches.length === 0 && (
        <Text color="textMuted">{t(isLoading ? 'customer.loading' : 'customer.noMatch')}</Text>
      )}
      {(matches.length > 0 || canCreate) && (
        <ListGroup>
          {matches.slice(0, MAX_RESULT_COUNT).map((customer) => (
            <CustomerRow key={customer.id} customer={customer} onPress={() => selectCustomer(customer)} />
          ))}
          {matches.length > MAX_RESULT_COUNT && (
            <Text variant="caption" color="textMuted" className="px-4 py-2.5">
              {t('customer.moreMatches', { qty: formatNumber(matches.length - MAX_RESULT_COUNT) })}
            </Text>
          )}
          {canCreate && (
            <ListRow icon={UserPlus} label={t('customer.addQuery', { query })} onPress={() => onCreate(text)} />
          )}
        </ListGroup>
      )}
    </View>
  );
}
