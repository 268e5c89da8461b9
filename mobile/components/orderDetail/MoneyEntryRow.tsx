import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { VoidButton } from '@/components/payments/VoidButton';
import { VoidedNote } from '@/components/payments/VoidedNote';
import { Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useAuthorName } from '@/lib/order/useAuthorName';
import type { MoneyEntry } from '@/lib/payment/useMoneyEntries';

type MoneyEntryRowProps = { entry: MoneyEntry };

export function MoneyEntryRow({ entry }: MoneyEntryRowProps): ReactElement {
  const { formatDateTime, formatWon } = useFormatters();
  const getAuthorName = useAuthorName();
  const { label, amount, detail, authorship, voidInput } = entry;
  const isVoided = entry.voidedAt !== null;
  const entryLabel = `${label}: ${formatWon(amount)}`;

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text
          aria-label={entryLabel}
          variant={isVoided ? 'body' : 'bodyStrong'}
          className={clsx(isVoided && 'line-through')}
        >
          {label} {formatWon(amount)}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        <Text variant="caption" color="textMuted">
          {getAuthorName(authorship.by)} · {formatDateTime(authorship.at)}
        </Text>
        <VoidedNote entry={entry} />
      </View>
      {!isVoided && <VoidButton input={voidInput} entryLabel={entryLabel} entryAuthorship={authorship} />}
    </View>
  );
}
