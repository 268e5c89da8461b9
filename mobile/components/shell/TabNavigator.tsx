import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';

import { TabButton, type Tab } from './TabButton';

const TAB_BAR_HEIGHT = 62;

type TabNavigatorProps = { ordersBadgeCount?: number; moreBadgeCount?: number };

function createTabOptions(tab: Tab): BottomTabNavigationOptions {
  return {
    title: tab.label,
    tabBarButton: (props) => (
      <TabButton {...tab} isSelected={props['aria-selected'] === true} onPress={props.onPress} />
    ),
  };
}

export const TabNavigator = memo(function TabNavigator({
  ordersBadgeCount,
  moreBadgeCount,
}: TabNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const tabBarStyle = {
    height: TAB_BAR_HEIGHT + insets.bottom,
    backgroundColor: colors.card,
    borderColor: colors.border,
    elevation: 0,
  };

  return (
    <Tabs screenOptions={{ headerShown: false, tabBarStyle }}>
      <Tabs.Screen name="index" options={createTabOptions({ label: t('tab.today'), icon: House })} />
      <Tabs.Screen
        name="orders"
        options={createTabOptions({ label: t('tab.orders'), icon: ReceiptText, badgeCount: ordersBadgeCount })}
      />
      <Tabs.Screen name="status" options={createTabOptions({ label: t('tab.status'), icon: CookingPot })} />
      <Tabs.Screen
        name="more"
        options={createTabOptions({ label: t('tab.more'), icon: Menu, badgeCount: moreBadgeCount })}
      />
    </Tabs>
  );
});
