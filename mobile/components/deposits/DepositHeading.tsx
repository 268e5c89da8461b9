import type { Deposit } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useDepositLabels } from '@/lib/deposit/useDepositLabels';
import { useFormatters } from '@/lib/i18n/useFormatters';

type DepositHeadingProps = { deposit: Deposit };

export function DepositHeading({ deposit }: DepositHeadingProps): ReactElement {
  const { t } = useTranslation('deposits');
  const { formatTime, formatWon } = useFormatters();
  const { formatPayer } = useDepositLabels();
  const { depositedAt, timePrecision, amount, remainingAmount } = deposit;
  const time = formatTime(depositedAt);
  const timeTexts = { second: time, minute: time, day: '', none: t('pastedAt', { time }) };

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="heading" className="shrink">
          {formatPayer(deposit)}
        </Text>
        <Text variant="caption" color="textMuted">
          {timeTexts[timePrecision]}
        </Text>
      </View>
      <View className="items-end">
        <Text variant="heading">{formatWon(amount)}</Text>
        {remainingAmount > 0 && remainingAmount < amount && (
          <Text variant="caption" color="warning">
            {t('remaining', { amount: formatWon(remainingAmount) })}
          </Text>
        )}
      </View>
    </View>
  );
}
