import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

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
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
