import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { CheckMark } from './CheckMark';
import { Text } from './Text';

type CheckboxProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isLabelHidden?: boolean;
  disabled?: boolean;
};

export function Checkbox({ label, value, onChange, isLabelHidden, disabled }: CheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center gap-2.5 active:opacity-60',
        isLabelHidden && 'justify-center',
        disabled && 'opacity-40',
      )}
    >
      <CheckMark isChecked={value} />
      {!isLabelHidden && <Text className="shrink">{label}</Text>}
    </Pressable>
  );
}
