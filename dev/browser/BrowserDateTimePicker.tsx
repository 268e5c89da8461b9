import { useState, type CSSProperties, type ReactElement } from 'react';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { colors } from '@/constants/colors';
import { inputTextStyle } from '@/constants/typography';
import type { DateTimePickerProps } from '@/lib/services/types';

const inputStyle: CSSProperties = {
  ...inputTextStyle,
  height: 48,
  padding: '0 14px',
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: 12,
};

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, onPick, onClose } = props;
  const [draftValue, setDraftValue] = useState(value);

  return (
    <PickerSheet title={title} onConfirm={() => onPick(draftValue)} onClose={onClose}>
      <input
        required
        type={mode}
        aria-label={title}
        defaultValue={value}
        style={inputStyle}
        onChange={({ target }) => setDraftValue(target.validity.valid ? target.value : value)}
      />
    </PickerSheet>
  );
}
