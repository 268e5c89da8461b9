import { joinPatterns } from '../text/patterns';

/** The customer asks for something. */
export const REQUEST = joinPatterns([
  /주[세셔][요용여유염욤]|주세|주십|주이소|주소|주셈|주삼|주쇼|주라|주시[고구면겠와]|주실|(?<!끝내)줘|부탁|[할살][게께래]|시[킬킵]|시켜[요봅볼]/,
  /(?:주문|신청|예약|추가|구매)(?:이?[요용여]|입니| ?(?:합니|해[요용봅볼]|드[려립릴]|넣|하고 ?싶|하려|하겠)|(?![가-힣]| 가능))|먹어 ?볼|찜(?:이?요|합|해)/,
  /\b(?:please|pls|plz|i'?d like|would like|i'?ll (?:have|take|get)|want|need|(?:can|could|may) (?:i|we) (?:get|have|order))\b/,
]);

/** May be a request, in words that REQUEST does not list. */
export const WISH =
  /싶[어습네은]|원[해합]|필요|남겨|담아|챙겨|빼 ?[놔놓둬]|(?:^| )주[^셔셨신말방인문]|먹을[래라]|입니다/;

export const HESITATION = /고민 ?(?:중|되|이|돼)|[살할킬]까(?![요용여유])|[살할킬]걸|싶다|주문하려다|생각 ?중/;

export const QUESTION = joinPatterns([
  /\?|(?:[^하]나|[인한은운된는건떤짠]가|[을될할일울실]까|는지)[요용여유]?$|[습됩입합]니[까꺼]$|능교$|죠$|궁금|문의/,
  /(?:^| )(?:뭐|뭔|언제(?!나)|어디|얼마(?![ 나]))[^\n]{0,12}[가예에나와돼해어]요/,
  /^(?:is|are|do|does|how|what|when|where|which)\b/,
]);
/** A question about a dish, as opposed to a polite order. */
export const INFORMATION_QUESTION =
  /얼마|몇|며칠|언제|어떻게|어때|어떤|어느|보관|[둬려]도 ?[되돼]|충분|어디|뭐|무슨|왜|맞[나죠지는으]|들어[가갔간]|\b(?:how|what|when|which)\b/;
/** With a quantity, this question is a polite order: "2개 가능할까요?". */
export const PERMISSION_QUESTION =
  /가능|수 ?있|(?:주문|예약|추가|구매)할|받을|될까|되나|돼요|되죠|되요|될런|될지|됩니|되는지|되겠/;

/** May add a dish to an order: "멸치볶음도 되나요?". */
export const ADDITION_QUESTION = /도 ?(?:추가 ?|주문 ?)?(?:되나|될까|가능)/;

export const LATER_TIME = /다음[에엔번]|담[에엔]|다음 ?주|담주|나중에|\bnext\b/;
/** Dates a clause before or after this order. */
export const OTHER_TIME = joinPatterns([
  /(?:어제|어젠|그저께|그제|지난|저번|접때|예전|요전)(?!.?처럼)|\b(?:yesterday|last)\b/,
  LATER_TIME,
]);
/** Asks for something about a dish, not for the dish: "잡채 자주 해 주세요". */
export const MENU_SUGGESTION = /자주|또 ?해|[도좀] ?해 ?주|만들어|올려|팔아|알려|메뉴에|레시피|사진|가격/;
/** Counts dishes that the customer does not buy. */
export const QUOTE_OR_GIFT = /견적|단가|서비스로|덤으로/;
/** With OTHER_TIME, asks for the paperwork of an earlier order. */
export const RECEIPT_REQUEST = /영수증|계산서|명세서|내역/;
/** Starts a new clause even without punctuation. */
export const CLAUSE_OPENER =
  /^(?:오늘[은도]|이번[엔에]|근데|그런데|그럼|참$|아참|혹시|어제|지난|저번|항상|늘$|총$|계좌|배달비|today|but$)/;

/** Reports an earlier purchase. */
export const PAST_PURCHASE = joinPatterns([
  /먹었|먹였|묵었|받았|샀|사 ?[갔간온]|시켰|시킨|왔|빠졌|빠져|맛있었|맛났|비웠|해치|순삭|뚝딱|드셨|주문(?: ?안 ?)?(?:했|한|드렸|하신)|신청했|누락|도착했/,
  /\b(?:was|were|loved|enjoyed|ordered|received|got|had|ate)\b/,
]);
export const PRAISE =
  /맛(?:있[어었네더습음던]|나[요네]|났|집|잇)|마시[써쪄]|존맛|꿀맛|최고|짱|일품|예술|강추|비주얼|실화|인정|군침|잘 ?먹었/;
/** Comments on a dish. */
export const REMARK = joinPatterns([
  PRAISE,
  /맛[있나난이없도]|대박|좋|잘 ?[먹드]|기대|감사|고[맙마]|덕분|추천|아쉽|아쉬|도둑|생각|[았었였했웠졌]/,
  /[짜달셔써]요|매워|싱거|질[겨기]|[네군]요|더라|던데|\b(?:love|delicious|great|amazing|good|thanks?|looks?)\b/,
]);

/** A greeting, a copula or a loosely spelled request, any of which can close an order. */
export const ORDER_CLOSING =
  /^(?:감사|고[맙마]|수고|뵐|부탁|주문|신청|예약|추가|주새|사[겠오달]|받을)|(?:입니다|임다|[이랑]요|이에요|예요)$/;
/** Ends a review or a story, but not an order, nor "입금했어요" or "늦었네요" after one. */
export const NARRATIVE_ENDING =
  /^(?!입금|이체|송금|결제|늦|깜[빡박]).*(?:[았었였했졌렸놨뒀봤줬셨][어습네는더]|맛있[어네더습]|최고|(?:.[네군]요?|[어아해]서|던데요?|지만|길래)$)/;

/** Only the shop writes these. */
export const NOTICE = joinPatterns([
  /(?:공지|안내|알림)(?:사항)?(?:[\])>:】]| ?드[립려]|입니| ?말씀|[^가-힣]{0,4}$)|댓글 ?(?:주세|달아|남겨)|고객님|회원님|여러분|선착순 ?\d|\d ?[개팩통] ?한정|까지입니다|휴무(?:입|합)|쉽니다/,
  /(?:품절|마감|완판|매진|소진)(?:$|[^가-힣]{2}|[,!.~\n]|입니|이에|이예| ?(?:되었[습어]|됐[습어]|됩|합니|했[습어]|할게|임박))/,
  /[\d개팩통봉분나][이만씩]? ?(?:밖에 안 )?(?:남았|남아|남음)|남은 ?(?:수량|반찬|메뉴)|잔여|재고 ?(?:현황|:)/,
  /주문 ?(?:받[습아고]|해 ?주[신셔]|주[신셔]|하세요|하신|하실|감사)|접수 ?(?:되|됐|했|완료|합|요|입)|서두르|서둘러 ?주|맞으시/,
  /(?:오늘|내일|금일|요일)의? ?(?:메뉴|반찬) ?[:\n\]>](?![^]{0,30}[가-힣] ?\d{1,2}(?![\d,.]))|많은 ?(?:주문|이용|관심)|(?:할인|행사|세일|판매) ?(?:합니|중입|들어)/,
  /출발(?:합니|했습)|준비 ?(?:했|하겠|해 ?[드둘두놓놨]|되었|됐|할게)|나왔습|입고(?:되|됐)|찾아 ?가세요|(?:메뉴|반찬) ?(?:입니다|올[려립]|나[갑왔])/,
  /\b(?:notice|(?:is|are) sold out|sold out[,.!]|\d (?:\w{1,10} ){0,3}left|orders? (?:close|are closed)|we(?: are|'re) closed)/,
]);
/** The shop writes these when it answers an order, but a customer might too. */
export const POSSIBLE_NOTICE = joinPatterns([
  /주문 ?해? ?주세요|(?:주문|예약|[\d개팩]) ?확인 ?(?:되었|됐|했|완료)|[\d개팩] ?(?:챙겨|갖다|가져다|배달해|빼)? ?(?:드[릴리립]|[둘놓]을?게)/,
  /[\d개팩] ?(?:추가로? |더 |주문 )?가능(?:합니다|하세요)|(?<!사장|이모|사모)님 [^\n]{0,60}원 ?(?:입니다|이에요)|맛있게 드세요/,
]);

/** Cancels or replaces an earlier order, whatever else the message says. */
export const CHANGE = joinPatterns([
  /취소|ㅊㅅ|캔슬|물[러릴]|철회|환불|(?<!(?:주소|번호|비번|닉네임)[가이]? ?)변경|정정|교[체환]|조정|바[꿔꿀꾸꿉까][^치]|수정(?:해|할|합|요| ?부탁| ?가능)|줄여|줄일[게께]|늘[려릴]|미[뤄룰]|[대중소]자?에서 ?[대중소]자?으?로|없던 ?걸|잘못 ?(?:적|썼|주문|올|눌|말|보)/,
  /(?<!\d)\d{1,2}[개팩]? ?(?:→|[-=]>|에서) ?\d{1,2}(?![\d시:])|안 ?(?:할[게께래]|살[게께]|하겠)|(?:주문|아까)[^\n]{0,12}(?:빼|못 ?[받가갈찾])/,
  /\b(?:cancel\w{0,4}|change|switch|swap|replace|instead|remove|make (?:it|that)|never ?mind|after all|scratch)\b/,
]);
/** In a message without dishes, changes where, how or whether an earlier order is received. */
export const HANDOVER_CHANGE = joinPatterns([
  /(?:아까|방금|앞서|했는데)[^\n]{0,12}(?:배달|배송|픽업|포장)으?로 ?(?:해|할|부탁|받|가능)/,
  /주소[가를]? ?(?:바뀌|바껴|바꼈|변경)|(?:못|안) ?(?:가|갈|받|찾)[^\n]{0,4}(?:것 ?같|거 ?같|듯|겠)/,
]);
/** Withdraws the dish or quantity that it follows. */
export const NEGATION =
  /^(?:말[고구]|대신|빼|뺄|뺍|제외|아니[고라구]|안 ?(?:주|해|할|받|먹을|보내|갖|가져|넣)|(?:주|보내|넣|하)지 ?[마말]|필요 ?없|됐|괜찮[아습]|패스|그만|x$)/;
export const SELF_CORRECTION = /^(?:아니|아니다|아뇨|아니아니|아니면|또는|혹은|이나|or|actually)$/;
/** Refers to an order that was already placed. */
export const EARLIER_ORDER = /아까|방금|앞서|위에|주문한|시킨|했는데|\bearlier\b/;

export const CONDITION =
  /(?:[^냉당라쫄소밀러시]면|(?:[있없]으|가능하)시면|이라면|경우|(?:품절|소진|가능)시)[은요에엔]?$|^(?:[있없]음|안됨|if|unless|otherwise)$/;
/** Makes a condition one about the order, unlike "밥이랑 먹으면 맛있겠어요". */
export const ORDER_CONDITION = joinPatterns([
  /있[으다]|없[으다]|남[았으]|되면|된다|품절|소진|마감|매우|맵|가능|모자|부족|이면|[a-z]/,
  REQUEST,
  CHANGE,
]);
/** Has the form of a condition but is only polite: "주시면 감사하겠습니다". */
export const POLITE_CONDITION = /(?:주시|주셨으|주심|하시|했으|드리|하|가|내)면 ?(?:감사|고맙|좋|됩|돼|되|될)/;
/** What follows a condition about the handover rather than about the dishes. */
export const HANDOVER =
  /문 ?앞|경비|현관|택배함|문고리|전화|문자|연락|톡|알려|벨|노크|입금|계좌|[놓두]고|놔|갈[게께]|찾으|가지러|\d ?시|\b(?:call|text|door|leave)\b/;

/** Orders by pointing at another order. */
export const REFERENCE = joinPatterns([
  /^저[도두]요|똑같이|동일하게|같은 ?(?:걸|거|것)|던 ?(?:걸로|거로|것으로|대로)|(?:먹|하|시키|가)던 ?[거것]|평소(?:대로|처럼) ?[주부보]|(?:번|주|어제)처럼 ?(?:주|부탁|해)|아무 ?거나|알아서|골고루|종류별/,
  /\b(?:same as|the usual|me too)\b/,
]);

/** Stands in for a quantity. */
export const VAGUE_AMOUNT =
  /조금|쪼금|쬐끔|약간|많이|넉넉|적당|듬뿍|잔뜩|왕창|남은|남는|있는 ?(?:거|대로|만큼)|만큼|인원|전부|몽땅|(?:^| )다 ?주|\b(?:some|lots?|all|rest)\b/;

/** Multiplies the quantities before it: "2개씩 3집", "이렇게 2세트". */
export const MULTIPLIER =
  /(?:씩|[이요]렇게) ?(?:[2-9]|\d\d|[두세네]|다섯) ?(?:집|가구|명|사람|군데|곳|세트|셋트|묶음|일치)/;

export const HEAD_COUNT = /(?:\d|[한두세네섯곱덟홉열]) ?(?:명|사람|식구)(?![란태])/;

/** A request about preparation, which makes the food word before it an ingredient and not an order. */
export const PREPARATION =
  /^(?:빼|넣지|없이|많이|적게|조금|넉넉|듬뿍|따로|덜|안 ?[맵짜달]|[맵짜달][지게]|싱겁게|잘라|썰어|[잘푹]? ?익[은혀])/;

/** Follows a food that the customer only talks about: "삼겹살 구워 먹으려고요". */
export const SMALL_TALK =
  /^(?:구워|끓[여이일]|삶|비벼|싸[서려먹]|해 ?먹|먹[으을고어는기]|곁들|좋아|싫어|알[러레]|못 ?먹|안 ?먹|하[려는기]|할 ?거|만들|넣[어고으])/;

/** Worth keeping in the memo. */
export const MEMO = joinPatterns([
  /문 ?앞|경비|현관|택배함|문고리|벨|노크|전화 ?[주부줘]|문자|연락 ?[주부줘]|부재|젓가락|숟가락|수저|봉투|아이스|보냉|영수증|카드|현금|입금|이체|선불|적립|차감/,
  /빼|넣[어지]|없이|적게|많이 ?[주줘담부]|넉넉|따로|덜 |[맵짜달][지게]|싱겁게|잘라|썰어|익은|오전|오후|아침에|점심|저녁[에때 ]|퇴근|늦게|일찍/,
  /\b(?:door|bell|leave|call|too spicy|without|no|less|paid|cash|card|noon|evening)\b/,
]);

export const FULFILMENT_WORDS = {
  delivery:
    /배[달딜송](?![비료])|베달|(?:갖|갔|갇|가져|가저)다(?! ?(?:드[리릴려]|주려|주게|줄 ?[거꺼]|먹))|문 ?앞|(?:집|현관) ?앞|경비실|문고리|택배|\bdeliver\w{0,3}|\bdrop (?:\w{1,5} )?off/g,
  pickup:
    /[픽핔]업|픽 업|(?:찾으|가지|받으|사)러|찾[아으]? ?[갈가감]|찾을[게께]|가져 ?(?:갈[게께]|가겠|갑니)|방문|들[를릴르러려리][게께겠서러]?|(?:매장|가게|직접) ?(?:에서 ?)?(?:수령|받을)|테이크 ?아웃|\bpick(?:ing)?[ -]?(?:\w{1,5} )?up|\bcollect/g,
};
/** Count only when the message has none of FULFILMENT_WORDS. */
export const FULFILMENT_HINTS = {
  delivery:
    /(?:호|집|실|사|소)으?로 ?(?:보내|부탁)|[\d개팩통나씩] ?보내 ?[주줘]|(?:^|[ 에])(?:놔|놓아|걸어) ?(?:주|줘|두|둬)|[놓두]고 ?가|배[달송][비료] ?(?:포함|까지)|\b(?:my|the) door/,
  pickup:
    /(?:^|[^나어])(?:갈[게께]|가겠|갑니[다더])|(?<!(?:따로|개별|선물|진공|각각) ?)포장(?:이?요|입니|할|으로| ?주문|해 ?[갈가]|$)|\b(?:come|stop|swing) by/,
};
/** Follows a fulfilment word that the customer rules out: "배달 말고". */
export const FULFILMENT_NEGATION =
  /[은는이가]? ?(?:말[고구]|아니|대신|안 ?[하해할]|못|필요 ?없|어려|어렵|힘들|괜찮|됐|x(?![a-z]))/y;
