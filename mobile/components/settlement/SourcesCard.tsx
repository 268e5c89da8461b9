import { ORDER_SOURCES, type Settlement } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow, ProgressBar, TitledCard } from '@/components/ui';

type SourcesCardProps = { settlement: Settlement };

export function SourcesCard({ settlement }: SourcesCardProps): ReactElement {
  const { t } = useTranslation(['settlement', 'common']);

  return (
    <TitledCard title={t('sources.title')}>
      {ORDER_SOURCES.map((source) => {
        const label = t(`common:source.${source}`);
        const count = settlement.orderCountBySource[source];
        return (
          <View key={source} className="gap-1">
            <AmountRow label={label} value={t('common:orderCount', { count })} />
            <ProgressBar label={label} value={count} max={settlement.overall.orderCount} />
          </View>
        );
      })}
    </TitledCard>
  );
}
