import { joinPatterns, splitWords } from '../text/patterns';

/** Words that people attach to a dish or a quantity without a space. */
const ATTACHED_WORD = joinPatterns([
  /주[세셔시실십소이라삼쇼셈문]|줘|부탁|추가|신청|예약|할[게께래]|살[게께]|시[켜킬킵]|담아|챙겨|보내|가능/,
  /취소|변경|말고|대신|빼|바[꿔꿀꾸]|아니|배달|배송|픽업|포장|찾으|가지러|갖다|가져|방문|문앞|입금|감사|그리고/,
  /있|없|맛[있나난]|남[았은아]|품절|얼마|너무|진짜|정말|아직|조금|많이|먹|각|좀|씩|더(?!덕)/,
]);

/** Particles and polite endings that cannot be the next syllable of a dish name. */
const LONG_PARTICLE =
  /이?랑|하[고구]요?|이?[요용욤여염욥유예]|입니[다당더]|이에요|이구요|이고|으로|에서|이나|까지|정도|짜리|쯤/;
/** Particles that can also be part of a name, as 만 in 김치만두. */
const SHORT_PARTICLE = /[은는이가을를도만과와로에두]/;

export const PARTICLE = joinPatterns([LONG_PARTICLE, SHORT_PARTICLE], 'y');

/** A lookahead for the end of a Korean noun. */
export const NOUN_END = `(?=${SHORT_PARTICLE.source}?(?:[^가-힣]|$|${LONG_PARTICLE.source}|${ATTACHED_WORD.source}))`;

export const CONJUNCTION = /^(?:이?랑|하[고구]요?|[과와]|그리[고구]|글[고구]|및|and|plus)$/;

/** The particles that an order puts after a dish or a quantity, unlike those of "잡채가", "2개나" or "3개로". */
export const ORDER_PARTICLE = /^(?:[은는을를도두만]|이?[요용욤여염욥유예]|입니[다당더]|이에요|이구요|이고|짜리)$/;

/** Words that occur in item names ("엄마손 김치", "오늘의 국") but do not abbreviate them. */
export const STOP_WORDS = new Set(
  splitWords(`
    오늘 오늘의 내일 우리 엄마 할머니 이모 아이 아기 어린이 어른 가족 아침 점심 저녁 주말 집밥 반찬 메뉴 추가 포장 맛있는 매운 매콤
    매콤한 순한 수제 국산 국내산 옛날 시골 국물 양념 소스 고기 하고 이랑 with and the of day today house home fresh hot`),
);

/** A verb ending that closes a sentence or a subordinate clause. */
export const CLAUSE_ENDING =
  /(?:(?<![마필])요|[욤욥죠]|[세게께어아해네나까려][용여염유예]|니[다당더까꺼]|이소|[는은던인한운건]데예?|[어아해워라여나져돼와셔파가려]서|.[이거]라|지만|길래|려[고구]|더니|더라|겠다)$/;

/** Ends a phrase that says where, when or by whom: "운동 끝나고", "공학관으로", "동생이". */
export const ADVERBIAL_ENDING = /(?:[에로서고가이러때]|까지)$/;

/** Ends a phrase that says what a dish is for: "저녁에 먹을 잡채". */
export const PURPOSE_ENDING = /(?:먹을|먹일|드릴|보낼|가져갈|좋아하는|맛있는)$/;

/** An ending of a verb, an adverb or a noun with a particle, none of which names a dish. */
export const NON_NOUN_ENDING = /(?:[게히로에서해어아여워와겨려러다고면만데요가]|많이|까지|한테)$/;
