import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

type TitledCardProps = { title: string; hint?: string; trailing?: ReactNode; children: ReactNode };

export function TitledCard({ title, hint, trailing, children }: TitledCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {hint ? (
            <Text variant="caption" color="textMuted">
              {hint}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}
