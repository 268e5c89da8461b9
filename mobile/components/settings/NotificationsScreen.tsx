import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGap, ListGroup, LoadState, Notice, Screen, usePullToRefresh, VirtualList } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useMembership } from '@/lib/auth/hooks';
import { useAlerts } from '@/lib/settings/hooks';
import { useAlertActions } from '@/lib/settings/useAlertActions';

import { AlertCard } from './AlertCard';
import { AlertListHeader } from './AlertListHeader';
import { ChatCard } from './ChatCard';
import { ConnectionRequiredNotice } from './ConnectionRequiredNotice';
import { StoreSwitchRow } from './StoreSwitchRow';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { store, hasNotifier, notificationAlertCount } = useMembership();
  const { data: alerts = [], isSuccess, error, refetch } = useAlerts();
  const actions = useAlertActions();
  const refreshProps = usePullToRefresh(refetch);

  return (
    <Screen title={t('chat.title')} isScrollable={false} isBusy={actions.isPending}>
      <VirtualList
        {...refreshProps}
        data={alerts}
        keyExtractor={(alert) => alert.orderId}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <ConnectionRequiredNotice />
            {hasNotifier ? <ChatCard /> : <Notice title={t('chat.noService')} message={t('chat.noServiceMessage')} />}
            {hasNotifier && store.notifyChatId !== null && (
              <ListGroup>
                <StoreSwitchRow
                  field="notifiesCounterSales"
                  icon={Store}
                  tone="success"
                  label={t('counterSales.label')}
                  hint={store.notifiesCounterSales ? t('counterSales.enabledHint') : t('counterSales.disabledHint')}
                />
              </ListGroup>
            )}
            {alerts.length > 0 && <AlertListHeader alerts={alerts} actions={actions} />}
          </View>
        }
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={
          notificationAlertCount > 0 && !isSuccess ? <LoadState error={error} onRetry={refetch} /> : null
        }
        renderItem={({ item: alert }) => <AlertCard alert={alert} actions={actions} />}
      />
    </Screen>
  );
}
