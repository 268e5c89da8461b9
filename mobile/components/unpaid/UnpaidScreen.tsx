import { searchCustomers, type UnpaidBalance } from '@chanjang/core';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow, Button, LoadState, OutdatedNotice, Screen, SearchField, Text } from '@/components/ui';
import { useCustomerDirectory } from '@/lib/customer/hooks';
import { useUnpaidBalances } from '@/lib/unpaid/hooks';

import { NothingUnpaidState } from './NothingUnpaidState';
import { UnpaidBalanceRow } from './UnpaidBalanceRow';
import { UnpaidList } from './UnpaidList';

export function UnpaidScreen(): ReactElement {
  const { t } = useTranslation(['unpaid', 'deposits']);
  const { data, isFetching, error, refetch } = useUnpaidBalances();
  const { customers } = useCustomerDirectory();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const matchingIds = useMemo(
    () => (query === '' ? null : new Set<string | null>(searchCustomers(customers, query).map(({ id }) => id))),
    [customers, query],
  );

  if (!data) {
    return (
      <Screen title={t('title')} isScrollable={false}>
        <LoadState error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const isMatch = ({ customerId }: UnpaidBalance): boolean => matchingIds?.has(customerId) ?? true;
  const amountOutstanding = data.dueBalances.reduce((sum, balance) => sum + balance.amountOutstanding, 0);
  return (
    <Screen
      title={t('title')}
      actions={
        <Button
          label={t('deposits:title')}
          icon={Landmark}
          variant="text"
          size="small"
          onPress={() => router.navigate('/deposits')}
        />
      }
      isBusy={isFetching}
      isScrollable={false}
      toolbar={<SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />}
    >
      <UnpaidList
        dueItems={data.dueBalances.filter(isMatch)}
        futureItems={data.futureBalances.filter(isMatch)}
        header={
          <View className="gap-3 pb-3">
            <OutdatedNotice error={error} onRetry={refetch} />
            {amountOutstanding > 0 && !matchingIds && (
              <AmountRow variant="total" label={t('total')} value={amountOutstanding} />
            )}
          </View>
        }
        emptyState={matchingIds ? <Text color="textMuted">{t('noMatch')}</Text> : <NothingUnpaidState />}
        renderItem={(balance, isDue) => <UnpaidBalanceRow balance={balance} isDue={isDue} />}
        onRefresh={refetch}
      />
    </Screen>
  );
}
