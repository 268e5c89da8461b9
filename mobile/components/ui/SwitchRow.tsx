import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Switch, type SwitchProps } from './Switch';
import { Text } from './Text';

export type SwitchRowProps = SwitchProps & { hint?: string; className?: string };

/** A labelled switch for a form or card. In a ListGroup, pass a Switch as a ListRow's `trailing` instead. */
export function SwitchRow({ hint, ...switchProps }: SwitchRowProps): ReactElement {
  return (
    <Switch {...switchProps}>
      <View className="flex-1">
        <Text variant="bodyStrong">{switchProps.label}</Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </View>
    </Switch>
  );
}
