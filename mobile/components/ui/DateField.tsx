import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/i18n/useFormatters';

import { DatePicker } from './DatePicker';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

export type DateFieldProps = FieldProps & {
  /** A business date, 'YYYY-MM-DD'. */
  value: string | null;
  onChange: (businessDate: string) => void;
  /** Adds a button that clears the field. */
  onClear?: () => void;
  placeholder?: string;
  disabled?: boolean;
};

export function DateField({
  value,
  onChange,
  onClear,
  placeholder,
  disabled,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { formatBusinessDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={value ? formatBusinessDate(value) : null}
        placeholder={placeholder ?? t('date.choose')}
        icon={Calendar}
        hasError={Boolean(fieldProps.error)}
        disabled={disabled}
        onPress={() => setIsPickerOpen(true)}
        onClear={onClear}
      />
      {isPickerOpen && (
        <DatePicker title={fieldProps.label} value={value} onPick={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </Field>
  );
}
