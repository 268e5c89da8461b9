import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Landmark from 'lucide-react-native/icons/landmark';
import Phone from 'lucide-react-native/icons/phone';
import Printer from 'lucide-react-native/icons/printer';
import Soup from 'lucide-react-native/icons/soup';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StoreFieldSheet, type StoreField } from '@/components/settings/StoreFieldSheet';
import { Card, IconButton, ListRow, ProgressBar, Text } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useHasPrinter } from '@/lib/printer/hooks';
import { useReplica } from '@/lib/sync/replicaHooks';
import { usePreferencesStore } from '@/store/preferencesStore';

/** The owner's remaining setup steps. A shop that needs no printer or chat hides the list. */
export function SetupList(): ReactElement | null {
  const { t } = useTranslation('today', { keyPrefix: 'setup' });
  const { store, isOwner, hasNotifier } = useMembership();
  const { hiddenSetupStoreId, hideSetup } = usePreferencesStore();
  const hasMenu = useReplica(({ menus }) => menus.listAll().some((menu) => menu.items.length > 0));
  const needsPrinter = useHasPrinter() === false;
  const needsChat = hasNotifier && store.notifyChatId === null;
  const [editedField, setEditedField] = useState<StoreField | null>(null);

  const steps = [
    { name: 'phone', icon: Phone, isDone: store.phone !== null, onPress: () => setEditedField('phone') },
    {
      name: 'bankAccount',
      icon: Landmark,
      isDone: store.bankAccount !== null,
      onPress: () => setEditedField('bankAccount'),
    },
    { name: 'menu', icon: Soup, isDone: hasMenu, onPress: () => router.navigate('/menu') },
    { name: 'printer', icon: Printer, isDone: !needsPrinter, onPress: () => router.navigate('/printer') },
    { name: 'notifications', icon: Bell, isDone: !needsChat, onPress: () => router.navigate('/notifications') },
  ] as const;
  const stepCount = hasNotifier ? steps.length : steps.length - 1;
  const remainingSteps = steps.filter((step) => !step.isDone);
  const doneCount = stepCount - remainingSteps.length;

  if (!isOwner || remainingSteps.length === 0 || hiddenSetupStoreId === store.id) return null;
  return (
    <Card isPadded={false} className="pb-1">
      <View className="flex-row items-center gap-2 pl-4 pr-1 pt-1">
        <Text role="heading" variant="heading" className="shrink">
          {t('title')}
        </Text>
        <Text variant="label" color="textMuted" className="grow">
          {`${doneCount}/${stepCount}`}
        </Text>
        <IconButton icon={X} color="textMuted" label={t('hide')} onPress={() => hideSetup(store.id)} />
      </View>
      <View className="px-4 pb-1.5">
        <ProgressBar label={t('title')} value={doneCount} max={stepCount} />
      </View>
      {remainingSteps.map(({ name, icon, onPress }) => (
        <ListRow key={name} icon={icon} label={t(`${name}.label`)} hint={t(`${name}.hint`)} onPress={onPress} />
      ))}
      {editedField && <StoreFieldSheet field={editedField} onClose={() => setEditedField(null)} />}
    </Card>
  );
}
