import { splitWords } from '../text/patterns';

/**
 * The phrases that an order may contain besides dishes, sizes and quantities. A missing phrase costs a review, and a
 * wrong entry can save a wrong order, so add only phrases that never change what is ordered.
 */
export type PhraseType = 'request' | 'permission' | 'note' | 'courtesy' | 'feedback' | 'filler';

/** Returns a group that matches any pattern of a whitespace-separated table. */
function buildGroup(table: string): string {
  return `(?:${splitWords(table).join('|')})`;
}

const POLITE = '[요용욤욥여염유예][오옹잉]?';
const FORMAL = '니(?:[다당더닷]|데이)';
const PROMISE = `[게께](?:${POLITE})?`;
const COPULA = buildGroup(`입${FORMAL} 임다 이?[에예]요 이?[고구]요 인데요 이?${POLITE}`);
const NOUN_SUFFIX = `(?:에서|에|으?로|까지|쯤에?|경에?|때|이?랑|께서)?[은는이가을를도만]?${COPULA}?`;

const GIVE = buildGroup(`
  주[세셔새]${POLITE} 주십(?:시[오요]|쇼) 주(?:이소|소|셈|삼|쇼잉?|시오|시와요|세효|랑께|이쇼|라) 주시?[고구]요? 줘(?:${POLITE})?
  주(?:시겠어|실래|실_수_있(?:을까|나|으세|으실까|어))${POLITE}
  주(?:시|셨으)면_(?:(?:감사하|고맙|좋)겠(?:습${FORMAL}|어요)|감사(?:합${FORMAL}|해요|요)?|[돼되]요|됩${FORMAL})`);
const WILL_DO = buildGroup(`
  (?:할|드릴|넣을|해_볼)${PROMISE} (?:[합함]|드[립림]|넣습|해_봅)${FORMAL} (?:하|드리)겠(?:습${FORMAL}|어요) (?:드림|함)다? (?:하|드리)네요
  (?:해|드려|넣어|해_봐|할래|하[고구]|드리[고구]|하려[고구]|할_거[예에]|하고_싶어)${POLITE} 하고_싶습${FORMAL} 드리고 하고`);
const ASK = buildGroup(`부탁(?:드려|해)도_(?:될까|되나)요 부탁(?:_좀)?(?:_${WILL_DO}|${COPULA})? 바랍${FORMAL} 요망`);
const DO = buildGroup(`_(?:좀_)?해_${GIVE} _${WILL_DO}`);

const REQUESTS = `
  (?:(?:챙겨|담아|남겨|싸|보내|준비해|맞춰|빼(?=_[놔둬]))_(?:[놔둬]_|놓아_)?)?${GIVE} ${ASK} (?:재?주문|신청|예약|추가|구매|구입)(?:${DO}|_넣어_${GIVE}|${COPULA})?
  찜(?:${DO}|${COPULA}) (?:할|살|시킬|(?:먹어|시켜)_볼)${PROMISE} (?:시켜_봅|시킵|[하사]겠습)${FORMAL} (?:시켜|시켜_봐|[할살]래)${POLITE}
  please pls plz (?:i|we)(?:['’]d|_would)_like (?:i|we)['’]ll_(?:have|take|get) (?:i|we)_(?:want|need)
  (?:can|could|may)_(?:i|we)_(?:get|have|order)`;

const PERMISSIONS = `
  (?:(?:주문|예약|추가|구매)_)?(?:가능(?:할까|한가|하나|할지|하실까|하신가|한지)|될까|되나|될런지|(?:할|받을|살)_수_있(?:을까|나))(?:${POLITE})?
  (?:(?:주문|예약|추가|구매)_)?(?:가능하죠|되죠|되지요|됩니[까꺼]|가능합니까|(?:가능해요|가능|[돼되]요)(?=_[?]))
  (?:주문|예약|추가)해도_(?:될까요|되나요|되죠|[돼되]요)`;

const PLACES = buildGroup(`
  (?:문|집|현관|가게)_앞 경비실 관리실 (?:공동_)?현관문? 문고리 (?:무인_)?(?:택배|보관)함 사무실 회의실 회사 학원 로비 데스크 카운터
  정문 후문 매장 가게 집 댁 앞 아이스_박스 보냉_(?:백|가방)`);
const TIMES = buildGroup(`
  오전 오후 아침 점심 저녁 정오 낮 밤 시간 (?:퇴근|출근|하원|하교)(?:_길|하고|하면서|하는_길|할_때)? 가는_길 이?[전후] 뒤 (?:안|내)(?=에|으?로) 사이
  전후 쯤 경 때 정각 넘어서? 늦게 일찍 천천히 이따가? 있다가? 곧 금방 잠시(?=_후) 아무_때나 잠깐(?=_들) 맞춰서?`);
const HANDOVER_NOTES = `
  (?:배[달송]|베달|택배|픽_업|(?:방문_|매장_|직접_)?수령|방문|포장|테이크_아웃)(?:${DO}|_(?:예정|희망)${COPULA}?|_원(?:해요|합${FORMAL})|하러|${NOUN_SUFFIX})
  (?:찾으|가지|받으|사)러 (?:찾아|가져|내려|포장해|사)?_(?:갈${PROMISE}|갈_[거꺼][예에]요|갈_겁${FORMAL}|갈_[것거]_같아요|가겠습${FORMAL}|갑${FORMAL}|가께${POLITE})
  (?<=러_)(?:가요|감) (?:들[를릴]|찾을|받을)${PROMISE} (?:들[르리]|받)겠습${FORMAL} 들[러려]서? 가서 직접
  (?:갖다|갔다|가져다|맡겨|놔|놓아|놔둬|걸어|걸어_놔|넣어|[놓두]고_가)_${GIVE} (?:[놓두]고_가|놔?두)(?:세요|시면_(?:돼요|됩${FORMAL})) [놓두]고 두시고
  (?:${PLACES}|${TIMES})${NOUN_SUFFIX} (?:(?:집에|사람)_없으면|부재_(?:시에?는?|중이면)) 없으면(?=_(?:문_앞|경비실))
  (?:벨|초인종|노크)[은는]?_(?:(?:(?:누르|하)지_)?(?:말고|마시고|마세요|말아_${GIVE})|눌러_${GIVE}|금지|x)
  (?:(?:도착|출발|준비|완료|다_)(?:하시?|되)면_|오시기_전에?_|오실_때_|(?:도착|출발)_전에?_)?(?:문자|전화|연락|카?톡)(?:_한_[통번]만?)?(?:_좀)?_(?:해_|남겨_)?(?:${GIVE}|${ASK})
  주소는?_(?:그대로|동일(?:합${FORMAL}|해요)?|같아요|아시죠)${COPULA}?
  (?:i['’]ll_|we['’]ll_|will_|can_)?(?:pick(?:ing)?-?_up|(?:come|stop)_by) deliver(?:y|ed)? leave door noon tonight after_work`;

const PAYMENT_NOTES = `
  (?:입금|(?:계좌_)?이체|송금|결[제재]|계산|차감)[은는도]?(?:_(?:방금|바로|지금))?(?:${DO}|_(?:완료_)?(?:했|하였|드렸)(?:어${POLITE}|습${FORMAL}|[고구]요?)|_완료?${COPULA}?|${NOUN_SUFFIX})
  (?:(?:법인_)?카드|법카|입완|현금|현장|선불금?|적립금|포인트|쿠폰|(?:카카오|네이버|제로)_페이|지역_화폐|(?:온누리_)?상품권|입금자명?|배[달송][비료]|금액|합계)${NOUN_SUFFIX}
  (?:(?:현금_)?영수증|(?:세금_)?계산서|계좌(?:_번호)?)${NOUN_SUFFIX} (?:발행|확인)(?:_${ASK}|_해_${GIVE}) 포함(?:해서)?
  (?<=(?:계좌|번호|금액)(?:_좀)?_)(?:알려|보내|남겨)_${GIVE} (?<=(?:원|페이로)_)보냈(?:어요|습${FORMAL})
  (?<=(?:선불금?|적립금)에서_)(?:빼|까)_${GIVE} (?:장부에|외상)_달아_${GIVE}
  (?<=(?:현금|카드|계좌|쿠폰|적립금|포인트|돈은)[^.!]{0,8})(?:드릴|낼|쓸|쏠|보낼|사용할)${PROMISE}
  (?:(?<=[요다][^가-힣]{0,4})|총_)얼마(?:[예에]요|인가요|죠|_(?:입금하|보내|드리)면_(?:될까요|되나요|돼요))`;

const INGREDIENTS = buildGroup(`
  국물 건더기 양념장? 소스 드레싱 초장 간 밥 [대쪽양]?파 무 마늘 (?:청양_)?고추 고춧가루 깨 당근 오이 버섯 땅콩 견과류? 고수 산초 들깨 겨자 후추 케첩 내장 비계 단무지 떡 당면`);
const PREPARATION_NOTES = `
  (?:너무_|조금_)?(?:덜|안)_(?:맵|짜|달)게 (?:너무_|많이_)?(?:맵|짜|달)지_않게 (?:맵|싱겁|맛있|맛나|예쁘|(?:따뜻|따끈|뜨끈|바삭|꼼꼼|매콤|순|심심)하|안_새)게(?:${POLITE})?
  ${INGREDIENTS}[은는도만]?_(?:좀_)?(?:(?:많이|넉넉히|넉넉하게|듬뿍|적게|조금만?|따로|빼고|없이)(?:${POLITE})?|빼_${GIVE})
  (?:(?:잘|푹|덜|안)_)?(?:익은|새로_담근)_[걸거]로(?:${POLITE})? (?:따로|개별)_포장 (?<=포장_)잘 (?:잘라|썰어|해)_${GIVE}
  (?:(?:나무_)?젓가락|숟가락|수저|포크|봉투|쇼핑백|아이스_팩)[은는도]?(?:_(?:[0-9]{1,2}|[한두세네])_[개벌]|_하나)?(?:_(?:빼_${GIVE}|필요_없(?:어요|습${FORMAL})|안_주셔도_(?:돼요|됩${FORMAL})))?`;

const COURTESIES = `
  안녕(?:하[세셔]${POLITE}|하십니까|하셨어요) (?:감사|죄송|미안)(?:${WILL_DO}|${POLITE})? 고맙습${FORMAL} 고마워(?:${POLITE})?
  (?:수고|고생)[가이]?_(?:하[세셔]${POLITE}|하십(?:시오|${FORMAL})|하셨(?:어요|습${FORMAL})|많으(?:세요|십${FORMAL})|많아요)
  (?:좋은|즐거운|행복한)_(?:하루|아침|저녁|주말)(?:_(?:되|보내)세요|${COPULA})? (?:주말|명절|연휴)_잘_보내세요 새해_복_많이_받으세요
  (?:(?:감기|운전|건강|[눈빗]길)_)?조심(?:하세요|하시고|히_오세요) (?:건강|번창)하세요 많이_파세요 잘_${ASK} 뵐${PROMISE} [봬뵈]요
  알겠(?:습${FORMAL}|어요) [네넵넹예]{1,3} 항상 늘
  hi(?:_there)? hello hey (?:good_)?morning thanks? thank_you thx ok(?:ay)?`;

/** Courtesy in a clause of its own. After a dish, it reports an earlier purchase: "잡채 2개 잘 받았어요". */
const FEEDBACK = `
  (?:감사히_)?(?:잘|맛있게|감사히)_(?:(?:먹겠|먹었|받았)(?:습${FORMAL}|어${POLITE})|먹을${PROMISE}|먹고_있(?:어요|습${FORMAL}))`;

const SURNAME = '[김이박최정강조윤장임한오서신권황안송류전홍고문양손배백허유남심노하곽성차주우구민진표]';
const GIVEN_NAME_SYLLABLE =
  '[가갑건길늘말별분오경광규근기나남다도동두라람래린명미민범병보복봉빈상서석선섭성세소솔솜수숙순슬승시식아애연영예옥온용우욱원유윤율은인자재정종주준지진찬창채철춘태하해현형혜호화환효훈희]';
const FILLERS = `
  (?:저희|우리|저|오늘|금일|이번|올해|사장님|사모님|이모님?|언니|아지매|쌤)(?:[는은도두엔]|에[는도]?|${POLITE})? [전제울나] 제가 이상입${FORMAL}
  혹시 그럼 그러면 그냥 일단 우선 먼저 [또더](?:${POLITE})? (?:너무|정말|진짜)(?=_(?:감사|죄송|늦게)) 좀 쫌 딱 꼭 같이 함께 모두 다 각각? 씩 추가로 [이요]렇게 빨리 얼른 미리 지금 바로
  근데 맞다 역시 간단히 간단하게 맛보기로 (?:저녁_|아이_|도시락_)?(?:반찬|간식|야식)으로 아직(?=_(?:주문|가능|되)) 마감_전에? 한_번 첫 처음 오랜만에 아 앗 아?참 오 와 어머 ${COPULA}
  (?:이름|성함|닉네임|주문자|연락처|전화(?:번호)?|뒷_(?:번호|자리)|주소|메뉴|반찬|품목|수량|요청_사항|메모)[은는]?
  (?:남편|신랑|아내|아들|딸|아이|애|엄마)[이가](?=_(?:[0-9]|찾으|가지|받으|픽업|이따))
  (?:${SURNAME}${GIVEN_NAME_SYLLABLE}{2}|[가-힣]{1,4}(?:맘|팀|치과|약국|미용실|부동산)|[가-힣]{2}(?:엄마|아빠))${COPULA}?
  an? the of i me we for to at around also just more too today`;

/** In a table, `_` is an optional space. */
function compilePhrases(table: string): RegExp[] {
  return splitWords(table).map((phrase) => new RegExp(phrase.replace(/_/g, ' ?'), 'y'));
}

/** The longest match wins, and the earlier type on a tie. */
export const PHRASE_PATTERNS: [PhraseType, RegExp[]][] = [
  ['request', compilePhrases(REQUESTS)],
  ['permission', compilePhrases(PERMISSIONS)],
  ['courtesy', compilePhrases(COURTESIES)],
  ['feedback', compilePhrases(FEEDBACK)],
  ['filler', compilePhrases(FILLERS)],
  ['note', compilePhrases(`${HANDOVER_NOTES} ${PAYMENT_NOTES} ${PREPARATION_NOTES}`)],
];
