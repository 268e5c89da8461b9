import { joinPatterns } from '../text/patterns';

// The patterns in this section apply to the words that follow a dish, or its last quantity, in a change.

export const REMOVAL =
  /취소|ㅊㅅ|캔슬|환불|물[러릴]|빼(?! ?[놔놓둬두])|뺄|뺍|제외|말[고구]|대신|아니[고라구]|없던|필요 ?없|됐|패스|그만|(?:다음|담)에|안 ?(?:할|살|하겠|받|주|보내)|지 ?[마말]|→|[-=]>/;
/** Marks the dish that the next one replaces: "잡채를 멸치로". */
export const REPLACED_MARKER = /^(?: ?(?:주문한|시킨) ?[거것걸])? ?(?:[을를은는]|에서)? ?$/;
export const REPLACEMENT_MARKER = /^ ?으?로/;
/** Joins a dish to the next one, whose verb it shares: "잡채랑 멸치 취소". */
export const LIST_JOINER = /^[ ,/]*(?:이?랑|하고|[과와]|그리고)?[ ,]*$/;
export const DECREASE = /줄[여일이]|덜/;
export const INCREASE = /추가|더(?!덕)|늘[려릴리]/;

// The patterns in this section apply to a whole message.

/** In a message without dishes, withdraws the whole order. */
export const CANCELLATION =
  /취소|ㅊㅅ|캔슬|철회|없던 ?[걸거일]|안 ?(?:할[게께래]|받을[게께]|보내셔도)|못 ?(?:가|갈|갑|받|찾)|\bcancel/;

/** Has the words of a removal, but does not ask to remove the order or the dishes that it names. */
export const NON_REMOVAL = joinPatterns([
  // A negation: "취소하지 마세요".
  /(?:취소|캔슬|변경)[은는]? ?(?:하지|안 ?[할해하합]|아니|아닙|말고)|(?:빼|바꾸|줄이)지는? ?[마말않]/,
  // An exception: "잡채 빼고 다 취소".
  /남기고|남겨|(?:나머지|(?:빼고|말고|제외하고)는? ?(?:다|전부|모두))[은는]? ?(?:다 )?(?:취소|캔슬|빼)/,
  // Another object, or an earlier cancellation: "카드 결제 취소", "취소된 거 맞죠".
  /(?:결제|카드|승인|영수증)[은는을를만]? ?취소|취소 ?[된됐]/,
]);
