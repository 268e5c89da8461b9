import { formatOrderNumber, getNextStatus, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { ChangeOrderStatus } from '@/lib/order/hooks';

const BUTTON_VARIANTS = { confirmed: 'primary', ready: 'tinted', completed: 'secondary' } as const;

type NextStatusButtonProps = { order: Order; onChangeStatus: ChangeOrderStatus };

/** Renders nothing for a completed or cancelled order. */
export function NextStatusButton({ order, onChangeStatus }: NextStatusButtonProps): ReactElement | null {
  const { t } = useTranslation('orders');
  const nextStatus = getNextStatus(order.status);
  if (nextStatus === null) return null;

  const label = t(`statusAction.${nextStatus}`);
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${formatOrderNumber(order)}`}
      variant={BUTTON_VARIANTS[nextStatus]}
      size="small"
      className="min-w-32"
      onPress={() => onChangeStatus(order, nextStatus)}
    />
  );
}
