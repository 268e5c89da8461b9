import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';

import { ScreenBannerContext } from './ScreenBannerContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';

type ScreenProps = ScreenHeaderProps & {
  children: ReactNode;
  /** Fixed under the title: a search field, a DateSwitcher, filters. */
  toolbar?: ReactNode;
  /** The fixed action bar. It stays above the keyboard. */
  footer?: ReactNode;
  /** False gives `children` the whole area without padding, for a VirtualList. */
  isScrollable?: boolean;
  /** Enables pull-to-refresh on a scrollable screen. A VirtualList takes `usePullToRefresh` instead. */
  onRefresh?: () => Promise<unknown>;
  /** Space in dp that stays visible below the focused input's caret while the keyboard is open. */
  caretMargin?: number;
};

export function Screen({
  children,
  toolbar,
  footer,
  isScrollable = true,
  onRefresh,
  caretMargin,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const banner = use(ScreenBannerContext);
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);

  const isTab = tabBarHeight !== undefined;
  // The lowest of tab bar, footer and content keeps clear of the home indicator.
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View className="flex-1 bg-background">
      <View className="border-b border-border bg-card" style={{ paddingTop: insets.top }}>
        <ScreenHeader {...headerProps} hasBackButton={!isTab} />
        {toolbar ? <View className="gap-2 px-4 pb-3">{toolbar}</View> : null}
      </View>
      {banner}
      {isScrollable ? (
        <ScreenScrollView
          footerHeight={footer ? footerHeight : 0}
          bottomInset={contentInset}
          caretMargin={caretMargin}
          onRefresh={onRefresh}
        >
          {children}
        </ScreenScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footer ? footerHeight : 0}
          style={{ flex: 1, marginBottom: contentInset }}
        >
          {children}
        </KeyboardAvoidingView>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? bottomInset }}
          style={{ paddingBottom: bottomInset, backgroundColor: colors.card }}
        >
          <View
            className="gap-2 border-t border-border px-4 py-3"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
