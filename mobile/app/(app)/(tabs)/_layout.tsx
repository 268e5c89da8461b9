import type { ReactElement } from 'react';

import { TabNavigator } from '@/components/shell/TabNavigator';
import { useMembership } from '@/lib/auth/hooks';
import { useNewOrderCount } from '@/lib/order/hooks';

export default function TabsLayout(): ReactElement {
  const newOrderCount = useNewOrderCount();
  const { notificationAlertCount } = useMembership();
  return <TabNavigator ordersBadgeCount={newOrderCount} moreBadgeCount={notificationAlertCount} />;
}
