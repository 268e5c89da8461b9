import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { openStandingOrder } from '@/lib/standingOrder/navigation';
import { useStandingOrderText } from '@/lib/standingOrder/useStandingOrderText';
import { useReplica } from '@/lib/sync/replicaHooks';

import { StandingStatusBadge } from './StandingStatusBadge';

type CustomerStandingOrdersProps = { customerId: string };

export function CustomerStandingOrders({ customerId }: CustomerStandingOrdersProps): ReactElement | null {
  const { t } = useTranslation('standingOrders');
  const { formatLines, formatSchedule } = useStandingOrderText();
  const standingOrders = useReplica((replica) => replica.standingOrders.listBy('customerId', customerId));
  if (standingOrders.length === 0) return null;

  return (
    <ListGroup title={t('title')}>
      {standingOrders.map((standingOrder) => (
        <ListRow
          key={standingOrder.id}
          icon={CalendarSync}
          label={formatSchedule(standingOrder)}
          hint={formatLines(standingOrder.lines)}
          trailing={<StandingStatusBadge standingOrder={standingOrder} />}
          onPress={() => openStandingOrder(standingOrder.id)}
        />
      ))}
    </ListGroup>
  );
}
