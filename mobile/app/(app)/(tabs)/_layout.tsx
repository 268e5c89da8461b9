import type { ReactElement } from 'react';

import { TabNavigator } from '@/components/shell/TabNavigator';
import { useNewOrderCount } from '@/lib/order/hooks';

export default function TabsLayout(): ReactElement {
  const newOrderCount = useNewOrderCount();
  return <TabNavigator ordersBadgeCount={newOrderCount} />;
}
