import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/constants/colors';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type ListRowProps = {
  label: string;
  hint?: string;
  /** Short text at the right, such as the current setting. */
  value?: string;
  icon?: LucideIcon;
  /** Colors the icon tile; 'danger' also colors the label. */
  tone?: Tone;
  leading?: ReactNode;
  /** Omit `onPress` when this is a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  disabled?: boolean;
};

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

export function ListRow({
  label,
  hint,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = true,
  disabled,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textMuted" className="max-w-[50%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(ROW_CLASS_NAME, 'active:bg-background', disabled && 'opacity-50')}
    >
      {content}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="placeholder" />}
    </Pressable>
  );
}
