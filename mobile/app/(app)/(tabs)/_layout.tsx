import type { ReactElement } from 'react';

import { TabNavigator } from '@/components/shell/TabNavigator';
import { useMembership } from '@/lib/auth/hooks';
import { useNewOrders } from '@/lib/order/useNewOrders';

export default function TabsLayout(): ReactElement {
  const newOrderCount = useNewOrders().length;
  const { notificationAlertCount } = useMembership();
  return <TabNavigator ordersBadgeCount={newOrderCount} moreBadgeCount={notificationAlertCount} />;
}
