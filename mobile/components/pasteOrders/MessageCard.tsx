import { deriveRepeatKey, formatOrderLines, formatOrderNumber, type OrderDraft } from '@chanjang/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionLink, Badge, Card, ListGroup, ListRow, StatusBadge, Text } from '@/components/ui';
import { openOrderDetail } from '@/lib/order/navigation';
import type { CorrectionChanges } from '@/lib/pasteOrders/pasteReview';
import type { MessageLinks } from '@/lib/pasteOrders/proposeChanges';
import type { MessageEntry } from '@/lib/pasteOrders/reviewEntries';

import { OriginalMessage } from './OriginalMessage';

const REASON_TONES = {
  change: 'info',
  applied: 'success',
  handled: 'neutral',
  excluded: 'warning',
  alreadySaved: 'success',
  earlierDay: 'neutral',
  notOrder: 'neutral',
} as const;

type MessageCardProps = {
  entry: MessageEntry;
  links: MessageLinks;
  onCorrect: (draft: OrderDraft, changes: CorrectionChanges) => void;
  onEdit: (messageKey: string) => void;
  children: ReactNode;
};

/** A change or a skipped message, with the orders that it concerns. */
export function MessageCard({ entry, links, onCorrect, onEdit, children }: MessageCardProps): ReactElement {
  const { t } = useTranslation(['pasteOrders', 'orderForm']);
  const { draft, reason } = entry;
  const isSaved = reason === 'alreadySaved';
  const hasLinks = links.orders.length > 0 || links.entries.length > 0;

  function promoteMessage(): void {
    const messageKey = draft.linkedOrderIds.includes(draft.messageKey)
      ? deriveRepeatKey(draft.messageKey)
      : draft.messageKey;
    onCorrect({ ...draft, messageKey }, { isPromoted: true });
    onEdit(messageKey);
  }

  const promoteKey = hasLinks ? 'message.separate' : 'message.promote';
  const action =
    reason === 'excluded' || reason === 'handled'
      ? { label: t('message.restore'), onPress: () => onCorrect(draft, { isExcluded: false }) }
      : { label: t(isSaved ? 'message.repeat' : promoteKey), onPress: promoteMessage };

  return (
    <Card className="gap-3">
      <View className="-my-2.5 flex-row flex-wrap items-center justify-between gap-x-2">
        <Badge tone={REASON_TONES[reason]} label={t(`reason.${reason}`)} />
        {reason !== 'applied' && <ActionLink action={action} />}
      </View>
      <OriginalMessage draft={draft} issues={reason === 'change' ? draft.parsedOrder.issues : []} />
      {hasLinks && (
        <ListGroup>
          {links.orders.map((order) => (
            <ListRow
              key={order.id}
              label={t('orderForm:existingOrder.open', { number: formatOrderNumber(order) })}
              hint={formatOrderLines(order.lines)}
              trailing={<StatusBadge status={order.status} />}
              onPress={() => openOrderDetail(order)}
            />
          ))}
          {links.entries.map(({ draft: { messageKey }, form }) => (
            <ListRow
              key={messageKey}
              label={t('message.openDraft')}
              hint={formatOrderLines(form.preview.lines)}
              onPress={() => onEdit(messageKey)}
            />
          ))}
        </ListGroup>
      )}
      {reason === 'change' && !hasLinks && (
        <Text variant="caption" color="textMuted">
          {t('message.noOrder')}
        </Text>
      )}
      {children}
    </Card>
  );
}
