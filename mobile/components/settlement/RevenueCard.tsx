import { FULFILMENTS, type Settlement } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';

type RevenueCardProps = { settlement: Settlement };

export function RevenueCard({ settlement }: RevenueCardProps): ReactElement {
  const { t } = useTranslation(['settlement', 'common']);
  const { formatWon } = useFormatters();
  const { overall } = settlement;

  return (
    <Card className="gap-3">
      <View accessible role="summary">
        <Text variant="label" color="textMuted">
          {t('field.total')} · {t('common:orderCount', { count: overall.orderCount })}
        </Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatWon(overall.total)}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {FULFILMENTS.map((fulfilment) => (
          <View key={fulfilment} accessible role="summary" className="flex-1 gap-0.5 rounded-xl bg-background p-3">
            <Text variant="caption" color="textMuted">
              {t(`common:fulfilment.${fulfilment}`)} ·{' '}
              {t('common:orderCount', { count: settlement[fulfilment].orderCount })}
            </Text>
            <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
              {formatWon(settlement[fulfilment].total)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
