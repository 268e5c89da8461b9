import { addCalendarDays } from '@chanjang/core';
import { clsx } from 'clsx';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getToday } from '@/lib/day/useToday';
import { useFormatters } from '@/lib/i18n/useFormatters';

import { DatePicker } from './DatePicker';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

type DateSwitcherProps = {
  /** A business date, 'YYYY-MM-DD'. */
  value: string;
  onChange: (businessDate: string) => void;
  /** For a header row: has no calendar icon, and puts "Today" under the date. */
  isCompact?: boolean;
};

function getRelativeDay(businessDate: string): 'yesterday' | 'today' | 'tomorrow' | null {
  const today = getToday();
  if (businessDate === today) return 'today';
  if (businessDate === addCalendarDays(today, -1)) return 'yesterday';
  if (businessDate === addCalendarDays(today, 1)) return 'tomorrow';
  return null;
}

export function DateSwitcher({ value, onChange, isCompact }: DateSwitcherProps): ReactElement {
  const { t } = useTranslation(['ui', 'common']);
  const { formatBusinessDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const relativeDay = getRelativeDay(value);

  return (
    <View className="flex-row items-center rounded-xl bg-background">
      <IconButton
        icon={ChevronLeft}
        color="textMuted"
        label={t('date.previous')}
        onPress={() => onChange(addCalendarDays(value, -1))}
      />
      <Pressable
        role="button"
        aria-label={t('date.choose')}
        aria-valuetext={formatBusinessDate(value)}
        onPress={() => setIsPickerOpen(true)}
        className={clsx(
          'min-h-11 flex-1 items-center justify-center active:opacity-50',
          !isCompact && 'flex-row gap-1.5',
        )}
      >
        {!isCompact && <Icon icon={Calendar} size={16} />}
        <Text variant="bodyStrong" className="shrink">
          {formatBusinessDate(value)}
        </Text>
        {relativeDay && (
          <Text variant="label" color={relativeDay === 'today' ? 'primaryDark' : 'textMuted'}>
            {t(`common:day.${relativeDay}`)}
          </Text>
        )}
      </Pressable>
      <IconButton
        icon={ChevronRight}
        color="textMuted"
        label={t('date.next')}
        onPress={() => onChange(addCalendarDays(value, 1))}
      />
      {isPickerOpen && (
        <DatePicker title={t('date.choose')} value={value} onPick={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}
