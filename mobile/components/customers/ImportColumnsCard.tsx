import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text, TitledCard } from '@/components/ui';

type ImportColumnsCardProps = { labels: string[]; hint: string | null };

export function ImportColumnsCard({ labels, hint }: ImportColumnsCardProps): ReactElement {
  const { t } = useTranslation('customers');

  return (
    <TitledCard title={t('import.columnsTitle')}>
      <View className="flex-row flex-wrap gap-1.5">
        {labels.map((label, index) => (
          <Badge key={index} tone="info" label={label} />
        ))}
      </View>
      {hint !== null && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </TitledCard>
  );
}
