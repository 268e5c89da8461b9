import type { Settlement } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, TitledCard } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';

/** The spreadsheet has the rest. */
const DISPLAYED_ITEM_COUNT = 10;

type TopItemsCardProps = Pick<Settlement, 'topItems'>;

export function TopItemsCard({ topItems }: TopItemsCardProps): ReactElement {
  const { t } = useTranslation(['settlement', 'common']);
  const { formatWon } = useFormatters();

  return (
    <TitledCard title={t('items.title')}>
      {topItems.slice(0, DISPLAYED_ITEM_COUNT).map(({ name, qty, amount }, index) => (
        <View key={name} accessible className="flex-row gap-2">
          <Text variant="bodyStrong" color="primaryDark" className="min-w-5">
            {index + 1}
          </Text>
          <Text className="flex-1">
            {name}{' '}
            <Text variant="caption" color="textMuted">
              {t('common:itemCount', { count: qty })}
            </Text>
          </Text>
          <Text variant="bodyStrong">{formatWon(amount)}</Text>
        </View>
      ))}
    </TitledCard>
  );
}
