import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/colors';

import { PickerSheet } from './PickerSheet';

export type SelectPickerProps = {
  label: string;
  optionLabels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  renderTrigger: (openPicker: () => void) => ReactElement;
};

/** Select on iOS, where the native picker is an inline wheel. */
export function SelectWheel({
  label,
  optionLabels,
  selectedIndex,
  onSelect,
  renderTrigger,
}: SelectPickerProps): ReactElement {
  const [draftIndex, setDraftIndex] = useState<number | null>(null);

  return (
    <View>
      {renderTrigger(() => setDraftIndex(selectedIndex))}
      {draftIndex !== null && (
        <PickerSheet title={label} onConfirm={() => onSelect(draftIndex)} onClose={() => setDraftIndex(null)}>
          <Picker
            prompt={label}
            selectedValue={String(draftIndex)}
            onValueChange={(_value, index) => setDraftIndex(index)}
            itemStyle={{ color: colors.text }}
          >
            {optionLabels.map((optionLabel, index) => (
              <Picker.Item key={index} value={String(index)} label={optionLabel} />
            ))}
          </Picker>
        </PickerSheet>
      )}
    </View>
  );
}
