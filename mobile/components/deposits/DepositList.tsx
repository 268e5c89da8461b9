import { toBusinessDate, type Deposit, type DepositStatus } from '@chanjang/core';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow, EmptyState, Spinner, Text, usePullToRefresh, VirtualList } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import type { useDeposits } from '@/lib/deposit/hooks';
import type { DepositActions } from '@/lib/deposit/useDepositActions';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useLoadNextPage } from '@/lib/query/useLoadNextPage';

import { DepositSheet } from './DepositSheet';
import { HandledDepositRow } from './HandledDepositRow';
import { UnmatchedDepositRow } from './UnmatchedDepositRow';

type DepositListProps = {
  status: DepositStatus;
  query: ReturnType<typeof useDeposits>;
  header: ReactElement;
  actions: DepositActions;
};

function isOnDate(deposit: Deposit | undefined, date: string): boolean {
  return deposit !== undefined && toBusinessDate(deposit.depositedAt) === date;
}

/** A passbook: the deposits of each date are the rows of one card. */
export function DepositList({ status, query, header, actions }: DepositListProps): ReactElement {
  const { t } = useTranslation('deposits');
  const { formatBusinessDate } = useFormatters();
  const [openDepositId, setOpenDepositId] = useState<string | null>(null);
  const deposits = query.data?.pages.flatMap((page) => page.deposits) ?? [];
  const loadNextPage = useLoadNextPage(query, deposits.length);
  const refreshProps = usePullToRefresh(query.refetch);
  const openDeposit = deposits.find(({ id }) => id === openDepositId);
  // The sheet closes when this or another phone has handled its deposit.
  if (openDepositId !== null && !openDeposit) setOpenDepositId(null);

  function renderDeposit(deposit: Deposit, index: number): ReactElement {
    const date = toBusinessDate(deposit.depositedAt);
    const isFirst = !isOnDate(deposits[index - 1], date);
    const isLast = !isOnDate(deposits[index + 1], date);
    return (
      <>
        {isFirst && (
          <Text role="heading" variant="label" color="textMuted" className="px-1 pb-2 pt-4">
            {formatBusinessDate(date)}
          </Text>
        )}
        <CardRow isFirst={isFirst} isLast={isLast}>
          {deposit.status === 'unmatched' ? (
            <UnmatchedDepositRow deposit={deposit} actions={actions} onOpen={() => setOpenDepositId(deposit.id)} />
          ) : (
            <HandledDepositRow deposit={deposit} actions={actions} />
          )}
        </CardRow>
      </>
    );
  }

  return (
    <>
      <VirtualList
        {...refreshProps}
        data={deposits}
        keyExtractor={(deposit) => deposit.id}
        contentContainerStyle={listContentStyle}
        // By default a new first deposit is inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon={Landmark} title={t(`empty.${status}.title`)} message={t(`empty.${status}.message`)} />
        }
        ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
        onEndReached={loadNextPage}
        renderItem={({ item, index }) => renderDeposit(item, index)}
      />
      {openDeposit && <DepositSheet deposit={openDeposit} actions={actions} onClose={() => setOpenDepositId(null)} />}
    </>
  );
}
