import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';

type OrderMemoProps = { memo: string; numberOfLines?: number };

export function OrderMemo({ memo, numberOfLines }: OrderMemoProps): ReactElement {
  return (
    <View className="flex-row gap-1">
      <View className="pt-0.5">
        <Icon icon={MessageSquareText} size={15} color="warning" />
      </View>
      <Text variant="caption" numberOfLines={numberOfLines} className="flex-1">
        {memo}
      </Text>
    </View>
  );
}
