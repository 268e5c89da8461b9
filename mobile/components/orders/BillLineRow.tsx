import { calculateLineAmount, formatLineOptions, type OrderLine } from '@chanjang/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useLocale } from '@/lib/i18n/useLocale';

type BillLineRowProps = { line: OrderLine };

export function BillLineRow({ line }: BillLineRowProps): ReactElement {
  const { formatWon } = useFormatters();
  const options = formatLineOptions(line, useLocale());

  return (
    <View accessible>
      <View className="flex-row gap-3">
        <Text variant="bodyStrong" className="flex-1">
          {line.nameSnapshot}{' '}
          <Text variant="bodyStrong" color="primaryDark">
            ×{line.qty}
          </Text>
        </Text>
        <Text>{formatWon(calculateLineAmount(line))}</Text>
      </View>
      {options !== null && <Text color="textMuted">{options}</Text>}
    </View>
  );
}
