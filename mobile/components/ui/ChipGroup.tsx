import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { Option } from './types';

type ChipGroupProps<Value extends string> = {
  /** Read by screen readers; wrap the group in a Field to display it. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
  isScrollable?: boolean;
};

/** A single choice among chips. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow isScrollable={isScrollable}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            count={option.count}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
