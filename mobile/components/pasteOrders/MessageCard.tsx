import { deriveRepeatKey, formatOrderLines, formatOrderNumber, type Order, type OrderDraft } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionLink, Badge, Button, Card, ListGroup, ListRow, StatusBadge, Text } from '@/components/ui';
import { openOrderDetail } from '@/lib/order/navigation';
import type { CorrectionChanges } from '@/lib/pasteOrders/pasteReview';
import type { MessageEntry, OrderEntry } from '@/lib/pasteOrders/reviewEntries';

import { OriginalMessage } from './OriginalMessage';

const REASON_TONES = {
  change: 'info',
  handled: 'neutral',
  excluded: 'warning',
  alreadySaved: 'success',
  earlierDay: 'neutral',
  notOrder: 'neutral',
} as const;

type MessageCardProps = {
  entry: MessageEntry;
  linkedOrders: Order[];
  linkedEntries: OrderEntry[];
  onCorrect: (draft: OrderDraft, changes: CorrectionChanges) => void;
  onEdit: (messageKey: string) => void;
};

function getReason({ draft: { status }, isExcluded }: MessageEntry): keyof typeof REASON_TONES {
  if (status === 'clear' || status === 'needsReview') return 'excluded';
  return status === 'change' && isExcluded ? 'handled' : status;
}

/** A change or a skipped message, with the orders that it concerns. */
export function MessageCard({ entry, linkedOrders, linkedEntries, onCorrect, onEdit }: MessageCardProps): ReactElement {
  const { t } = useTranslation(['pasteOrders', 'orderForm']);
  const { draft } = entry;
  const reason = getReason(entry);
  const isSaved = reason === 'alreadySaved';
  const hasLinks = linkedOrders.length > 0 || linkedEntries.length > 0;

  function promoteMessage(): void {
    const messageKey = isSaved ? deriveRepeatKey(draft.messageKey) : draft.messageKey;
    onCorrect({ ...draft, messageKey }, { isPromoted: true });
    onEdit(messageKey);
  }

  const action = entry.isExcluded
    ? { label: t('message.restore'), onPress: () => onCorrect(draft, { isExcluded: false }) }
    : { label: t(isSaved ? 'message.repeat' : 'message.promote'), onPress: promoteMessage };

  return (
    <Card className="gap-3">
      <View className="-my-2.5 flex-row flex-wrap items-center justify-between gap-x-2">
        <Badge tone={REASON_TONES[reason]} label={t(`reason.${reason}`)} />
        <ActionLink action={action} />
      </View>
      <OriginalMessage draft={draft} issues={reason === 'change' ? draft.parsedOrder.issues : []} />
      {hasLinks && (
        <ListGroup>
          {linkedOrders.map((order) => (
            <ListRow
              key={order.id}
              label={t('orderForm:existingOrder.open', { number: formatOrderNumber(order) })}
              hint={formatOrderLines(order.lines)}
              trailing={<StatusBadge status={order.status} />}
              onPress={() => openOrderDetail(order)}
            />
          ))}
          {linkedEntries.map(({ draft: { messageKey }, form }) => (
            <ListRow
              key={messageKey}
              label={t('message.openDraft')}
              hint={formatOrderLines(form.preview.lines)}
              onPress={() => onEdit(messageKey)}
            />
          ))}
        </ListGroup>
      )}
      {reason === 'change' && (
        <>
          <Text variant="caption" color="textMuted">
            {t(hasLinks ? 'message.notApplied' : 'message.noOrder')}
          </Text>
          <Button
            label={t('message.markHandled')}
            variant="secondary"
            size="small"
            onPress={() => onCorrect(draft, { isExcluded: true })}
          />
        </>
      )}
    </Card>
  );
}
