import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';

type DetailCardProps = { title: string; trailing?: ReactNode; children: ReactNode };

export function DetailCard({ title, trailing, children }: DetailCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </Card>
  );
}
