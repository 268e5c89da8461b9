import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
// In a Sheet on Android, the sheet's pan gesture cancels the drags of React Native's ScrollView.
import { ScrollView } from 'react-native-gesture-handler';

import { GUTTER } from '@/constants/layout';

type ChipRowProps = {
  children: ReactNode;
  /** Keeps the chips on one line that scrolls under the parent's 16 dp padding. By default they wrap. */
  isScrollable?: boolean;
};

export function ChipRow({ children, isScrollable }: ChipRowProps): ReactElement {
  if (!isScrollable) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { gap: 8, paddingHorizontal: GUTTER },
});
