import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type HostInstance } from 'react-native';

import { FOCUSED_FIELD_MARGIN } from '@/constants/layout';

import { SheetFocusContext } from './SheetFocusContext';

type SheetScrollViewProps = { children: ReactNode };

/**
 * Keeps the focused field visible. A sheet moves and shrinks to clear the keyboard, but does not scroll.
 * KeyboardAwareScrollView assumes a viewport that does neither, so here it would scroll and pad twice.
 */
export function SheetScrollView({ children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<HostInstance>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  function scrollToFocusedField(): void {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + FOCUSED_FIELD_MARGIN - viewportRef.current.height;
      if (minOffset > viewportRef.current.offset) scrollViewRef.current?.scrollTo({ y: Math.min(minOffset, top) });
    });
  }

  function setFocusedField(field: HostInstance | null): void {
    focusedFieldRef.current = field;
    scrollToFocusedField();
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToFocusedField();
      }}
    >
      <View ref={contentRef}>
        <SheetFocusContext value={setFocusedField}>{children}</SheetFocusContext>
      </View>
    </BottomSheetScrollView>
  );
}
