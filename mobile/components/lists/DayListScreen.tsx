import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PrintQueueNotice } from '@/components/printer/PrintQueueNotice';
import { Button, DateSwitcher, LoadState, Notice, Screen } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useIsDayCached, type useDay } from '@/lib/day/hooks';
import { usePrintActions } from '@/lib/printer/hooks';
import { useTextActions } from '@/lib/services/useTextActions';
import { buildListSlip, type ListType } from '@/lib/slip/buildListSlips';
import { formatSlipText } from '@/lib/slip/formatSlipText';

type DayListScreenProps = {
  type: ListType;
  title: string;
  date: string;
  dayResult: ReturnType<typeof useDay>;
  isEmpty: boolean;
  /** Controls under the date. */
  toolbar?: ReactNode;
  children: ReactNode;
};

/** The frame that the packing and delivery lists share: the date, the load states, Share and Print. */
export function DayListScreen({
  type,
  title,
  date,
  dayResult,
  isEmpty,
  toolbar,
  children,
}: DayListScreenProps): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const { store } = useMembership();
  const { shareText } = useTextActions();
  const { printList } = usePrintActions();
  const isDayComplete = useIsDayCached(date);
  const { day, isFetching, error, refetch } = dayResult;

  const footer = day && isDayComplete && !isEmpty && (
    <View className="flex-row gap-2">
      <Button
        label={t('common:action.share')}
        icon={Share2}
        variant="secondary"
        className="flex-1"
        onPress={() => shareText(formatSlipText(buildListSlip(type, day, store)))}
      />
      <Button
        label={t('common:action.print')}
        icon={Printer}
        className="flex-1"
        onPress={() => printList(type, date)}
      />
    </View>
  );

  return (
    <Screen
      title={title}
      isScrollable={false}
      isBusy={isFetching && day !== undefined}
      toolbar={
        <>
          <DateSwitcher value={date} onChange={(nextDate) => router.setParams({ date: nextDate })} />
          {toolbar}
        </>
      }
      footer={footer}
    >
      {day && !isDayComplete && <Notice tone="warning" message={t('incomplete')} className="mx-4 mt-4" />}
      {day ? children : <LoadState error={error} onRetry={refetch} />}
      <PrintQueueNotice className="mx-4 my-2" />
    </Screen>
  );
}
