import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';
import type { Option } from './types';

type SegmentedControlProps<Value extends string> = {
  /** Read by screen readers; wrap the control in a Field to display it. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

/** A single choice among two to four short options of equal width. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-border">
      {options.map((option) => {
        const isSelected = option.value === value;
        const text = option.count === undefined ? option.label : `${option.label} ${option.count}`;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={text}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-1 p-1 active:opacity-60"
          >
            <View className={clsx('grow justify-center rounded-lg px-1', isSelected ? 'bg-card' : 'bg-transparent')}>
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                className="text-center"
              >
                {text}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
