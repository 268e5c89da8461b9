import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';

type PostPreviewProps = { text: string; hint: string };

export function PostPreview({ text, hint }: PostPreviewProps): ReactElement {
  return (
    <Card className="gap-3">
      <Text variant="caption" color="textMuted">
        {hint}
      </Text>
      <View className="rounded-2xl rounded-tl bg-background p-3.5">
        <Text selectable>{text}</Text>
      </View>
    </Card>
  );
}
