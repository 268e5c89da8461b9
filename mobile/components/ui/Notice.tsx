import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionLink } from './ActionLink';
import { Icon } from './Icon';
import { Text } from './Text';
import type { Action } from './types';

export const NOTICE_ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

export type NoticeTone = keyof typeof NOTICE_ICONS;

const TONE_CLASS_NAMES: Record<NoticeTone, string> = {
  info: 'border-info/15 bg-info-tint',
  success: 'border-success/15 bg-success-tint',
  warning: 'border-warning/20 bg-warning-tint',
  danger: 'border-danger/15 bg-danger-tint',
};

type NoticeProps = { message: string; title?: string; tone?: NoticeTone; action?: Action; className?: string };

export function Notice({ message, title, tone = 'info', action, className }: NoticeProps): ReactElement {
  return (
    <View className={clsx('flex-row gap-2 rounded-xl border p-3', TONE_CLASS_NAMES[tone], className)}>
      <View className="pt-0.5">
        <Icon icon={NOTICE_ICONS[tone]} size={18} color={tone} />
      </View>
      <View className="flex-1">
        <View accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
          {title ? (
            <Text variant="bodyStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text>{message}</Text>
        </View>
        {action && <ActionLink action={action} color={tone} className="-mb-2.5 -mt-1 self-start" />}
      </View>
    </View>
  );
}
