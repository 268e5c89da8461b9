import { LIMITS, type OrderDraft, type OrderIssue } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HighlightedMessage } from '@/components/paste/HighlightedMessage';
import { Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

type OriginalMessageProps = { draft: OrderDraft; issues: OrderIssue[] };

/** The message as a chat bubble, with `issues` highlighted. */
export function OriginalMessage({ draft, issues }: OriginalMessageProps): ReactElement {
  const { t } = useTranslation('pasteOrders');
  const { formatBusinessDate } = useFormatters();
  const { sender, date, time, text, status } = draft;
  const dateLabel = status === 'earlierDay' && date !== null && formatBusinessDate(date);

  return (
    <View className="gap-0.5 rounded-xl rounded-tl-sm bg-background px-3 py-2">
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {joinDetails([sender ?? t('card.noSender'), dateLabel, time])}
      </Text>
      <HighlightedMessage text={text.slice(0, LIMITS.rawMessageLength)} issues={issues} />
    </View>
  );
}
