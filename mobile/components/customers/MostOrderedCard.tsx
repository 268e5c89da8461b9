import { formatNumber } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, TitledCard } from '@/components/ui';
import { useMostOrderedItems } from '@/lib/customer/historyHooks';

type MostOrderedCardProps = { customerId: string };

export function MostOrderedCard({ customerId }: MostOrderedCardProps): ReactElement | null {
  const { t } = useTranslation('customers');
  const items = useMostOrderedItems(customerId).data?.items ?? [];
  if (items.length === 0) return null;

  return (
    <TitledCard title={t('mostOrdered')}>
      <View className="flex-row flex-wrap gap-2">
        {items.map(({ name, qty }) => (
          <View key={name} className="shrink rounded-lg bg-background px-2.5 py-1.5">
            <Text>
              {name}{' '}
              <Text variant="bodyStrong" color="primaryDark">
                ×{formatNumber(qty)}
              </Text>
            </Text>
          </View>
        ))}
      </View>
    </TitledCard>
  );
}
