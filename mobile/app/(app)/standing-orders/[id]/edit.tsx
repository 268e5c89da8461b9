import type { ReactElement } from 'react';

import { EditStandingOrderScreen } from '@/components/standingOrders/EditStandingOrderScreen';
import { StandingOrderRoute } from '@/components/standingOrders/StandingOrderRoute';

export default function Route(): ReactElement {
  return <StandingOrderRoute screen={EditStandingOrderScreen} />;
}
