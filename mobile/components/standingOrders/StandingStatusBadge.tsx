import { getEffectiveStatus, type StandingOrder } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { useToday } from '@/lib/day/useToday';

type StandingStatusBadgeProps = { standingOrder: StandingOrder };

/** Renders nothing for an active standing order. */
export function StandingStatusBadge({ standingOrder }: StandingStatusBadgeProps): ReactElement | null {
  const { t } = useTranslation('standingOrders');
  const status = getEffectiveStatus(standingOrder, useToday());
  if (status === 'active') return null;
  return (
    <Badge label={t(`status.${status}`)} tone={status === 'paused' ? 'warning' : 'neutral'} className="self-center" />
  );
}
