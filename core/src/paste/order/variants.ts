import { matchAt } from '../text/patterns';
import { NOUN_END } from '../vocabulary/grammar';
import type { VariantToken } from './types';

const NUMERAL_START = '(?=하나|한|두|둘|세|셋|네|넷|다섯)';

function createOptionPattern(koreanWords: string, englishWords: string): RegExp {
  const koreanOption = `(?:${koreanWords})(?: ?(?:사이즈|짜리|[자짜거것걸맛통팩]))?(?:${NOUN_END}|${NUMERAL_START})`;
  return new RegExp(`${koreanOption}|(?:${englishWords})(?![a-z'])`, 'y');
}

const OPTIONS: [string, RegExp][] = [
  ['extraLarge', createOptionPattern('특대|특|곱빼기|곱배기', 'xl|特')],
  ['large', createOptionPattern('대용량|대|큰|라지', 'large|big|大')],
  ['medium', createOptionPattern('중간|중|미디엄', 'medium|中')],
  ['small', createOptionPattern('소|작은|스몰', 'small|小')],
  ['regular', createOptionPattern('보통|일반|기본', 'regular')],
  ['mild', createOptionPattern('순한|안 ?매운', 'mild')],
  ['spicy', createOptionPattern('매운|매콤한?|얼큰한?', 'hot')],
];

const MEASURE =
  /(\d{1,5}(?:\.\d{1,2})?) ?(?:(kg|키로|킬로(?:그램)?)|(g|그램|그람)|(ml|미리)|l|리터)(?![a-z])(?:짜리)?/y;

/** "4인" and "4인분짜리" name a size, whereas "4인분" is usually a quantity. */
const SERVING_SIZE = new RegExp(`(\\d{1,2})인(?:분 ?짜리|용)?(?:${NOUN_END}|${NUMERAL_START})`, 'y');

function toMeasureKey([, value, kilograms, grams, millilitres]: RegExpExecArray): string {
  const factor = grams || millilitres ? 1 : 1000;
  return `${Math.round(Number(value) * factor)}${kilograms || grams ? 'g' : 'ml'}`;
}

function createVariantToken(key: string, { 0: text, index: start }: RegExpExecArray): VariantToken {
  return { type: 'variant', key, text, start, end: start + text.length };
}

/** Reads a size, a spice level, a weight or a volume. Spellings of the same value get the same key. */
export function readVariant(text: string, start: number): VariantToken | null {
  const measure = matchAt(MEASURE, text, start);
  if (measure) return createVariantToken(toMeasureKey(measure), measure);
  const servingSize = matchAt(SERVING_SIZE, text, start);
  if (servingSize) return createVariantToken(`${servingSize[1]}인분`, servingSize);
  for (const [key, pattern] of OPTIONS) {
    const option = matchAt(pattern, text, start);
    if (option) return createVariantToken(key, option);
  }
  return null;
}
