import { calculateSurplusQty, collectLeftovers, listMenus, type Leftovers } from '@chanjang/core';
import { useIsFocused } from 'expo-router';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackToTodayButton } from '@/components/day/BackToTodayButton';
import { ClearanceSheet } from '@/components/sales/ClearanceSheet';
import { DueOrdersNotice } from '@/components/standingOrders/DueOrdersNotice';
import { Button, DateSwitcher, LoadState, Screen, useIsNarrowScreen } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useDay } from '@/lib/day/hooks';
import { useSelectedDate } from '@/lib/day/useSelectedDate';
import { useReplicaSales } from '@/lib/sale/useReplicaSales';

import { KeepAwake } from './KeepAwake';
import { MadeAsOrderedButton } from './MadeAsOrderedButton';
import { StatusBoardList } from './StatusBoardList';

/** The notice does not scroll, so it must leave room for the table. */
const MAX_DUE_DISH_COUNT = 10;

export function StatusBoardScreen(): ReactElement {
  const { t } = useTranslation(['status', 'sales']);
  const { isOwner } = useMembership();
  const isFocused = useIsFocused();
  const [date, setDate] = useSelectedDate();
  const { day, isFetching, error, refetch } = useDay(date);
  const [clearanceSource, setClearanceSource] = useState<Leftovers | null>(null);
  const sales = useReplicaSales();
  const leftovers = day?.menuDay ? collectLeftovers(day.menuDay, sales, getCurrentTime()) : null;
  const hasSurplus = leftovers?.menuDay.items.some((item) => calculateSurplusQty(item) > 0);
  const isNarrow = useIsNarrowScreen();
  const dateSwitcher = <DateSwitcher value={date} onChange={setDate} isCompact={!isNarrow} />;

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      isBusy={isFetching && day !== undefined}
      actions={<BackToTodayButton />}
      titleControl={!isNarrow && dateSwitcher}
      toolbar={isNarrow && dateSwitcher}
      footer={
        day &&
        listMenus(day).length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {isOwner && hasSurplus && (
              <Button
                label={t('sales:clearance.action')}
                icon={TicketPercent}
                variant="tinted"
                size="small"
                className="grow"
                onPress={() => setClearanceSource(leftovers)}
              />
            )}
            <MadeAsOrderedButton key={date} day={day} />
          </View>
        )
      }
    >
      {isFocused && <KeepAwake />}
      <DueOrdersNotice date={date} maxDishCount={MAX_DUE_DISH_COUNT} className="mx-4 my-3" />
      {day ? (
        <StatusBoardList key={date} day={day} onRefresh={refetch} />
      ) : (
        <LoadState error={error} onRetry={refetch} />
      )}
      {clearanceSource && <ClearanceSheet leftovers={clearanceSource} onClose={() => setClearanceSource(null)} />}
    </Screen>
  );
}
