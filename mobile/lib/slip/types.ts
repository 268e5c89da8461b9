/** In millimetres. */
export const PAPER_WIDTHS = [58, 80] as const;
export type PaperWidth = (typeof PAPER_WIDTHS)[number];

/** 'text' uses the printer's Korean font. 'raster' sends the text as an image, which is slower and needs no font. */
export const OUTPUT_MODES = ['text', 'raster'] as const;
export type OutputMode = (typeof OUTPUT_MODES)[number];

/** 'large' is twice as wide and high. */
export type SlipStyle = 'normal' | 'bold' | 'large';

export type SlipBlock =
  | { type: 'text'; text: string; style?: SlipStyle; isCentered?: boolean }
  /** `label` wraps at the left of `value`, which must be short. */
  | { type: 'row'; label: string; value: string; style?: SlipStyle }
  | { type: 'rule' };

/** The content of one piece of paper, at any width. */
export type Slip = SlipBlock[];

/** One printed line. `text` holds printable characters only, is aligned with spaces and fits the paper. */
export type SlipLine = { text: string; style: SlipStyle };
