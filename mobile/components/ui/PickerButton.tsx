import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

type PickerButtonProps = {
  label: string;
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder: string;
  icon: LucideIcon;
  onPress: () => void;
  onClear?: () => void;
  hasError: boolean;
  disabled?: boolean;
};

/** Looks like a text field and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  hasError,
  disabled,
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation('ui');
  const canClear = onClear !== undefined && valueText !== null && !disabled;

  return (
    <View
      className={clsx(
        'flex-row items-center rounded-xl border bg-card',
        hasError ? 'border-danger' : 'border-border-strong',
        disabled && 'opacity-50',
      )}
    >
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText ?? placeholder}
        disabled={disabled}
        onPress={onPress}
        className={clsx(
          'min-h-[46px] flex-1 flex-row items-center gap-1 pl-3.5 active:opacity-60',
          !canClear && 'pr-3',
        )}
      >
        <Text color={valueText === null ? 'placeholder' : 'text'} className="flex-1">
          {valueText ?? placeholder}
        </Text>
        {!canClear && <Icon icon={icon} size={18} />}
      </Pressable>
      {canClear && (
        <IconButton icon={CircleX} color="placeholder" label={t('clearField', { label })} onPress={onClear} />
      )}
    </View>
  );
}
