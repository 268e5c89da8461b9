export const LOCALES = ['en', 'ko'] as const;
export type Locale = (typeof LOCALES)[number];
export type LocalizedText = Record<Locale, string>;

const numberFormat = new Intl.NumberFormat('en-US');

/** Both locales group digits by thousands with commas. */
export function formatNumber(value: number): string {
  // Adding 0 turns -0, the negation of a zero amount, into 0.
  return numberFormat.format(value + 0);
}

export function formatWon(amount: number, locale: Locale): string {
  return locale === 'ko' ? `${formatNumber(amount)}원` : `${formatNumber(amount)} won`;
}
