import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Divider,
  EmptyState,
  LoadStateScreen,
  Screen,
  SearchField,
  Text,
  usePullToRefresh,
  VirtualList,
} from '@/components/ui';
import { openNewStandingOrder } from '@/lib/standingOrder/navigation';
import { useStandingOrderList } from '@/lib/standingOrder/useStandingOrderList';
import { useStandingOrderText } from '@/lib/standingOrder/useStandingOrderText';
import { useOfflineWindow, usePullStatus } from '@/lib/sync/replicaHooks';

import { StandingOrderRow } from './StandingOrderRow';

export function StandingOrdersScreen(): ReactElement {
  const { t } = useTranslation('standingOrders');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const entries = useStandingOrderList(query);
  const text = useStandingOrderText();
  const isLoaded = useOfflineWindow() !== undefined;
  const { error, refetch } = usePullStatus();
  const refreshProps = usePullToRefresh(refetch);
  const addAction = { label: t('new'), icon: Plus, onPress: () => openNewStandingOrder() };

  if (!isLoaded) return <LoadStateScreen title={t('title')} error={error} onRetry={refetch} />;
  if (entries.length === 0 && query === '') {
    return (
      <Screen title={t('title')} onRefresh={refetch}>
        <EmptyState icon={CalendarSync} title={t('empty.title')} message={t('empty.message')} action={addAction} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      toolbar={<SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />}
      footer={<Button {...addAction} />}
    >
      <VirtualList
        {...refreshProps}
        data={entries}
        keyExtractor={({ standingOrder }) => standingOrder.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="textMuted" className="p-4">
            {t('noMatch')}
          </Text>
        }
        renderItem={({ item }) => (
          <View className="bg-card">
            <StandingOrderRow {...item} text={text} />
          </View>
        )}
      />
    </Screen>
  );
}
