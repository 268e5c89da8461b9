import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Icon } from './Icon';
import { Text } from './Text';
import type { Action } from './types';

type ActionLinkProps = { action: Action; color?: ColorName; className?: string };

/** A text button without padding, which aligns with the text around it. */
export function ActionLink({ action, color = 'primaryDark', className }: ActionLinkProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={action.label}
      onPress={() => action.onPress()}
      className={clsx('min-h-11 min-w-11 flex-row items-center gap-0.5 active:opacity-50', className)}
    >
      {action.icon && <Icon icon={action.icon} size={16} color={color} />}
      <Text variant="label" color={color} className="shrink">
        {action.label}
      </Text>
      {!action.icon && <Icon icon={ChevronRight} size={16} color={color} />}
    </Pressable>
  );
}
