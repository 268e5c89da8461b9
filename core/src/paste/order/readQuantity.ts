import { LIMITS } from '../../validation/limits';
import { findMatchEnd, matchAt, splitWords } from '../text/patterns';
import { NOUN_END } from '../vocabulary/grammar';
import type { QuantityToken } from './types';

/** The spellings at index i mean i + 1. */
const KOREAN_ONES = splitWords('하나|한나|한|항|일 둘|두|이 셋|세|석|삼 넷|네|넉|사 다섯|오 여섯 일곱 여덟|여덜 아홉');
const KOREAN_TENS = splitWords('열 스물|스무 서른 마흔 쉰');
const ENGLISH_NUMBERS = splitWords('one two three four five six seven eight nine ten eleven twelve');

/** 일곱 is tried first because 일 is also a numeral. */
const KOREAN_NUMBER = new RegExp(`(${KOREAN_TENS.join('|')})?(일곱|${KOREAN_ONES.join('|')})?`, 'y');
const ENGLISH_NUMBER = new RegExp(`(?:${ENGLISH_NUMBERS.join('|')})\\b`, 'y');
/** Korean numerals that are a quantity without a unit. */
const STANDALONE_NUMERAL = /(?:하나|한나|둘|셋|넷|섯|곱|덟|홉|열|스물)$/;
/** Sino-Korean numerals count only with these units: "이인분" and "일개", but not "이 통". */
const SINO_KOREAN_NUMERAL = /^[일이삼사오]$/;

const UNITS = '개|팩|펙|인분|세트|셋트|봉지|봉다리|그릇|박스|상자|접시|마리|포기|묶음|덩이|덩어리|조각|토막|공기';
/** Units that are also the first syllable of common words. */
const SHORT_UNITS = '[통봉병줄판장모단알쪽곽캔컵갸게걔계갱]|셋|ㄱㅐ';
const ENGLISH_UNITS =
  '(?:ea|pcs?|pk|p|x|(?:pack|order|portion|serving|bowl|tub|jar|container|set)s?|box(?:es)?)(?![a-z])';
const UNIT = new RegExp(` ?(${UNITS}|${ENGLISH_UNITS}|(${SHORT_UNITS}))`, 'y');

const UNCLEAR_NUMBER = /\d{1,3} ?[~-] ?\d{1,2}(?![\d번시])|\d[.,/]\d(?= ?[개팩통봉인])/y;
/** The spellings at index i mean i + 1 or i + 2. */
const KOREAN_RANGES = splitWords('한두 두세|두어|두서너 서너|세네 너댓|네다섯 대여섯');
const UNCLEAR_NUMERAL = new RegExp(`${KOREAN_RANGES.join('|')}|한 두|두 세|몇|여러|반`, 'y');
const UNCLEAR_WORD = new RegExp(
  `(?:어치|절반|반반|반|한 ?근|\\d근)${NOUN_END}|(?:half|few|couple|several|dozen)\\b`,
  'y',
);
const PREFIX = /(?:(각각?|each)|(총|합계|합쳐서?|합해서|[이요]렇게|total)|[x×*]) ?/y;
const EACH_SUFFIX = / ?(?:씩|식(?![가-힣])|식(?=요|주)|each\b|of each\b)/y;
const WORD_END = new RegExp(NOUN_END, 'y');

/** A larger number without a unit is more likely a room number or a weight. */
const MAX_QTY_WITHOUT_UNIT = 50;

type Count = { qty: number | null; unit: string; end: number };
/** Returns the end of the item name or abbreviation at `start`, or `start` itself when there is none. */
type FindItemEnd = (start: number) => number;

function readUnit(text: string, start: number, findItemEnd: FindItemEnd): Pick<Count, 'unit' | 'end'> {
  const [match = '', unit = '', shortUnit] = matchAt(UNIT, text, start) ?? [];
  const end = start + match.length;
  if (unit === '' || matchAt(WORD_END, text, end)) return { unit, end };
  const nextItemEnd = findItemEnd(end);
  const startsItemName = findItemEnd(end - unit.length) >= Math.max(end + 1, nextItemEnd);
  const startsOtherWord = shortUnit !== undefined && nextItemEnd === end;
  return startsItemName || startsOtherWord ? { unit: '', end: start } : { unit, end };
}

function readUnclearCount(text: string, start: number, findItemEnd: FindItemEnd): Count | null {
  const rangeEnd = findMatchEnd(UNCLEAR_NUMBER, text, start);
  if (rangeEnd !== null) return { qty: null, ...readUnit(text, rangeEnd, findItemEnd) };
  const numeralEnd = findMatchEnd(UNCLEAR_NUMERAL, text, start);
  const suffix = numeralEnd === null ? null : readUnit(text, numeralEnd, findItemEnd);
  if (suffix?.unit) return { qty: null, ...suffix };
  const wordEnd = findMatchEnd(UNCLEAR_WORD, text, start);
  return wordEnd === null ? null : { qty: null, unit: '', end: wordEnd };
}

function readDigitCount(text: string, start: number, findItemEnd: FindItemEnd): Count | null {
  const digitRun = matchAt(/\d+/y, text, start)?.[0];
  if (!digitRun) return null;
  // The last digit of "잡채23색나물1" starts the next item.
  const lastDigitStart = start + digitRun.length - 1;
  const digits =
    lastDigitStart > start && findItemEnd(lastDigitStart) > lastDigitStart ? digitRun.slice(0, -1) : digitRun;
  const { unit, end } = readUnit(text, start + digits.length, findItemEnd);
  const qty = Number(digits);
  return { qty: qty >= 1 && qty <= (unit ? LIMITS.lineQty : MAX_QTY_WITHOUT_UNIT) ? qty : null, unit, end };
}

function getNumeralValue(numerals: string[], spelling = ''): number {
  return numerals.findIndex((spellings) => spellings.split('|').includes(spelling)) + 1;
}

function readKoreanCount(text: string, start: number, findItemEnd: FindItemEnd): Count | null {
  const [numeral, tens, ones] = matchAt(KOREAN_NUMBER, text, start) ?? [];
  if (!numeral) return null;
  const { unit, end } = readUnit(text, start + numeral.length, findItemEnd);
  if (SINO_KOREAN_NUMERAL.test(numeral) && unit !== '인분' && unit !== '개') return null;
  if (!unit && !(STANDALONE_NUMERAL.test(numeral) && (matchAt(WORD_END, text, end) || findItemEnd(end) > end)))
    return null;
  return { qty: 10 * getNumeralValue(KOREAN_TENS, tens) + getNumeralValue(KOREAN_ONES, ones), unit, end };
}

function readEnglishCount(text: string, start: number, findItemEnd: FindItemEnd): Count | null {
  const word = matchAt(ENGLISH_NUMBER, text, start)?.[0];
  if (!word) return null;
  return { qty: getNumeralValue(ENGLISH_NUMBERS, word), ...readUnit(text, start + word.length, findItemEnd) };
}

/** findItemEnd keeps the first syllable of an item, as in "2통마늘장아찌", from being read as a unit. */
export function readQuantity(text: string, start: number, findItemEnd: FindItemEnd): QuantityToken | null {
  const [prefix = '', eachPrefix, totalPrefix] = matchAt(PREFIX, text, start) ?? [];
  const countStart = start + prefix.length;
  const count =
    readUnclearCount(text, countStart, findItemEnd) ??
    readDigitCount(text, countStart, findItemEnd) ??
    readKoreanCount(text, countStart, findItemEnd) ??
    readEnglishCount(text, countStart, findItemEnd);
  if (!count) return null;

  const eachSuffixEnd = findMatchEnd(EACH_SUFFIX, text, count.end);
  const end = eachSuffixEnd ?? count.end;
  const undistributedScope = totalPrefix ? 'total' : 'single';
  const scope = eachPrefix || eachSuffixEnd !== null ? 'each' : undistributedScope;
  return { type: 'quantity', qty: count.qty, unit: count.unit, scope, text: text.slice(start, end), start, end };
}

/** Returns both ends of a range such as "2~3개" or "두세 개", and otherwise the one likely quantity. */
export function listLikelyQtys({ qty, text }: QuantityToken): number[] {
  if (qty !== null) return [qty];
  const [, ...bounds] = /([1-9]\d*) ?[~-] ?([1-9]\d*)/.exec(text) ?? [];
  if (bounds.length > 0) return bounds.map(Number);
  const lowerBound = KOREAN_RANGES.findIndex((spellings) => new RegExp(spellings).test(text.replace(/ /g, ''))) + 1;
  return lowerBound > 0 ? [lowerBound, lowerBound + 1] : [1];
}
