import type { Menu, OrderingState } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { useOrderingState } from '@/lib/menu/useOrderingState';

export const ORDERING_STATE_TONES: Record<OrderingState, Tone> = {
  draft: 'warning',
  scheduled: 'info',
  open: 'success',
  closed: 'neutral',
};

type OrderingStateBadgeProps = { menu: Menu; className?: string };

export function OrderingStateBadge({ menu, className }: OrderingStateBadgeProps): ReactElement {
  const { t } = useTranslation();
  const orderingState = useOrderingState(menu);
  return (
    <Badge label={t(`menuStatus.${orderingState}`)} tone={ORDERING_STATE_TONES[orderingState]} className={className} />
  );
}
