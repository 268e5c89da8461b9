import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton } from './BackButton';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useDelayedFlag } from './useDelayedFlag';

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** Displayed instead of `title` and `subtitle`. */
  titleControl?: ReactNode;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** IconButtons, small Buttons or a badge, at the right. */
  actions?: ReactNode;
  /** Shows a spinner after a short delay, for cached data that is being refetched. */
  isBusy?: boolean;
};

export function ScreenHeader({
  title,
  subtitle,
  titleControl,
  leading,
  actions,
  isBusy = false,
  hasBackButton,
}: ScreenHeaderProps & { hasBackButton: boolean }): ReactElement {
  const hasSpinner = useDelayedFlag(isBusy);

  return (
    <View className="min-h-[60px] flex-row items-center py-2 pr-2">
      {leading ? (
        <View className="py-1 pl-4 pr-3">{leading}</View>
      ) : (
        <View className="min-w-4 pl-1">{hasBackButton && <BackButton />}</View>
      )}
      <View className="flex-1 pr-2">
        {titleControl || (
          <>
            <Text role="heading" variant="title" numberOfLines={1}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </>
        )}
      </View>
      {hasSpinner && (
        <View className="px-2">
          <Spinner />
        </View>
      )}
      <View className="flex-row items-center gap-1">{actions}</View>
    </View>
  );
}
