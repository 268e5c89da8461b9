import { joinPatterns } from '../text/patterns';
import { NOUN_END } from './grammar';

export type DetailType = 'phone' | 'doorCode' | 'amount' | 'time' | 'day' | 'address' | 'phoneSuffix';

export const PHONE = /(?:\+82[ .-]{0,2}0?|0)(?:1\d|2|[3-7]\d)[ .)ㅡ–-]{0,3}\d{3,4}[ .ㅡ–-]{0,3}\d{4}(?!\d)/;

const DOOR_CODES = [
  /(?:(?:공동 ?)?현관문? ?(?:비밀 ?번호|비번|번호)?|비밀 ?번호|비번|출입 ?번호|(?:door |gate )?code(?: is)?)[은는]?[ :]{0,3}(?:[#*종]|열쇠)? ?\d{3,8}(?![\d동호])(?: ?(?:[#*종]|열쇠)\d{0,8}){0,3}/,
  /[#*]\d{4,8}[#*]?|\d{4,8}[#*]|(?:보관함|사물함|택배함|[락라]커) ?\d{1,3}번?|\d{1,3}번 ?(?:보관함|사물함|택배함|[락라]커)/,
];

const AMOUNTS = [
  /(?:\d{1,3}(?:[,.]\d{3}){1,2}|\d{3,8}) ?(?:원|won)|₩ ?[\d,]{3,10}|(?:\d{1,3}[,.]\d|[1-9]\d?[05])00(?!\d| ?[동호개팩그gm])/,
  /(?:[\d.]{0,4}|[일이삼사오육칠팔구십]{1,2})[만천](?: ?[\d일이삼사오육칠팔구]{1,4}[천백]?){0,2} ?원/,
];

const TIMES = [
  /(?:\d{1,2}시? ?[~-] ?)?\d{1,2} ?시(?![금래레락켜킬킵])간?(?: ?반| ?\d{1,2} ?분)?/,
  /(?:열?[한두]|세|네|다섯|여섯|일곱|여덟|아홉|열) ?시(?![금래레락켜킬킵고면])간?(?: ?반| ?\d{1,2} ?분)?/,
  /\d{1,2}(?::\d\d)? ?[ap]m|\d{1,2}:\d\d|\d{1,2} o'?clock|\d{1,3}분/,
  /(?:at|by|around|after|before) \d{1,2}(?::\d\d)?(?: ?[ap]m)?(?![\d-])/,
];

/** A day other than today, or a repetition. */
export const DAY = joinPatterns([
  /(?:\d{1,2}월 ?)?\d{1,2}일(?![미차째])|(?<=^|[\d개팩요] )\d{1,2}\/\d{1,2}(?= ?(?:에|픽업|배달|주문|예약|\(?[월화수목금토일]))/,
  /(?:(?:다음|담|이번) ?주 ?)?[월화수목금토일](?:요일|욜)|내일 ?모레|낼 ?모레|내일|명일|모레|글피|(?<![가-힣])낼(?![가-힣]{2})/,
  /(?:다음|담) ?[주달날]|매[주일](?![가-힣])|격주|월수금|화목(?![가-힣])|(?:주말|명절|설날?|추석|연휴)(?:에| ?때| ?전)/,
  /\b(?:tomorrow|next week|(?:mon|tues|wednes|thurs|fri|satur|sun)day)/,
]);

const ADDRESSES = [
  /(?:\d{1,4}|[a-f가나다라비]) ?동 ?\d{3,4}(?: ?호(?![박두]))?|\d{1,4} ?동 ?\d{1,2}호|b?\d{3,4} ?호|\d{3,4}동/,
  /\d{1,4} ?[-ㅡ] ?\d{3,4}(?![\dg,])호?|\d{3}\/\d{3,4}호?|(?:지하 ?)?\d{1,2}(?:층|단지|차(?!돌))/,
  /[가-힣]{1,8}[로길] ?\d{1,4}(?:번?길 ?\d{1,4}(?:-\d{1,2})?|-\d{1,2}|번지)(?![\d개팩시])/,
  /[가-힣]{1,6}(?![으개팩걸거자짜달가나대소중기])[가-힣](?:대로|로|길) ?\d{1,4}(?=[ ,\n]|$)(?! ?[개팩통시])/,
  /[가-힣]{1,4}\d?[동리] ?\d{1,4}(?:-\d{1,4}|번지)/,
  /(?:apt|apartment|unit|room|building|bldg|suite)\.? ?#?\d{1,4}(?:-\d{1,4}|[a-z]\b)?/,
  /\d{1,5} [a-z]{2,15} (?:street|st|road|rd|avenue|ave)\b/,
];

/** Links, and numbers that count something other than dishes. Each is one unknown word. */
export const NON_QUANTITY = joinPatterns(
  [
    /https?:\/\/\S+/,
    /\d{1,2}번 ?(?:째|출구|게이트|버스)|[둘셋넷] ?다(?![가-힣])|(?:두|세|네) ?가지(?![가-힣]| ?\d)|1인당/,
    new RegExp(
      `\\d{1,4}(?:명|살(?:인데|이라)?|세(?!트)|개월|월분?|년|학년|반|명이서|명분|주일|주(?!먹)|일[차째]|등|가지|종류?|%|인 ?가[족구])째?${NOUN_END}`,
    ),
  ],
  'y',
);

/** Tried in order at the start of each token. */
export const DETAIL_PATTERNS: [DetailType, RegExp][] = [
  ['phone', joinPatterns([PHONE], 'y')],
  ['doorCode', joinPatterns(DOOR_CODES, 'y')],
  ['amount', joinPatterns(AMOUNTS, 'y')],
  ['time', joinPatterns(TIMES, 'y')],
  ['day', joinPatterns([DAY], 'y')],
  ['address', joinPatterns(ADDRESSES, 'y')],
  ['phoneSuffix', /\d{4}(?!\d| ?(?:개|팩|g|ml|그램))번?/y],
];

/** A district or building name, which belongs to the address that follows it. */
export const ADDRESS_WORD =
  /.[시구군읍동]$|아파트|빌라|빌딩|오피스텔|타워|타운|마을|맨션|주공|상가|하이츠|캐슬|파크|자이|래미안|푸르지오|힐스테이트|편한세상|더샵|.빌$|apt$/;
