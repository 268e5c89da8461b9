import { SALE_PHASES, type SalePhase } from '@chanjang/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListGap,
  LoadingState,
  Screen,
  SegmentedControl,
  usePullToRefresh,
  VirtualList,
} from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useMembership } from '@/lib/auth/hooks';
import { useSales } from '@/lib/sale/hooks';
import { openSale } from '@/lib/sale/navigation';
import { useSalesByPhase } from '@/lib/sale/useSalesByPhase';

import { PartialDataNotice } from './PartialDataNotice';
import { SaleCard } from './SaleCard';

export function SalesScreen(): ReactElement {
  const { t } = useTranslation('sales');
  const { isOwner } = useMembership();
  const { sales, isLoading, isPartial, isFetching, hasNextPage, fetchNextPage, refetch } = useSales();
  const salesByPhase = useSalesByPhase(sales);
  const refreshProps = usePullToRefresh(refetch);
  const [phase, setPhase] = useState<SalePhase>('running');
  const hasDraftSegment = salesByPhase.draft.length > 0 || phase === 'draft';
  // Ended sales are paginated, so their number is unknown.
  const options = SALE_PHASES.filter((value) => value !== 'draft' || hasDraftSegment).map((value) => ({
    value,
    label: t(`phase.${value}`),
    count: value === 'ended' || isLoading ? undefined : salesByPhase[value].length,
  }));

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      isBusy={isFetching}
      toolbar={<SegmentedControl label={t('phaseChoice')} options={options} value={phase} onChange={setPhase} />}
      footer={isOwner && <Button label={t('create')} icon={Plus} onPress={() => router.navigate('/sales/new')} />}
    >
      <VirtualList
        key={phase}
        {...refreshProps}
        data={salesByPhase[phase]}
        keyExtractor={(sale) => sale.id}
        contentContainerStyle={listContentStyle}
        // By default a new first sale is inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={isPartial ? <PartialDataNotice onRetry={refetch} /> : null}
        ListEmptyComponent={
          isLoading ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon={TicketPercent}
              title={t(`empty.${phase}`)}
              message={t(isOwner ? 'empty.ownerMessage' : 'empty.staffMessage')}
            />
          )
        }
        ListFooterComponent={
          hasNextPage && (phase === 'ended' || salesByPhase.ended.length === 0) ? (
            <Button label={t('loadMore')} variant="secondary" className="mt-3" onPress={fetchNextPage} />
          ) : null
        }
        renderItem={({ item: sale }) => <SaleCard sale={sale} onPress={() => openSale(sale)} />}
      />
    </Screen>
  );
}
