import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SelectPickerProps } from './SelectWheel';

/**
 * Select on Android. The native picker cannot be styled, so it is a transparent layer over the trigger and receives
 * the touch. A screen reader activates the trigger, which opens the same dialog.
 */
export function SelectDialog({
  label,
  optionLabels,
  selectedIndex,
  onSelect,
  renderTrigger,
}: SelectPickerProps): ReactElement {
  const [picker, setPicker] = useState<Picker<string> | null>(null);

  return (
    <View>
      {renderTrigger(() => picker?.focus())}
      <View aria-hidden className="absolute inset-0 overflow-hidden opacity-0">
        <Picker
          ref={setPicker}
          mode="dialog"
          prompt={label}
          selectedValue={String(selectedIndex)}
          onValueChange={(_value, index) => onSelect(index)}
          style={{ flex: 1 }}
        >
          {optionLabels.map((optionLabel, index) => (
            <Picker.Item key={index} value={String(index)} label={optionLabel} />
          ))}
        </Picker>
      </View>
    </View>
  );
}
