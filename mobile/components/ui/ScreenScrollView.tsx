import type { ReactElement, ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { colors } from '@/constants/colors';
import { FOCUSED_FIELD_MARGIN, GAP, GUTTER } from '@/constants/layout';

import { usePullToRefresh } from './usePullToRefresh';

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
  caretMargin = FOCUSED_FIELD_MARGIN,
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
