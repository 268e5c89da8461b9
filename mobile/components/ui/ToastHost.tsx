import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { IconTile } from './IconTile';
import { NOTICE_ICONS, type NoticeTone } from './Notice';
import { Text } from './Text';

function renderToast(tone: NoticeTone, { text1, text2, onPress }: ToastConfigParams<unknown>): ReactElement | null {
  // The library renders its default type off screen before the first toast.
  if (!text1) return null;

  return (
    <Pressable
      role="status"
      onPress={onPress}
      className="min-h-12 w-[94%] flex-row items-center gap-2.5 rounded-2xl bg-text py-2.5 pl-2.5 pr-4 active:opacity-80"
    >
      <IconTile icon={NOTICE_ICONS[tone]} tone={tone} size={30} />
      <View className="shrink">
        <Text variant="bodyStrong" color="white">
          {text1}
        </Text>
        {text2 ? (
          <Text variant="caption" color="border" numberOfLines={5}>
            {text2}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => renderToast('success', params),
  info: (params) => renderToast('info', params),
  warning: (params) => renderToast('warning', params),
  danger: (params) => renderToast('danger', params),
};

/** Shows toasts at the top, clear of the keyboard and of action bars. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + 4} />;
}
