import {
  buildOrderRestoreRequest,
  buildUpdateOrderMutation,
  getOrderMenuId,
  isFinalStatus,
  isSameField,
  type FieldEdit,
  type MutationInput,
  type Order,
  type OrderConflict,
} from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership } from '@/lib/auth/hooks';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { openOrderDetail } from '@/lib/order/navigation';
import { useSyncEngine } from '@/lib/sync/contexts';
import { useDispatchMutation } from '@/lib/sync/hooks';
import { resolveCustomer } from '@/lib/sync/replica/entityTables';
import { useReplica } from '@/lib/sync/replicaHooks';

import { ConflictCard } from './ConflictCard';

type OrderConflictCardProps = { conflict: OrderConflict };

export function OrderConflictCard({ conflict }: OrderConflictCardProps): ReactElement {
  const { t } = useTranslation('sync');
  const { store } = useMembership();
  const { replica } = useSyncEngine();
  const dispatchMutation = useDispatchMutation();
  const currentOrder = useReplica(({ orders }) => orders.find(conflict.order.id));
  const openAction = { label: t('conflict.openOrder'), onPress: () => openOrderDetail(conflict.order) };

  function buildRestoreMutation(order: Order, edits: FieldEdit[]): MutationInput {
    const request = buildOrderRestoreRequest(edits);
    const { customerId = order.customerId } = request;
    return buildUpdateOrderMutation(order, {
      request,
      menuItems: replica.menus.find(getOrderMenuId(order))?.items ?? [],
      customer: resolveCustomer(replica, customerId) ?? null,
      store,
      editedAt: getCurrentTime().toISOString(),
    });
  }

  if (conflict.kind === 'missingOrder') return <ConflictCard conflict={conflict} />;
  if (conflict.kind === 'stock') {
    const resolveConflict = (): void => dispatchMutation({ type: 'resolveStockConflict', order: conflict.order });
    return (
      <ConflictCard
        conflict={{ ...conflict, shortfalls: currentOrder?.stockShortfalls ?? conflict.shortfalls }}
        openAction={openAction}
        resolveAction={currentOrder && { label: t('conflict.resolve'), onPress: resolveConflict }}
      />
    );
  }

  const isEditable = currentOrder !== undefined && !isFinalStatus(currentOrder.status);
  return (
    <ConflictCard
      conflict={conflict}
      openAction={openAction}
      buildRestoreMutation={isEditable ? (edits) => buildRestoreMutation(currentOrder, edits) : undefined}
      findCurrentValue={(edit) => currentOrder?.editEvents.filter((event) => isSameField(event, edit)).at(-1)?.to}
    />
  );
}
