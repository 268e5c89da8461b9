import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, Switch as NativeSwitch, View } from 'react-native';

import { colors } from '@/constants/colors';

type SwitchProps = {
  /** Read by screen readers; not displayed. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  children?: ReactNode;
};

/** The platform's switch, inside a 44 dp touch target that also covers `children`. */
export function Switch({ label, value, onChange, disabled, children }: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={clsx('min-h-11 min-w-11 flex-row items-center gap-3 active:opacity-70', disabled && 'opacity-50')}
    >
      {children}
      <View aria-hidden className="pointer-events-none">
        <NativeSwitch
          value={value}
          thumbColor={colors.white}
          trackColor={{ false: colors.borderStrong, true: colors.primary }}
          ios_backgroundColor={colors.borderStrong}
        />
      </View>
    </Pressable>
  );
}
