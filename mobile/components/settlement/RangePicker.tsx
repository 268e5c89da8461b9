import { getPresetRange, RANGE_PRESETS, type DateRange, type RangePreset } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, DateField } from '@/components/ui';
import { useToday } from '@/lib/day/useToday';

type RangePickerProps = { range: DateRange; onChange: (range: DateRange) => void; presets?: readonly RangePreset[] };

/** Moving one end of the range past the other moves both. */
export function RangePicker({ range, onChange, presets = RANGE_PRESETS }: RangePickerProps): ReactElement {
  const { t } = useTranslation('settlement');
  const today = useToday();

  return (
    <>
      <ChipRow isScrollable>
        {presets.map((preset) => {
          const presetRange = getPresetRange(preset, today);
          return (
            <Chip
              key={preset}
              role="radio"
              label={t(`preset.${preset}`)}
              isSelected={presetRange.from === range.from && presetRange.to === range.to}
              onPress={() => onChange(presetRange)}
            />
          );
        })}
      </ChipRow>
      <View className="flex-row gap-2">
        <DateField
          label={t('from')}
          isLabelHidden
          className="flex-1"
          value={range.from}
          onChange={(from) => onChange({ from, to: from > range.to ? from : range.to })}
        />
        <DateField
          label={t('to')}
          isLabelHidden
          className="flex-1"
          value={range.to}
          onChange={(to) => onChange({ from: to < range.from ? to : range.from, to })}
        />
      </View>
    </>
  );
}
