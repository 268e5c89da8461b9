import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile, Text } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { ChangeDescription } from '@/lib/pendingChanges/describeMutation';

type ChangeSummaryProps = ChangeDescription & { tone: Tone; time?: string };

export function ChangeSummary({ icon, title, detail, tone, time }: ChangeSummaryProps): ReactElement {
  return (
    <View accessible className="flex-row items-start gap-3">
      <IconTile icon={icon} tone={tone} size={40} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{title}</Text>
        {detail ? <Text>{detail}</Text> : null}
        {time ? (
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
