import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type DetailRowProps = { label: string; value: string | null; isEmphasized?: boolean };

/** A label and its selectable value. Renders nothing for a null or empty `value`. */
export function DetailRow({ label, value, isEmphasized }: DetailRowProps): ReactElement | null {
  if (!value) return null;

  return (
    <View className="flex-row gap-2">
      <Text color="textMuted" className="min-w-[30%]">
        {label}
      </Text>
      <Text selectable variant={isEmphasized ? 'bodyStrong' : 'body'} className="flex-1">
        {value}
      </Text>
    </View>
  );
}
