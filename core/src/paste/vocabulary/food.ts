import { joinPatterns, splitWords } from '../text/patterns';

/** The last part of a dish name, which says how it is cooked or served. */
const DISH_TYPES = new Set(
  splitWords(`
    볶음 조림 무침 찌개 찌게 김치 나물 구이 튀김 말이 절임 장아찌 짱아찌 젓갈 생채 냉채 겉절이 전골 볶이 부침 부침개 강정
    자반 부각 샐러드 도시락 덮밥 김밥 국수 냉면 만두 까스 가스 갈비 불고기 잡채 게장 소박이 두루치기 주물럭 스테이크 세트
    초무침 볶음밥 국밥 컵밥 꼬치 정식 백반 수육 산적 완자 피클 스프 수프 카레 쌈 국 탕 전 죽 찜 밥 젓 묵 떡
    soup stew salad rice kimchi pancake noodles dumplings roll bowl box lunchbox curry cake`),
);

const PROTEINS = splitWords(`
  소 소고기 쇠고기 한우 돼지 돼지고기 고기 돈육 제육 닭 닭가슴살 오리 차돌 삼겹 삼겹살 우삼겹 목살 등갈비 사골 햄 스팸
  소시지 소세지 비엔나 베이컨 치킨 계란 달걀 메추리알 두부 순두부 유부 어묵 오뎅 맛살 멸치 갈치 꽁치 삼치 참치
  고등어 가자미 조기 굴비 코다리 동태 명태 황태 북어 생태 대구 연어 장어 전어 임연수 병어 아귀 생선 오징어 낙지 문어
  주꾸미 쭈꾸미 새우 꽃게 꼬막 바지락 홍합 전복 골뱅이 우렁 다슬기 굴 명란 창난 날치알 해물 진미채 쥐포
  beef pork chicken fish tofu egg squid anchovy seafood shrimp tuna`);

const VEGETABLES = splitWords(`
  미역 미역줄기 다시마 파래 매생이 톳 김 배추 양배추 알배추 봄동 얼갈이 열무 총각 알타리 무 갓 파 쪽파 대파 양파 마늘
  마늘쫑 마늘종 부추 오이 노각 가지 호박 감자 고구마 고구마순 고구마줄기 당근 연근 우엉 도라지 더덕 고사리
  시금치 콩나물 숙주 미나리 깻잎 고추 꽈리 버섯 느타리 표고 새송이 팽이 시래기 우거지 냉이 달래 쑥 아욱 근대
  곤드레 취 유채 머위 두릅 상추 브로콜리 토란 도토리 청포 콩 팥 녹두 땅콩 호두 견과 아몬드 들깨 옥수수 매실 토마토 야채
  채소 과일 묵은지 비름 명이 곰취 죽순 청경채 쑥갓 흑임자 곤약 비지 현미 잡곡 오곡 radish cucumber cabbage spinach potato`);

const SEASONINGS = splitWords('된장 간장 고추장 양념 소금 초 치즈 마라 로제 크림 마요 버터');
const NAME_MODIFIERS = splitWords('모둠 모듬 훈제 숯불 직화 바싹 궁중 잔 건 애 단 물 백 맛 동 알 채 순 장');

/** Dishes whose names are not an ingredient and a dish type. */
const OTHER_DISHES = splitWords(`
  깍두기 동치미 섞박지 석박지 오이지 단무지 무말랭이 육개장 닭개장 청국장 강된장 쌈장 콩장 새우장 동그랑땡 보쌈 족발 편육 순대
  닭발 곱창 육회 탕수육 짜장 짬뽕 우동 라면 쫄면 수제비 식혜 수정과 약식 약과 송편 누룽지 함박 파스타 샌드위치 오므라이스
  닭볶음탕 찜닭 떡갈비 떡볶이 고추장아찌 요거트 후라이 리조또 버거 주스 콜라 사이다 커피
  잡채 수육 japchae bulgogi bibimbap kimbap gimbap tteokbokki mandu galbi`);

const FOOD_WORDS = new Set([
  ...DISH_TYPES,
  ...PROTEINS,
  ...VEGETABLES,
  ...SEASONINGS,
  ...NAME_MODIFIERS,
  ...OTHER_DISHES,
]);
const MAX_FOOD_WORD_LENGTH = 10;

const LONG_FOOD_WORDS = [...FOOD_WORDS].filter((word) => /^[가-힣]{2}/.test(word));
/** Matches the longest food word, or else one character. */
const NAME_SEGMENT = new RegExp(
  `${LONG_FOOD_WORDS.sort((left, right) => right.length - left.length).join('|')}|[a-z]+|\\d+종?|.`,
  'g',
);

/** Common words that end like a dish (오전, 한국, 집밥), and syllables that are food only inside a name. */
const NON_DISH_WORD = joinPatterns([
  /[오이예완안운충직사대그기저근시분일녁심마금좀착발감]전$/,
  /[한미중외결약전천체]국$/,
  /(?:집|저녁|점심|아침)밥$|설탕$/,
  /^[전장소동채알백물갓맛순초잔건애단취]+$/,
]);
const PERSONAL_NAME = /^[김이박최정강조윤장임한오서신권황안송류홍].국$/;

/** Dishes that are also the first part of other dishes. */
const WHOLE_DISH = /^(?:김치|깍두기|잡채|순대|만두|갈비|수육|보쌈|불고기|돈까스)$|.[국탕전죽찜밥젓]$/;
/** What an item's name can add to a dish without making it another dish. */
const SAME_DISH_SUFFIX = /^(?:갈|물|도시락|세트|정식|덮밥|백반)?(?![가-힣])/;

/** Each group lists interchangeable parts of a dish name. */
export const SYNONYM_GROUPS = splitWords(`
  계란/달걀 소고기/쇠고기 돼지고기/돼지/돈육 어묵/오뎅 뭇국/무국 북엇/북어 순댓국/순대국 만둣국/만두국
  배춧국/배추국 김칫국/김치국 시래깃국/시래기국/시락국 닭볶음탕/닭도리탕 진미채/오징어채/일미 부추/정구지
  겉절이/겉저리 카레/커리 샐러드/사라다 소시지/소세지 콩자반/콩장 무생채/무우생채/무채
  총각김치/총각무김치/알타리김치/알타리 모둠/모듬 아귀/아구 깍두기/깍뚝이/깍대기 세트/셋트 수프/스프 조림/졸임
  볶음/보끔 떡볶이/떡보끼 코다리/코달이 장아찌/장아치 소불고기/소고기불고기 시금치나물/시금치무침 숙주나물/숙주무침
  나물무침/나물볶음/나물 젓갈/젓 창난/창란 la/엘에이 알장조림/알조림 계란장조림/계란조림 감자채/감자
  황태채/황태/북어채 무말랭이무침/무말랭이 고들빼기김치/고들빼기 미역줄기볶음/미역줄기/미역줄거리
  진미채볶음/진미채무침/진미채 오이소박이/오이김치 함박스테이크/함박 녹두빈대떡/녹두전/빈대떡 삼색/3색 오색/5색
  동태전/명태전 고구마줄기/고구마순 공깃밥/공기밥 달래간장/달래장 무조림/무우조림 무나물/무우나물 탕수육/탕수
  청국장찌개/청국장 황태국/북엇국/북어국 돈까스/돈가스/돈카츠 소박이/소배기 kimbap/gimbap`).map((group) =>
  group.split('/'),
);

/** Splits a dish name wherever the split cuts no food word: 우렁된장찌개 gives 우렁, 된장 and 찌개. */
export function splitDishName(name: string): string[] {
  return name.match(NAME_SEGMENT) ?? [];
}

/** Customers omit the middle of 고등어무조림 or 우엉채조림, but not that of 감자갈치조림 or 오징어채볶음. */
export function canOmitNamePart(mainIngredient: string, part: string): boolean {
  if (/^실?[채순]$/.test(part)) return VEGETABLES.includes(mainIngredient);
  return ![...PROTEINS, ...OTHER_DISHES].some((food) => food.length > 1 && part.includes(food));
}

/** Returns true when `part` is a dish of its own and the item is another dish: 김치 in 김치찌개, 순대 in 순대국. */
export function isDifferentDish(part: string, itemName: string): boolean {
  const partStart = itemName.lastIndexOf(part);
  if (partStart === -1 || !WHOLE_DISH.test(part)) return false;
  return !SAME_DISH_SUFFIX.test(itemName.slice(partStart + part.length));
}

/** An item named only "멸치" or "순두부" is also ordered as 멸치볶음 or 순두부찌개. */
export function listImpliedNames(name: string): string[] {
  const isMainIngredient = name.length > 1 && (PROTEINS.includes(name) || VEGETABLES.includes(name));
  return isMainIngredient ? splitWords('볶음 무침 나물 조림 구이 찌개').map((dishType) => name + dishType) : [];
}

/** Returns true for a word that needs an ingredient before it: 볶음, but not 잡채, which is also a dish on its own. */
export function isDishType(word: string): boolean {
  return DISH_TYPES.has(word) && !OTHER_DISHES.includes(word);
}

/** Returns the longest dish type that ends `name` and is shorter than it. */
export function findDishType(name: string): string | null {
  for (let start = Math.max(1, name.length - MAX_FOOD_WORD_LENGTH); start < name.length; start++) {
    if (DISH_TYPES.has(name.slice(start))) return name.slice(start);
  }
  return null;
}

/** Returns true when `word` consists only of food words, so it is a correctly spelled dish or ingredient. */
export function isKnownFood(word: string): boolean {
  const wordEnds = [0];
  for (let end = 1; end <= word.length; end++) {
    if (wordEnds.some((start) => FOOD_WORDS.has(word.slice(start, end)))) wordEnds.push(end);
  }
  return word !== '' && wordEnds.at(-1) === word.length;
}

export function isFoodName(word: string): boolean {
  if (/^[a-z]/.test(word)) return FOOD_WORDS.has(word);
  if (NON_DISH_WORD.test(word)) return false;
  return isKnownFood(word) || (findDishType(word) !== null && !PERSONAL_NAME.test(word));
}
