import type { OrderStatus } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/colors';

import { Badge } from './Badge';

const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  new: 'accent',
  confirmed: 'info',
  ready: 'success',
  completed: 'neutral',
  cancelled: 'danger',
};

type StatusBadgeProps = { status: OrderStatus };

export function StatusBadge({ status }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`orderStatus.${status}`)} tone={ORDER_STATUS_TONES[status]} />;
}
