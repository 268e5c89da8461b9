import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionLink } from './ActionLink';
import { Text } from './Text';
import type { Action } from './types';

type SectionTitleProps = { title: string; count?: number; action?: Action; className?: string };

export function SectionTitle({ title, count, action, className }: SectionTitleProps): ReactElement {
  return (
    <View className={clsx('flex-row items-center gap-3', action ? '-mb-2' : 'pt-2', className)}>
      <View className="flex-1 flex-row items-center gap-1.5">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {count !== undefined && (
          <Text variant="heading" color="primaryDark">
            {count}
          </Text>
        )}
      </View>
      {action && <ActionLink action={action} />}
    </View>
  );
}
