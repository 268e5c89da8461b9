import { joinPatterns } from '../text/patterns';
import { PHONE } from './details';

/** Links, phone and account numbers, dates and times, whose digits are not prices. */
export const NON_PRICE_NUMBER = joinPatterns(
  [
    /https?:\/\/\S+/,
    PHONE,
    /\d{2,6}(?:-\d{2,8}){2,4}|1[568]\d\d-\d{4}|\d{9,}/,
    /20\d\d ?[년./-] ?\d{1,2} ?[월./-] ?\d{1,2}일?|20\d\d년|\d{1,2}월 ?\d{1,2}일|\d{1,2}[./]\d{1,2}\.? ?(?:\([월화수목금토일]\)|[월화수목금토일]요일)/,
    /\d{1,2}:\d\d(?![\d,.])|\d{1,2}시(?![금래])(?: ?\d{1,2}분)?|\d{1,2}(?:\.\d\d)? ?[ap]m\b/,
  ],
  'gi',
);

const COUNT_UNIT =
  '(?:개|팩|통|봉지?|병|세트|인분|그릇|마리|줄|판|장|명|분|박스|포기|모|packs?|portions?|servings?|boxes|pcs)';

/** Each alternative captures the closing quantity. */
export const STOCK_LIMIT = new RegExp(
  [
    `(?:한정 ?수량|한정|선착순|딱|남은 ?수량|잔여|재고|마감 ?수량|수량|limit(?:ed)?(?: to)?|only|max|qty)[ :]{0,3}(\\d{1,3})(?![\\d,.]\\d|\\d|[천만]) ?${COUNT_UNIT}?(?: ?(?:한정|만|left|available))?`,
    `(?:딱 ?|단 |오늘 |하루 |총 )?(\\d{1,4}) ?(?:${COUNT_UNIT} ?(?:만(?![가-힣])|선착순|마감|준비)|${COUNT_UNIT} ?(?:한정|남음|남았어요|only|left|available))(?: ?(?:판매|수량))?`,
    `(?:^|[ (])(\\d{1,3}) ?(?:한정|only|left|available)`,
  ].join('|'),
  'gi',
);
/** After a price, a bare count is the closing quantity: "잡채 7,000원 (20팩)". */
export const TRAILING_COUNT = /^[ ([/,:|-]{0,4}(\d{1,3})(?: ?(?:개|팩|통|봉|병|세트|그릇)[)\] ]{0,2}|[)\]]|[ |]{0,2})$/;

export const LIST_NUMBER =
  /^[^가-힣a-z\d]{0,6}(?:\d{1,3} ?(?:번[.)]?|[)\]]|[.:-](?!\d)|\.(?=\d[가-힣]{2}))|\d{1,2} (?=[가-힣]{2}))/i;

/** Labels on an item that are not part of its name. */
export const ITEM_LABEL =
  /(^|[^가-힣a-z])(?:품절|마감|완판|매진|sold ?out|신메뉴|신상|인기|추천|강추|베스트|(?:오늘의? ?|초)?특가|세일가?|할인가?|정상?가|판매가|가격|오늘만|한정|new|best|sale|was|now|price|\d{1,2}% ?(?:할인|off)?)(?![가-힣a-z])/gi;

/** Text before an amount that makes it a fee, a condition or an account rather than a price. */
export const NON_ITEM_NAME = joinPatterns(
  [
    /배[달송]|택배|퀵|최소|주문|입금|계좌|예금|은행|농협|국민|신한|뱅크|새마을|신협|우체국|문의|전화|연락|픽업|영업|적립|쿠폰|선불|충전|결제|합계|총액|보증금|포장비|용기|아이스팩|보냉|봉투|이상|미만|이하|주소|상품권|이벤트|구매|지역|추가 ?시/,
    /\b(?:deliver\w*|shipping|fee|minimum|orders?|account|bank|call|tel|pick ?up|total|over|under|deposit)\b/,
  ],
  'i',
);
/** Text after an amount that makes it a threshold or a discount. */
export const NON_PRICE_SUFFIX =
  /^ ?(?:이상|미만|이하|부터|넘|초과|(?:할인|추가|적립|쿠폰|상품권)(?!가| ?\d)|씩 ?할인|off\b|or more|minimum)/i;

/** A heading over dishes, not a dish. */
export const GROUP_HEADING =
  /^(?:(?:오늘의?|아래|이하|이상|위의?|모든|기본|전) ?)?(?:전 ?품목|품목|전부|모두|각|개당|팩당|[1한] ?팩|균일가?|밑?반찬|메뉴|메인|요리|(?:나물|국|찌개|탕|김치|볶음|조림|무침|젓갈)(?=[류들은는종반]|[^가-힣]|$)|마른|일품|코너|아무 ?거나|골라(?: ?담[기아]|서)?|짜리|종류|all|everything|each|sides?|dishes|soups|mains|items|menu|today's|[류들은는 /&·,]){0,8}$/i;

export const SIZE_ONLY =
  /^\(?(?:특?[대중소]자?|특|[大中小SML]|small|medium|large|regular|보통|곱빼기|순한맛|매운맛|반 ?(?:마리|포기|판)|한 ?(?:마리|포기|판)|[\d.]{1,5} ?(?:kg|g|ml|l|키로|인분?|개입?|마리|팩|장|줄|구))\)?$/i;

export const SENTENCE = /(?:(?<!마)요|죠|니[다당])(?![가-힣])|\b(?:we|is|are|you|thanks?|hello|please)\b/i;

/** A heading in the shop's own words: "전류", "유아반찬 (200g)". */
export const CATEGORY_LABEL = /(?:류|반찬|메뉴|코너|요리|이유식|유아식)(?: ?\([^()]*\))?$/;
/** A district with a delivery fee. */
export const DISTRICT_LABEL = /^[가-힣]{1,4}\d?(?<!우|봄|[규텐츠케])[동읍]$/;
/** Several sizes before as many prices: "잡채 (대/소) 9,000/5,000". */
export const SIZE_LIST = /\(([대중소](?:[/,] ?[대중소]){1,2})\)$/;

/** A price for several dishes: "모두 6,000원". */
export const SHARED_PRICE = /모두|전부|각|균일|[개팩]당|\b(?:all|each)\b/i;
/** A dish without a fixed price, with its name. */
export const MARKET_PRICE = /[^,/\d원]{0,40}(?:[시싯]가|시세|가격 ?(?:문의|변동|미정))(?![가-힣])/;

/** Precedes the price of "3팩 10,000원" and captures the count. */
export const BUNDLE_COUNT =
  /(?<!\d)([2-9]|[1-9]\d) ?(?:팩|개|가지|통|봉|for)(?:에| ?(?:구매|주문) ?시| ?묶음| ?골라서?)?[ :=]{0,3}$/;
export const PACK_SIZE_LABEL = /(?<![\d,])(?:[2-9]|\d\d) ?(?:팩|개|통|봉)(?! ?한정)/;

export const ORIGIN_LABEL = /^[^가-힣a-z\d]{0,6}(?:원산지(?: ?(?:표[시기]|안내))?|origin)[\])>】 :-]{0,4}/i;
export const ORIGIN_COUNTRY =
  /(?:국내?|수입|외국|원양|중국|미국|호주|러시아|일본|베트남|태국|브라질|칠레|페루|캐나다|멕시코|스페인|독일|노르웨이|뉴질랜드|제주)산(?![가-힣])/;

/** An allergen, an origin or a warning. */
export const DESCRIPTION = new RegExp(
  `포함|함유|들어[가갑있]|알[레러]르?[기지]|원산지|${ORIGIN_COUNTRY.source}\\)?$|매워요|맵지|contains`,
  'i',
);
export const DESCRIPTION_MARKER = /^[ㄴ└→:*-]/;

/** Information for customers, as opposed to a greeting or a heading. */
export const NOTICE_LINE =
  /^(?:※|📢)|공지|안내|픽업|배[달송]|택배|휴무|쉽니다|계좌|입금|예금주|\b(?:pick ?up|deliver\w*)\b/i;
export const CUTOFF_PHRASE =
  /마감(?! ?(?:세일|할인|특가))|주문[^,]{0,20}까지|까지[^,]{0,10}주문|\borders? (?:close|by)\b/i;
export const REMAINING_STOCK = /남[음았은]|잔여|재고|\d left\b/i;

/** Brackets or symbols on both sides of a label: "[볶음]", "=== 김치 ===". */
export const FRAMED_LABEL = /^[^가-힣a-z\d (].*[^가-힣a-z\d .,!?~^)]$/i;
/** A heading that names the post or a price instead of a kind of dish. */
export const NON_CATEGORY_HEADING =
  /^(?:(?:오늘|내일|금일|이번 ?주)의? ?(?:반찬|메뉴)|(?:today's )?menu|메뉴|각)$|\b(?:all|each)\b|요일|\d|모두|전부|균일|품목|아무|골라|짜리|[개팩]당|아래/i;
