import { deriveDueOrderId, formatOrderNumber, getSkipReason, type StandingOrder } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, Button, StatusBadge, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { openOrderDetail } from '@/lib/order/navigation';
import type { ChangeRequest } from '@/lib/standingOrder/planChange';
import { useReplica } from '@/lib/sync/replicaHooks';

type ScheduledDateRowProps = { standingOrder: StandingOrder; date: string; onChange: (request: ChangeRequest) => void };

/** A row of a ListGroup. Pressing it opens the date's order, if there is one. */
export function ScheduledDateRow({ standingOrder, date, onChange }: ScheduledDateRowProps): ReactElement {
  const { t } = useTranslation('standingOrders');
  const dateText = useFormatters().formatBusinessDate(date);
  const orderId = deriveDueOrderId(standingOrder.id, date);
  const order = useReplica(({ orders }) => orders.find(orderId));
  const skipReason = getSkipReason(standingOrder, date);
  const actionLabel = t(skipReason ? 'skip.undo' : 'skip.action');

  return (
    <View className="flex-row items-center pr-1">
      <Pressable
        role={order && 'button'}
        disabled={!order}
        onPress={() => order && openOrderDetail(order)}
        className="min-h-12 flex-1 justify-center py-1.5 pl-4 active:opacity-50"
      >
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant={skipReason ? 'body' : 'bodyStrong'} color={skipReason ? 'textMuted' : 'text'}>
            {dateText}
          </Text>
          {skipReason && <Badge label={t(`skip.reason.${skipReason}`)} />}
          {order && <Text color="primaryDark">{formatOrderNumber(order)}</Text>}
          {order && <StatusBadge status={order.status} />}
        </View>
        {order?.status === 'cancelled' && !skipReason && (
          <Text variant="caption" color="textMuted">
            {t('cancelledHint')}
          </Text>
        )}
      </Pressable>
      {skipReason !== 'holiday' && (
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel} ${dateText}`}
          variant="text"
          size="small"
          onPress={() => onChange(skipReason ? { removedSkippedDates: [date] } : { addedSkippedDates: [date] })}
        />
      )}
    </View>
  );
}
