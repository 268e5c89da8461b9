import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, ListGroup, ListRow, Sheet, Text, type Option } from '@/components/ui';
import type { Tone } from '@/constants/colors';

type ChoiceRowProps<Value extends string> = {
  icon: LucideIcon;
  tone?: Tone;
  label: string;
  /** Shown in the sheet, under `label`. */
  explanation?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  disabled?: boolean;
};

/** A list row that shows the selected option and opens a sheet with all options. */
export function ChoiceRow<Value extends string>({
  explanation,
  options,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(option: Option<Value>): void {
    setIsOpen(false);
    if (option !== selectedOption) onChange(option.value);
  }

  return (
    <>
      <ListRow {...rowProps} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={rowProps.label} subtitle={explanation} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {options.map((option) => (
              <Pressable
                key={option.value}
                role="radio"
                aria-label={option.label}
                aria-checked={option === selectedOption}
                onPress={() => selectOption(option)}
                className="min-h-14 flex-row items-center gap-3 px-4 active:bg-background"
              >
                <Text
                  variant="bodyStrong"
                  color={option === selectedOption ? 'primaryDark' : 'text'}
                  className="flex-1"
                >
                  {option.label}
                </Text>
                {option === selectedOption && <Icon icon={Check} size={20} color="primaryDark" />}
              </Pressable>
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
