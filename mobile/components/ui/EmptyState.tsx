import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/colors';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Action } from './types';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  tertiaryAction?: Action;
};

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  tertiaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-6 py-8">
      <View className="rounded-3xl bg-card p-1.5">
        <IconTile icon={icon} tone={tone} size={60} />
      </View>
      <Text role="heading" variant="heading" className="mt-4 text-center">
        {title}
      </Text>
      <Text color="textMuted" className="mt-1 text-center">
        {message}
      </Text>
      {(action || secondaryAction) && (
        <View className="mt-5 w-full max-w-60 gap-2">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
          {tertiaryAction && <Button variant="secondary" {...tertiaryAction} />}
        </View>
      )}
    </View>
  );
}
