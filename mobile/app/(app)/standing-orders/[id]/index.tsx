import type { ReactElement } from 'react';

import { StandingOrderRoute } from '@/components/standingOrders/StandingOrderRoute';
import { StandingOrderScreen } from '@/components/standingOrders/StandingOrderScreen';

export default function Route(): ReactElement {
  return <StandingOrderRoute screen={StandingOrderScreen} />;
}
