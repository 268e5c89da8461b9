import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';

type ReportCardProps = { title: string; hint?: string; children: ReactNode };

export function ReportCard({ title, hint, children }: ReportCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <View>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}
