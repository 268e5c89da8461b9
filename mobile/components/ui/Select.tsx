import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { SelectDialog } from './SelectDialog';
import { SelectWheel } from './SelectWheel';

export type SelectProps<Value extends string | null> = FieldProps & {
  /** An option whose value is null stands for "All" or "None". */
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
  /** 'chip' is for a filter row. It shows `label` while `value` is null, and is highlighted past the first option. */
  variant?: 'field' | 'chip';
};

const SelectPicker = Platform.OS === 'ios' ? SelectWheel : SelectDialog;

export function Select<Value extends string | null>({
  options,
  value,
  onChange,
  variant = 'field',
  ...fieldProps
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const placeholder = t('action.select');
  const selectedOption = options.find((option) => option.value === value);
  // A native picker always has a selected row, so an unmatched value gets a placeholder row.
  const rows = selectedOption ? [...options] : [undefined, ...options];
  const selectedIndex = rows.indexOf(selectedOption);

  function handleSelect(index: number): void {
    const option = rows[index];
    if (option && option !== selectedOption) onChange(option.value);
  }

  function renderTrigger(openPicker: () => void): ReactElement {
    if (variant === 'field') {
      return (
        <PickerButton
          label={label}
          valueText={selectedOption?.label ?? null}
          placeholder={placeholder}
          icon={ChevronDown}
          hasError={Boolean(error)}
          onPress={openPicker}
        />
      );
    }
    const valueText = value === null ? undefined : selectedOption?.label;
    return (
      <Chip
        label={valueText ?? label}
        accessibilityLabel={valueText ? `${label}: ${valueText}` : label}
        trailingIcon={ChevronDown}
        isSelected={selectedIndex > 0}
        onPress={openPicker}
      />
    );
  }

  return (
    <Field isLabelHidden={variant === 'chip'} {...fieldProps}>
      <SelectPicker
        label={label}
        optionLabels={rows.map((option) => option?.label ?? placeholder)}
        selectedIndex={selectedIndex}
        onSelect={handleSelect}
        renderTrigger={renderTrigger}
      />
    </Field>
  );
}
