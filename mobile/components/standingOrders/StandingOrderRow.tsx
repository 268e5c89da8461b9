import type { StandingOrder } from '@chanjang/core';
import type { ReactElement } from 'react';

import { InitialTile, ListRow } from '@/components/ui';
import { openStandingOrder } from '@/lib/standingOrder/navigation';
import type { StandingOrderText } from '@/lib/standingOrder/useStandingOrderText';

import { StandingStatusBadge } from './StandingStatusBadge';

type StandingOrderRowProps = { standingOrder: StandingOrder; customerName: string; text: StandingOrderText };

export function StandingOrderRow({ standingOrder, customerName, text }: StandingOrderRowProps): ReactElement {
  return (
    <ListRow
      leading={<InitialTile name={customerName} />}
      label={customerName}
      hint={`${text.formatSchedule(standingOrder)}\n${text.formatLines(standingOrder.lines)}`}
      trailing={<StandingStatusBadge standingOrder={standingOrder} />}
      onPress={() => openStandingOrder(standingOrder.id)}
    />
  );
}
