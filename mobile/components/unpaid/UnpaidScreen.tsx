import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsyncedNotice } from '@/components/settlement/UnsyncedNotice';
import { AmountRow, ListGap, LoadState, OutdatedNotice, Screen, usePullToRefresh } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useLoadNextPage } from '@/lib/query/useLoadNextPage';
import { useUnpaidBalances } from '@/lib/unpaid/hooks';

import { NothingUnpaidState } from './NothingUnpaidState';
import { UnpaidBalanceCard } from './UnpaidBalanceCard';

export function UnpaidScreen(): ReactElement {
  const { t } = useTranslation('unpaid');
  const balancesQuery = useUnpaidBalances();
  const { data, isFetching, error, refetch } = balancesQuery;
  const balances = data?.pages.flatMap((page) => page.balances) ?? [];
  const loadNextPage = useLoadNextPage(balancesQuery, balances.length);
  const refreshProps = usePullToRefresh(refetch);
  const amountOutstanding = data?.pages[0]?.amountOutstanding ?? 0;

  return (
    <Screen title={t('title')} isBusy={isFetching && data !== undefined} isScrollable={false}>
      {data ? (
        <FlashList
          {...refreshProps}
          data={balances}
          contentContainerStyle={listContentStyle}
          ItemSeparatorComponent={ListGap}
          ListHeaderComponent={
            <View className="gap-3 pb-3">
              <OutdatedNotice error={error} onRetry={refetch} />
              <UnsyncedNotice />
              {amountOutstanding > 0 && <AmountRow variant="total" label={t('total')} value={amountOutstanding} />}
            </View>
          }
          ListEmptyComponent={NothingUnpaidState}
          onEndReached={loadNextPage}
          renderItem={({ item: balance }) => <UnpaidBalanceCard balance={balance} />}
        />
      ) : (
        <LoadState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
