import { joinPatterns } from '../text/patterns';

// A message that fits no order form is skipped only on the evidence of the patterns in this section.

/** Only the shop writes these. */
export const NOTICE = joinPatterns([
  /(?:공지|안내|알림)(?:사항)?(?:[\])>:】]| ?드[립려]|입니)|댓글 ?(?:주세|달아|남겨)|고객님|회원님|여러분|선착순|[개팩통] ?한정|라스트/,
  /양해 ?(?:부탁|바랍)|(?:품절|마감|완판|매진|소진)(?:$|[,!.~\n]|입니|이[에예]?요(?!\?)| ?(?:되었[습어]|됐습|됩|합니|했습|임박))/,
  /[\d개팩통봉분나][이만씩]? ?(?:밖에 안 )?(?:남았(?:습니다|어요|네요)|남음)(?! ?\?)|남은 ?(?:수량|반찬|메뉴)|잔여|재고 ?(?:현황|:)/,
  /(?:주문|예약)만? ?(?:받습|받아요|하신 ?분|하실 ?분|감사)|접수 ?(?:되었습|됐습|했|완료)|서두르세요|준비 ?(?:했|되었|됐)습|찾아 ?가세요|나왔습니다/,
]);

/** Reports what became of a purchase. */
export const PAST_PURCHASE = joinPatterns([
  /먹었|먹였|먹으니|묵었|받았|받아[와왔]|샀|사 ?(?:[갔간온왔]|가서)|시켰|왔[어네는습]|비웠|비우|해치|순삭|뚝딱|드셨|없었|도착했|끓였|더니|더라/,
  /\b(?:was|were|loved|enjoyed|received|got|ate)\b/,
]);

/** Comments on a dish without asking for it. */
export const REMARK = joinPatterns([
  PAST_PURCHASE,
  /맛[있나난났집이잇]|존맛|꿀맛|최고|짱|일품|예술|강추|비주얼|인정|군침|대박|좋[아았네더습]|잘 ?[먹드]|기대|딱이|덕분|도둑|품절|먹으려|먹을 ?거라/,
  /\b(?:love|delicious|great|amazing|good|best|perfect)\b/,
]);

/** A Korean statement, exclamation or question, as opposed to a fragment such as "잡채 콜". */
export const SENTENCE_ENDING =
  /(?:[어아해워져려겨짜써셔파와돼봐네데대래군구고나가까지에예세][요용여유예]|니[다당더까꺼]|[겠었았였쳤졌됐했싶있없좋이한온된는][다어음네]|[네죠냐듯임])(?![가-힣])|\?/;

export const INFORMATION_QUESTION =
  /얼마|몇|며칠|언제|어떻게|어때|어떤|어디|뭐|무슨|칼로리|유통 ?기한|보관(?!함)|\b(?:how|what|when|which)\b/;

/** May ask for a dish, in words that are no known request. */
export const WISH =
  /(?<!알려 ?|끝내)(?:주[세셔]요|줘)|주이소|부탁|[할살을킬갈볼][게께래]|싶[어습은]|원[해합]|필요|(?:주문|신청|예약)(?:했[어습]|[할합해이요넣드])|추가|저[도두](?:요|(?![가-힣]| [가-힣]{2}))|(?:같이|함께|[^ ]도)요|깜[빡박]|빠[뜨트]|빼먹|\b(?:want|need)\b/;

// The patterns in this section find words that make a well-formed order ambiguous.

/** Cancels or replaces an earlier order. */
export const CHANGE = joinPatterns([
  /취소|ㅊㅅ|캔슬|물[러릴]|철회|환불|(?<!(?:주소|번호|비번)[가이]? ?)변경|정정|교[체환]|조정|바[꿔꿀꾸꿉]|수정(?:해|할|합|이?요| ?부탁| ?가능)/,
  /줄[여일]|늘[려릴]|미[뤄룰]|없던 ?[걸거일]|잘못 ?(?:적|썼|주문|올|눌|말|보|시)|안 ?(?:할[게께래랍]|살[게께]|하겠|받을[게께]|(?:주|보내|하)셔도)/,
  /(?<!\d)\d{1,2}[개팩]? ?(?:→|[-=]>|에서) ?\d{1,2}(?![\d시:])|(?:못|안) ?(?:가|갈|받|찾)[^\n]{0,6}(?:[것거] ?같|듯|겠)|[는은건] ?(?:다음|담)에/,
  /못 ?(?:가요|갑니|받아요)|(?:죄송|미안)[^\n]{0,24}[\d개팩통나]만|[\d개팩통나]만[^\n]{0,12}(?:죄송|미안)|(?:했|시켰)는데[^\n]{0,12}[만개팩] ?(?:주[세셔]|할[게께]|해 ?주|요)|주문 ?실수|[가-힣] ?(?:→|[-=]>) ?[가-힣]/,
  /\b(?:cancel\w{0,4}|change|switch|swap|replace|instead|remove|make (?:it|that)|never ?mind|after all)\b/,
]);

/** Withdraws the dish, quantity or fulfilment that it follows. */
export const WITHDRAWAL =
  /[은는을를이가도만]{0,2} ?(?:그냥 )?(?:말[고구]|대신|빼(?! ?[놔놓둬두먹])|뺄|뺍|제외|아니[고라구]|(?:주|보내|넣|하)지 ?[마말]|필요 ?없|됐[고어습]|패스|그만|안 ?(?:가져|먹을|시킬))|[은는] ?괜찮[아습]/y;

/** In a message without dishes, changes where or when an earlier order is received. */
export const HANDOVER_CHANGE = joinPatterns([
  /(?:배달|배송|픽업|포장|\d ?시 ?반?)(?:으?로| ?말고| ?대신)|주소[가를]? ?(?:바[뀌껴꼈]|변경)/,
  /(?:했는데|내일|그냥|제가)[^\n]{0,20}(?:(?:배달|픽업) ?(?:해[주도]|할|부탁)|러 ?(?:갈|가도)|다 ?주|찾을[게께]|받을[게께])/,
  /(?:주문한|시킨) ?[거것건][^\n]{0,12}(?:배달|픽업)|(?:오늘 ?[거건껀]|주문)[^\n]{0,4}패스|(?:늦을|힘들|어려울) ?(?:[것거] ?같|듯)|늦[출춰]|앞당/,
]);

/** Orders by pointing at another order. */
export const REFERENCE = joinPatterns([
  /^저[도두]요(?![^]*[가-힣])|똑같이|동일하게|같은 ?(?:걸|거|것)|던 ?(?:걸로|거로|것으로|대로)|(?:먹|하|시키|가)던 ?[거것]|평소(?:대로|처럼)|(?:번|주|어제)처럼|아무 ?거나|알아서|골고루|종류별/,
  /\b(?:same as|the usual|me too)\b/,
]);

/** These repeat an earlier order: the shop's reply, or the customer's receipt. */
export const ACKNOWLEDGEMENT =
  /@\S+|[가-힣]{2}(?<!사장|이모|사모|기사|선생|어머|아버|부모)님(?![가-힣])|주문 ?해? ?주세요|(?:배달|배송) ?(?:감사|갑니|가요|갈[게께]|드[리릴립려])|[\d개팩]\s?(?:확인|잘 ?받았|이렇게 ?(?:왔|받았))|입금 ?(?:부탁|해 ?주)|(?:입금|결제) ?감사|원 ?(?:입니다|이에요)/;

export const CONDITION =
  /(?:[^냉당라쫄소밀]면|경우|(?:품절|소진|가능) ?시)[은요에엔]?(?![가-힣])|[있없]음 |\b(?:if|unless|otherwise)\b/;

/** A condition, a quotation, a reference to an earlier message, a further item ("그것도요") or a reservation. */
export const QUALIFIER = joinPatterns([
  CONDITION,
  /(?:^| )(?:이?라[고구는]|했|하[던길셨])|[다라]고 ?[했하한썼적]|예시|양식/,
  /아까|방금|앞서|위에|이미|(?:주문|신청|예약)(?:했|한|드렸|드린)|시킨|누락|안 ?[왔와]|(?:^| )(?:말[고구]|대신|빼)/,
  /(?:(?<![가해어아])도|랑)요?$|(?:^| )(?:정도|이상|넘게|내외|안팎|나머지|(?:다음|담|나중)에|다른 ?[집곳데]|잘못)|고민|보류|봐서|확정[할해되하]|결정|말씀|나[눠누]/,
]);

/** These qualify an order that they follow. Before one, they are a greeting or a reason: "입맛이 없어서". */
export const TRAILING_QUALIFIER = joinPatterns([
  // A request, a promise or a question.
  /(?:(?<![으하])세[요용]|[게께래까나][요용]|[인한은운건]가요|겠습니다|줘요?)(?![가-힣])/,
  // A negation, a correction, an alternative or a hesitation.
  /(?:^| )(?:안(?![주내전쪽])|못|아니|아뇨|아님|또는|혹은|아마)|없|않|지 ?[마말]|됐|생각 ?중|모르/,
  /\b(?:or|not?|actually|maybe)\b/,
]);

/** Ends a reason, an exclamation or a statement of several words: "손님이 와서요", "날이 춥네요", "아기가 자요". */
export const EXPLANATION =
  /(?:서|[이거]라|중|거든|니까|려[고구]|[네군]|거[예에]|용이에|좋아해|늦[을어][^ ]*(?: ?[것거] ?같아)?|자|자고 ?있어|처음이에)[요용]?$| [^ ]*(?:[어아해워돼][요용]|습니다|이에요)$|[는은던운]데$/;

/** A clause with one of these is about the handover or the payment, whatever else it says. */
export const HANDOVER_TOPIC =
  /문 ?앞|경비|현관|택배함|보관함|문고리|벨|노크|비번|주소(?![: ]*$|:)|전화(?!번호|:)|문자|부재|젓가락|숟가락|수저|봉투|용기|아이스 ?팩|보냉|영수증|카드|현금|계좌|입금|이체|선불|적립|차감/;

export const ADDITION =
  /추가|(?<![가-힣])더(?!덕)|[개팩통나]더|같이|함께|[\d개팩통나]도|도 ?(?:\d|하나|한 ?[개팩통]|두 ?[개팩통]|주세|요)|\b(?:add|also|more)\b/;

// The patterns in this section fill in the fields of an order.

/** Worth keeping in the memo. */
export const MEMO = joinPatterns([
  HANDOVER_TOPIC,
  /연락 ?[주부줘]|빼|넣[어지]|없이|적게|많이 ?[주줘담부]|넉넉|따로|덜 |[맵짜달][지게]|싱겁게|잘라|썰어|익은|오전|오후|아침에|점심|저녁[에때 ]|퇴근|늦게|일찍/,
  /\b(?:door|bell|leave|call|too spicy|without|no|less|paid|cash|card|noon|evening)\b/,
]);

export const FULFILMENT_WORDS = {
  delivery:
    /배[달딜송](?![비료])|베달|(?:갖|갔|갇|가져|가저)다(?!가| ?(?:오|와|드[리릴려]|주려|주게|줄 ?[거꺼]|먹))|(?:문|집|현관) ?앞(?!에? ?내[놓놨놔])|경비실|문고리|택배|\bdeliver\w{0,3}|\bdrop (?:\w{1,5} )?off/g,
  pickup:
    /[픽핔]업|픽 업|(?:찾으|가지|받으|사)러|찾[아으]? ?[갈가감]|찾을[게께]|가져 ?(?:갈[게께]|가겠|갑니)|방문|들[를릴르러려리][게께겠서러]?|(?:매장|가게|직접) ?(?:에서 ?)?(?:수령|받을)|테이크 ?아웃|\bpick(?:ing)?[ -]?(?:\w{1,5} )?up|\bcollect/g,
};
/** Count only when the message has none of FULFILMENT_WORDS. */
export const FULFILMENT_HINTS = {
  delivery:
    /(?:호|집|실|사|소)으?로 ?(?:보내|부탁)|[\d개팩통나씩] ?보내 ?[주줘]|(?:^|[ 에])(?:놔|놓아|걸어) ?(?:주|줘|두|둬)|[놓두]고 ?가|배[달송][비료] ?(?:포함|까지)|\b(?:my|the) door/,
  pickup:
    /(?<![나어]|[못안] ?)(?:갈[게께]|갈 ?[것거겁]|가겠|갑니[다더])|(?<!(?:따로|개별|선물|진공|각각|나눠서?|[게씩히잘]) ?)포장(?:이?요|입니|할|으로| ?주문| ?부탁| ?해 ?[갈가주]|$)|\b(?:come|stop|swing) by/,
};
/** Follows a fulfilment word that the customer rules out: "배달 말고". */
export const FULFILMENT_NEGATION =
  /[은는이가]? ?(?:말[고구]|아니|대신|안 ?[하해할]|못|필요 ?없|어려|어렵|힘들|괜찮|됐|x(?![a-z]))/y;
