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

/** Words that can stand next to a dish or a quantity without changing its meaning. */
const FILLER_WORDS = new Set(
  splitWords(`
    저 전 제 나 저희 우리 울 오늘 금일 이번 요번 사장님 사장 언니 이모 이모님 사모님 쌤 안녕 네 넵 예 아 앗 참 아참 음 오 와 혹시
    그럼 그러면 그냥 걍 일단 우선 먼저 또 다시 더 좀 쫌 딱 꼭 역시 같이 함께 모두 전부 다 각 각각 씩 추가 주문 예약 신청 수량
    메뉴 반찬 거 것 걸 꺼 짜리 사이즈 포장 이렇게 요렇게 빨리 얼른 미리 아직 지금 바로 이따 잘 간단히 맛있는 맛난 맛보기 그 이거
    a an the of i me my we us please pls plz also just more extra another order orders size too for get have want like
    take add hi hello hey your any some`),
);

/** Everyday words that occur in item names ("엄마손 김치", "오늘의 국") but do not abbreviate them. */
const EVERYDAY_WORDS = new Set(
  splitWords(`
    오늘의 내일 엄마 할머니 아이 아기 어린이 어른 가족 아침 점심 저녁 주말 집밥 매운 매콤 매콤한 순한 수제 국산 국내산 옛날 시골
    국물 양념 소스 하고 이랑 with and day today house home fresh hot`),
);

/** Things that are counted in a message but are not dishes. */
const NON_DISH_NOUNS = new Set(
  splitWords(`
    젓가락 나무젓가락 숟가락 수저 포크 봉투 봉지 비닐 쇼핑백 아이스팩 보냉백 가방 용기 영수증 아이 애 애들 아들 딸 식구 어른 질문 문의
    부탁 chopsticks spoons forks bags kids people`),
);

const TRAILING_PARTICLE = /(?:에[는도]|으로|이?랑|이?요|[은는이가을를도만로에엔두])$/;

function hasWord(words: Set<string>, word: string): boolean {
  return words.has(word) || words.has(word.replace(TRAILING_PARTICLE, ''));
}

export function isFillerWord(word: string): boolean {
  return hasWord(FILLER_WORDS, word);
}

export function isEverydayWord(word: string): boolean {
  return EVERYDAY_WORDS.has(word) || (FILLER_WORDS.has(word) && word !== 'a');
}

export function isNonDishNoun(word: string): boolean {
  return hasWord(NON_DISH_NOUNS, word);
}

/** A verb ending that closes a sentence or a subordinate clause. */
export const CLAUSE_ENDING =
  /(?:(?<!마)요|[욤욥죠]|[세게께어아해네나까려][용여염유]|니[다당더까꺼]|이소|[는은던인한]데예?|[어아해워라여나져돼]서|.이라|지만|길래|더니|더라)$/;

/** An ending of an adverb, a verb stem or a noun with a locative particle, none of which names a dish. */
export const NON_NOUN_ENDING = /(?:[게히이로에서해어아여워와겨려러내놔둬다고면씩빼싸써춰눠쯤]|까지|한테)$/;
