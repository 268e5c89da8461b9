import type { Customer } from '@chanjang/core';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListGap, Screen, usePullToRefresh, VirtualList } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useLedgerEntries } from '@/lib/customer/historyHooks';
import { useDisplayedLedger } from '@/lib/customer/useDisplayedLedger';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useLoadNextPage } from '@/lib/query/useLoadNextPage';

import { LedgerRow } from './LedgerRow';
import { PageLoadState } from './PageLoadState';

type LedgerScreenProps = { customer: Customer };

export function LedgerScreen({ customer }: LedgerScreenProps): ReactElement {
  const { t } = useTranslation(['customers', 'prepaid']);
  const { formatWon } = useFormatters();
  const ledgerQuery = useLedgerEntries(customer.id);
  const entries = useDisplayedLedger(customer.id, ledgerQuery.data);
  const loadNextPage = useLoadNextPage(ledgerQuery, ledgerQuery.data?.length ?? 0);
  const refreshProps = usePullToRefresh(ledgerQuery.refetch);
  const subtitle = t('prepaid:summary', { name: customer.name, balance: formatWon(customer.prepaidBalance) });

  return (
    <Screen title={t('ledger.title')} subtitle={subtitle} isScrollable={false}>
      <VirtualList
        {...refreshProps}
        data={entries}
        keyExtractor={(entry) => entry.id}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={
          ledgerQuery.isSuccess ? (
            <EmptyState icon={Wallet} title={t('ledger.emptyTitle')} message={t('ledger.emptyMessage')} />
          ) : null
        }
        ListFooterComponent={<PageLoadState query={ledgerQuery} />}
        onEndReached={loadNextPage}
        renderItem={({ item }) => (
          <Card isPadded={false}>
            <LedgerRow entry={item} />
          </Card>
        )}
      />
    </Screen>
  );
}
