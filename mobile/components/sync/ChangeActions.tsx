import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui';

export type ChangeAction = { label: string; onPress: () => unknown; isDestructive?: boolean };

/** `title` tells a screen reader which change the buttons belong to. */
type ChangeActionsProps = { title: string; actions: (ChangeAction | false | null | undefined)[] };

/** The last action is the main one. */
export function ChangeActions({ title, actions }: ChangeActionsProps): ReactElement {
  const offeredActions = actions.flatMap((action) => action || []);

  return (
    <View className="flex-row flex-wrap gap-2">
      {offeredActions.map(({ label, onPress, isDestructive }, index) => {
        const variant = index === offeredActions.length - 1 ? 'primary' : 'secondary';
        return (
          <Button
            key={label}
            variant={isDestructive ? 'danger' : variant}
            size="small"
            className="grow"
            label={label}
            accessibilityLabel={`${label}: ${title}`}
            onPress={onPress}
          />
        );
      })}
    </View>
  );
}
