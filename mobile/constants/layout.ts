import type { ViewStyle } from 'react-native';

/** Horizontal screen padding in dp; `px-4` as a class. */
export const GUTTER = 16;

/** Distance between cards in dp; `gap-3` as a class. */
export const GAP = 12;

/** The `contentContainerStyle` of a VirtualList that fills a Screen. */
export const listContentStyle = { padding: GUTTER } satisfies ViewStyle;

/** Space in dp between the focused input and the keyboard, enough for the field's error. */
export const FOCUSED_FIELD_MARGIN = 56;
