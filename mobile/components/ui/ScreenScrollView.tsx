import type { ReactElement, ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { colors } from '@/constants/colors';
import { GAP, GUTTER } from '@/constants/layout';

import { usePullToRefresh } from './usePullToRefresh';

/** Space in dp below the focused input's caret, enough for the field's error. */
const DEFAULT_CARET_MARGIN = 56;

type ScreenScrollViewProps = {
  children: ReactNode;
  footerHeight: number;
  bottomInset: number;
  caretMargin?: number;
  onRefresh?: () => Promise<unknown>;
};

export function ScreenScrollView({
  children,
  footerHeight,
  bottomInset,
  caretMargin = DEFAULT_CARET_MARGIN,
  onRefresh,
}: ScreenScrollViewProps): ReactElement {
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + caretMargin}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, gap: GAP, padding: GUTTER, paddingBottom: GUTTER + bottomInset }}
      refreshControl={
        onRefresh && <RefreshControl {...refreshProps} tintColor={colors.primary} colors={[colors.primary]} />
      }
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
