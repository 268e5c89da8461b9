import { formatPhone } from '@chanjang/core';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountBadge, ListGroup, ListRow, Screen } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useUpdateStore } from '@/lib/settings/hooks';
import { LANGUAGE_OPTIONS } from './languageOptions';
import { useIsOnline } from '@/lib/sync/hooks';

import { AlertNotice } from './AlertNotice';
import { ChoiceRow } from './ChoiceRow';
import { ConnectionRequiredNotice } from './ConnectionRequiredNotice';
import { DeliverySettings } from './DeliverySettings';
import { LinkSettings } from './LinkSettings';
import { PageSettings } from './PageSettings';
import { StoreFieldRow } from './StoreFieldRow';

export function StoreSettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { store, hasNotifier, notificationAlertCount } = useMembership();
  const isOnline = useIsOnline();
  const { mutate: updateStore, isPending } = useUpdateStore({ hasErrorToast: true });
  const chatStatus = store.notifyChatId === null ? t('chat.notConnected') : t('chat.connected');

  return (
    <Screen title={t('title')}>
      <ConnectionRequiredNotice />
      <AlertNotice />
      <ListGroup title={t('group.store')}>
        <StoreFieldRow field="name" icon={Store} hint={store.name} />
        <StoreFieldRow field="phone" icon={Phone} hint={store.phone ? formatPhone(store.phone) : t('notSet')} />
        <StoreFieldRow field="bankAccount" icon={Landmark} hint={store.bankAccount ?? t('notSet')} />
        <ChoiceRow
          icon={Languages}
          label={t('language.label')}
          explanation={t('language.hint')}
          options={LANGUAGE_OPTIONS}
          value={store.locale}
          disabled={!isOnline || isPending}
          onChange={(locale) => updateStore({ locale })}
        />
      </ListGroup>
      <LinkSettings />
      <DeliverySettings />
      <PageSettings />
      <ListGroup title={t('group.notifications')}>
        <ListRow
          icon={Bell}
          tone="warning"
          label={t('chat.title')}
          hint={hasNotifier ? chatStatus : t('chat.noService')}
          trailing={<CountBadge count={notificationAlertCount} />}
          onPress={() => router.navigate('/notifications')}
        />
      </ListGroup>
    </Screen>
  );
}
