import { formatPhone } from '../customer/phone';
import { formatWait } from '../date/formatWait';
import type { ImportLayout } from '../customer/importSchemas';
import type { BankTable } from '../deposit/importSchemas';
import type { RevocationCause } from '../auth/schemas';
import { formatNumber, formatWon, type LocalizedText } from '../locale/locale';
import { getReasonText } from '../validation/describeIssue';
import { LIMITS } from '../validation/limits';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export type StockShortage = { menuItemId: string; name: string; remainingQty: number };

/** The `details` of an error response. Each code sets only the fields that its message or its clients use. */
export type ErrorDetails = {
  issues?: { path: string; message: string }[];
  shortages?: StockShortage[];
  menuItemId?: string;
  remainingQty?: number;
  name?: string;
  amount?: number;
  limit?: number;
  rowNumber?: number;
  retryAfterSeconds?: number;
  remainingAttemptCount?: number;
  isChatRejected?: boolean;
  storePhone?: string;
  reason?: 'membership_revoked';
  cause?: RevocationCause;
  layout?: ImportLayout;
  bankTable?: BankTable;
};

type ErrorDefinition = { httpStatus: number; getText: (details: ErrorDetails) => LocalizedText };

function defineError(httpStatus: number, text: LocalizedText | ErrorDefinition['getText']): ErrorDefinition {
  return { httpStatus, getText: typeof text === 'function' ? text : () => text };
}

/** The message ends with details.storePhone, which link routes add if the shop has a phone number. */
function defineLimitError(httpStatus: number, getText: ErrorDefinition['getText']): ErrorDefinition {
  return defineError(httpStatus, (details) => {
    const text = getText(details);
    if (!details.storePhone) return text;
    const phone = formatPhone(details.storePhone);
    return { en: `${text.en}. To order, call the shop: ${phone}`, ko: `${text.ko}. 전화 주문: ${phone}` };
  });
}

export const ERROR_DEFINITIONS = {
  // Any route
  invalid_input: defineError(400, ({ issues = [] }) => {
    const causes = issues.map(({ path, message }) => (path ? `${path}: ${message}` : message)).join('; ');
    return { en: causes || 'The request is not valid', ko: causes || '입력한 내용을 확인해 주세요' };
  }),
  unauthorized: defineError(401, { en: 'Sign in again', ko: '다시 로그인해 주세요' }),
  owner_required: defineError(403, { en: 'Only the owner can do this', ko: '사장님만 할 수 있어요' }),
  store_required: defineError(403, {
    en: 'Create or join a store first',
    ko: '먼저 가게를 만들거나 가게에 합류해 주세요',
  }),
  not_found: defineError(404, { en: 'Not found', ko: '찾을 수 없어요' }),
  idempotency_key_reused: defineError(409, {
    en: 'This Idempotency-Key was already used for a different request',
    ko: '이미 다른 내용으로 처리된 요청이에요',
  }),
  too_large: defineError(413, ({ limit = LIMITS.bodyBytes }) => ({
    en: `The request is larger than ${formatNumber(limit / 1024)} KB`,
    ko: `${formatNumber(limit / 1024)}KB까지 보낼 수 있어요`,
  })),
  rate_limited: defineLimitError(429, ({ retryAfterSeconds }) => ({
    en: `Too many attempts. Try again ${formatWait(retryAfterSeconds, 'en')}`,
    ko: `요청이 너무 많아요. ${formatWait(retryAfterSeconds, 'ko')} 다시 시도해 주세요`,
  })),
  internal_error: defineError(500, { en: 'The server had a problem', ko: '서버에 문제가 생겼어요' }),
  service_unavailable: defineError(503, {
    en: 'The service is unavailable. Try again shortly',
    ko: '지금은 연결할 수 없어요. 잠시 후 다시 시도해 주세요',
  }),

  // Sign-in and stores
  invalid_code: defineError(401, ({ remainingAttemptCount }) =>
    remainingAttemptCount
      ? {
          en: `The code is wrong. Attempts left: ${remainingAttemptCount}`,
          ko: `인증번호가 틀렸어요. ${remainingAttemptCount}번 더 입력할 수 있어요`,
        }
      : {
          en: 'The code is no longer valid. Request a new code',
          ko: '쓸 수 없는 인증번호예요. 새 인증번호를 받아 주세요',
        },
  ),
  mail_failed: defineError(503, {
    en: 'The e-mail could not be sent. Try again',
    ko: '메일을 보내지 못했어요. 다시 시도해 주세요',
  }),
  sign_up_restricted: defineError(403, {
    en: "Ask this server's operator to allow a new store, or join one with an invite code",
    ko: '새 가게를 만들려면 서버 운영자에게 문의해 주세요. 초대 코드로는 합류할 수 있어요',
  }),
  already_member: defineError(409, { en: 'You already belong to a store', ko: '이미 소속된 가게가 있어요' }),
  invalid_passkey: defineError(400, { en: 'The passkey could not be verified', ko: '패스키를 확인하지 못했어요' }),
  invalid_invite: defineError(404, {
    en: 'The invite code is wrong, used or expired',
    ko: '초대 코드가 틀렸거나 이미 사용됐거나 만료됐어요',
  }),
  owner_not_removable: defineError(409, { en: 'The owner cannot be removed', ko: '사장님은 내보낼 수 없어요' }),
  display_name_taken: defineError(409, {
    en: 'A current or former member of this store has this name. Choose another',
    ko: '이 가게에서 다른 사람이 쓰거나 썼던 이름이에요. 다른 이름을 입력해 주세요',
  }),
  store_in_use: defineError(409, {
    en: 'A store with orders or prepaid balances cannot be discarded',
    ko: '주문이나 선불금이 있는 가게는 없앨 수 없어요',
  }),
  too_many_regions: defineError(400, {
    en: `A store can have at most ${LIMITS.regionsPerStore} regions`,
    ko: `지역은 ${LIMITS.regionsPerStore}개까지 추가할 수 있어요`,
  }),
  store_name_mismatch: defineError(400, { en: 'The store name does not match', ko: '가게 이름이 일치하지 않아요' }),

  // Notifications
  notifier_not_configured: defineError(409, {
    en: 'This server has no notification service',
    ko: '이 서버에는 알림 서비스가 설정되어 있지 않아요',
  }),
  chat_not_connected: defineError(409, { en: 'Connect a chat first', ko: '먼저 채팅방을 연결해 주세요' }),
  notification_failed: defineError(409, ({ isChatRejected }) =>
    isChatRejected
      ? {
          en: 'The test message could not be sent. Check the chat ID',
          ko: '테스트 메시지를 보내지 못했어요. 채팅방 ID를 확인해 주세요',
        }
      : {
          en: 'The chat service is unavailable. Try again later',
          ko: '채팅 서비스에 연결할 수 없어요. 잠시 후 다시 시도해 주세요',
        },
  ),

  // Menus and sales
  too_many_items: defineError(400, {
    en: `A menu can have at most ${LIMITS.itemsPerMenu} items`,
    ko: `메뉴는 ${LIMITS.itemsPerMenu}개까지 등록할 수 있어요`,
  }),
  too_many_dishes: defineError(409, {
    en: `The catalog holds at most ${LIMITS.dishesPerStore} dishes. Archive those that you no longer make`,
    ko: `반찬은 ${LIMITS.dishesPerStore}개까지 등록할 수 있어요. 더 만들지 않는 반찬은 보관해 주세요`,
  }),
  too_many_categories: defineError(409, {
    en: `A store can have at most ${LIMITS.categoriesPerStore} categories`,
    ko: `분류는 ${LIMITS.categoriesPerStore}개까지 만들 수 있어요`,
  }),
  dish_name_in_use: defineError(409, {
    en: 'Another dish, which may be archived, has this name. Merge the two if they are the same',
    ko: '같은 이름의 반찬이 이미 있어요(보관한 반찬 포함). 같은 반찬이면 합쳐 주세요',
  }),
  photo_unreadable: defineError(400, {
    en: 'This file is not a readable JPEG, PNG or WebP photo',
    ko: '사진을 읽을 수 없어요. JPEG, PNG, WebP 사진만 올릴 수 있어요',
  }),
  photo_too_large: defineError(413, {
    en: `A photo can have at most ${LIMITS.photoFileBytes / BYTES_PER_MEGABYTE} MB and ${LIMITS.photoPixels / 1_000_000} megapixels`,
    ko: `${LIMITS.photoFileBytes / BYTES_PER_MEGABYTE}MB, ${LIMITS.photoPixels / 10_000}만 화소 이하의 사진만 올릴 수 있어요`,
  }),
  dish_size_not_found: defineError(400, ({ name }) => ({
    en: `${name} does not have that size`,
    ko: `${name}: 그런 크기가 없어요`,
  })),
  dish_has_standing_orders: defineError(409, ({ name }) => ({
    en: `${name} is in a standing order. Change or end that first, under More › Standing orders`,
    ko: `${name}: 정기 주문에 들어 있어요. 더보기 › 정기 주문에서 먼저 바꾸거나 종료해 주세요`,
  })),
  conflicting_standing_lines: defineError(409, ({ name }) => ({
    en: `A standing order would have ${name} twice, in lines that cannot be combined. Remove one of them`,
    ko: `${name}: 한 정기 주문에 두 번 들어가는데 합칠 수 없어요. 하나를 빼 주세요`,
  })),
  too_many_standing_orders: defineError(409, {
    en: `A store can have at most ${LIMITS.standingOrdersPerStore} standing orders. End one first`,
    ko: `정기 주문은 ${LIMITS.standingOrdersPerStore}개까지 등록할 수 있어요. 쓰지 않는 것을 종료해 주세요`,
  }),
  invalid_standing_period: defineError(400, getReasonText('rangeReversed')),
  invalid_sale_period: defineError(400, getReasonText('endBeforeStart')),
  invalid_sale_price: defineError(400, getReasonText('salePriceAbovePrice')),
  invalid_bundle_item: defineError(400, {
    en: 'A bundle has an item that is not on this menu',
    ko: '묶음에 이 메뉴판에 없는 메뉴가 들어 있어요',
  }),
  item_has_orders: defineError(409, ({ name }) => ({
    en: `${name} has orders and cannot be deleted. Mark it sold out instead`,
    ko: `${name}: 주문이 있어 삭제할 수 없어요. 대신 품절로 표시해 주세요`,
  })),
  renamed_item_has_orders: defineError(409, ({ name }) => ({
    en: `${name} was ordered in the meantime. Rename it again, and say whether it is the same dish`,
    ko: `${name}: 그사이 주문이 들어왔어요. 같은 반찬인지 확인하고 이름을 다시 바꿔 주세요`,
  })),
  sale_not_deletable: defineError(409, {
    en: 'The sale has orders and cannot be deleted. Close it instead',
    ko: '주문이 있어 세일을 삭제할 수 없어요. 대신 마감해 주세요',
  }),
  menu_day_not_empty: defineError(409, { en: 'That day already has a menu', ko: '그 날짜에는 이미 메뉴가 있어요' }),
  no_surplus: defineError(409, {
    en: 'These leftovers have already been ordered or put on sale',
    ko: '남은 수량이 이미 주문됐거나 세일 중이에요',
  }),
  sale_has_orders: defineError(409, {
    en: 'The sale has orders, so its fulfilment date cannot change',
    ko: '주문이 있어 수령일을 바꿀 수 없어요',
  }),

  // Orders
  address_required: defineError(400, getReasonText('addressRequired')),
  lines_required: defineError(400, getReasonText('linesRequired')),
  too_many_lines: defineError(400, {
    en: `An order can have at most ${LIMITS.linesPerOrder} lines`,
    ko: `한 주문에 ${LIMITS.linesPerOrder}가지까지 담을 수 있어요`,
  }),
  total_too_large: defineError(400, {
    en: `An order total can be at most ${formatWon(LIMITS.orderTotal, 'en')}`,
    ko: `주문 금액은 ${formatWon(LIMITS.orderTotal, 'ko')}까지 가능해요`,
  }),
  insufficient_stock: defineError(409, ({ remainingQty }) =>
    remainingQty
      ? { en: `Only ${remainingQty} left`, ko: `${remainingQty}개만 남았어요` }
      : { en: 'Sold out', ko: '품절됐어요' },
  ),
  item_not_found: defineError(404, { en: 'An item is no longer on the menu', ko: '담은 메뉴 중에 삭제된 것이 있어요' }),
  order_not_editable: defineError(409, {
    en: 'A completed or cancelled order cannot be edited',
    ko: '완료되거나 취소된 주문은 수정할 수 없어요',
  }),
  invalid_status_transition: defineError(409, {
    en: 'The order cannot move to that status. It may already be cancelled or completed',
    ko: '상태를 바꿀 수 없어요. 이미 취소되거나 완료된 주문인지 확인해 주세요',
  }),
  changed_by_customer: defineError(409, {
    en: 'The customer has changed this order. Check it and confirm it again',
    ko: '고객이 주문을 바꿨어요. 내용을 확인하고 다시 접수해 주세요',
  }),
  refund_exceeds_payments: defineError(409, ({ amount = 0 }) => ({
    en: `At most ${formatWon(amount, 'en')} can be refunded`,
    ko: `${formatWon(amount, 'ko')}까지 환불할 수 있어요`,
  })),
  payment_has_refund: defineError(409, {
    en: 'Money from this payment was refunded. Void the refund first',
    ko: '이미 환불한 금액이 있어요. 환불 기록부터 취소해 주세요',
  }),
  credit_unavailable: defineError(409, {
    en: 'Only a refund for a completed or cancelled order with a customer can be kept as prepaid credit',
    ko: '고객이 있는 완료·취소 주문의 환불만 선불금으로 적립할 수 있어요',
  }),
  discount_exceeds_items: defineError(400, ({ amount = 0 }) => ({
    en: `The discount can be at most ${formatWon(amount, 'en')}, which is what the items cost`,
    ko: `할인은 메뉴 금액인 ${formatWon(amount, 'ko')}까지 할 수 있어요`,
  })),
  order_not_completed: defineError(409, {
    en: 'Only a completed order can be corrected',
    ko: '완료된 주문만 정정할 수 있어요',
  }),
  tax_date_in_future: defineError(400, {
    en: 'Choose today or an earlier date for the VAT change',
    ko: '부가세 변경일은 오늘이나 그 전 날짜로 골라 주세요',
  }),
  export_too_large: defineError(400, {
    en: `An export holds at most ${formatNumber(LIMITS.exportOrders)} orders. Choose fewer days`,
    ko: `한 번에 주문 ${formatNumber(LIMITS.exportOrders)}건까지 내보낼 수 있어요. 기간을 줄여 주세요`,
  }),
  order_fully_corrected: defineError(409, {
    en: 'Nothing is left to take off this order. Check the earlier refunds',
    ko: '더 뺄 금액이 없는 주문이에요. 이전 환불을 확인해 주세요',
  }),
  correction_exceeds_total: defineError(409, ({ amount = 0 }) => ({
    en: `At most ${formatWon(amount, 'en')} can be taken off this order`,
    ko: `${formatWon(amount, 'ko')}까지 정정할 수 있어요`,
  })),
  correction_exceeds_qty: defineError(409, ({ name }) => ({
    en: `More ${name} would be refunded than was ordered. Check the earlier refunds`,
    ko: `${name}: 주문한 수량보다 많이 환불할 수 없어요. 이전 환불을 확인해 주세요`,
  })),

  // Link orders
  ordering_closed: defineError(409, { en: 'Ordering closed', ko: '주문이 마감됐어요' }),
  total_changed: defineError(409, ({ amount = 0 }) => ({
    en: `The total is now ${formatWon(amount, 'en')}. Check it and submit again`,
    ko: `주문 금액이 ${formatWon(amount, 'ko')}으로 바뀌었어요. 확인 후 다시 주문해 주세요`,
  })),
  item_renamed: defineError(409, {
    en: 'An item has changed. Check it and submit again',
    ko: '담은 메뉴가 바뀌었어요. 확인 후 다시 주문해 주세요',
  }),
  outside_delivery_regions: defineError(409, {
    en: 'Choose one of the regions that the shop delivers to',
    ko: '배달 가능한 지역 중에서 선택해 주세요',
  }),
  time_unavailable: defineError(409, {
    en: 'That time is no longer offered. Choose another',
    ko: '선택할 수 없는 시간이에요. 다른 시간을 골라 주세요',
  }),
  customer_change_closed: defineError(409, {
    en: 'This order can no longer be changed or cancelled here. Please contact the shop',
    ko: '이제 여기서는 주문을 바꾸거나 취소할 수 없어요. 가게로 연락해 주세요',
  }),
  customer_change_limit: defineError(429, {
    en: `An order can be changed ${LIMITS.customerChangesPerOrder} times. Please contact the shop`,
    ko: `주문은 ${LIMITS.customerChangesPerOrder}번까지 바꿀 수 있어요. 가게로 연락해 주세요`,
  }),
  order_outdated: defineError(409, {
    en: 'The order was changed in the meantime, so your change was not saved. Check it and try again',
    ko: '그사이 주문 내용이 바뀌어 저장하지 못했어요. 확인 후 다시 바꿔 주세요',
  }),
  delivery_unavailable: defineError(409, {
    en: 'This shop is not delivering now',
    ko: '지금은 배달 주문을 받지 않아요',
  }),
  below_delivery_minimum: defineError(409, ({ amount = 0 }) => ({
    en: `Delivery needs an order of at least ${formatWon(amount, 'en')}`,
    ko: `배달은 ${formatWon(amount, 'ko')} 이상부터 가능해요`,
  })),
  ordering_paused: defineLimitError(409, () => ({
    en: 'The shop has paused online orders',
    ko: '가게에서 링크 주문을 잠시 멈췄어요',
  })),
  link_order_limit: defineLimitError(429, () => ({
    en: `One phone number can place at most ${LIMITS.linkOrdersPerPhone} orders here`,
    ko: `같은 전화번호로는 ${LIMITS.linkOrdersPerPhone}번까지 주문할 수 있어요`,
  })),
  link_total_limit: defineLimitError(400, ({ limit = 0 }) => ({
    en: `This link takes orders of up to ${formatWon(limit, 'en')}`,
    ko: `링크로는 ${formatWon(limit, 'ko')}까지 주문할 수 있어요`,
  })),

  // Customers
  phone_in_use: defineError(409, ({ name }) => ({
    en: `${name} already has this phone number`,
    ko: `${name} 고객이 이미 쓰고 있는 전화번호예요`,
  })),
  customer_removed: defineError(409, { en: 'This customer was deleted', ko: '삭제된 고객이에요' }),
  insufficient_balance: defineError(409, ({ amount = 0 }) => ({
    en: `The prepaid balance is only ${formatWon(amount, 'en')}`,
    ko: `선불금 잔액이 ${formatWon(amount, 'ko')}뿐이에요`,
  })),
  entry_not_voidable: defineError(409, {
    en: 'Only a top-up or a pay-back can be voided here. Void the credit for a refund on its order',
    ko: '충전과 돌려준 기록만 취소할 수 있어요. 환불 적립은 해당 주문에서 취소해 주세요',
  }),
  customer_has_balance: defineError(409, ({ amount = 0 }) => ({
    en: `This customer still has a prepaid balance of ${formatWon(amount, 'en')}. Pay it back first`,
    ko: `선불금 ${formatWon(amount, 'ko')}이 남아 있어요. 잔액을 돌려드린 뒤 삭제해 주세요`,
  })),
  customer_has_refund_due: defineError(409, ({ amount = 0 }) => ({
    en: `This customer is owed a refund of ${formatWon(amount, 'en')}. Record the refund first`,
    ko: `환불할 금액 ${formatWon(amount, 'ko')}이 남아 있어요. 환불을 기록한 뒤 삭제해 주세요`,
  })),
  combined_note_too_long: defineError(409, {
    en: `Together the notes are longer than ${LIMITS.memoLength} characters. Shorten one first`,
    ko: `메모를 합치면 ${LIMITS.memoLength}자를 넘어요. 먼저 메모를 줄여 주세요`,
  }),

  // Deposits
  bank_layout_unknown: defineError(400, {
    en: "The header is not that of a known bank. The owner must choose the file's date, amount and payer columns once",
    ko: '처음 보는 양식이에요. 사장님이 날짜, 입금액, 입금자 열을 한 번만 골라 주세요',
  }),
  deposit_already_handled: defineError(409, {
    en: 'This deposit has already been matched or ignored',
    ko: '이미 확인했거나 제외한 입금이에요',
  }),
  allocation_sum_mismatch: defineError(409, ({ amount = 0 }) => ({
    en: `The amounts must add up to ${formatWon(amount, 'en')}`,
    ko: `나눈 금액의 합이 ${formatWon(amount, 'ko')}이어야 해요`,
  })),
  allocation_outdated: defineError(409, {
    en: 'That amount is not outstanding. The order may have been paid, changed or cancelled',
    ko: '받을 금액과 맞지 않아요. 그사이 결제되거나 바뀌거나 취소된 주문인지 확인해 주세요',
  }),

  // Customer import
  too_many_uploads: defineError(429, {
    en: 'Other files are still being processed. Try again in a minute',
    ko: '다른 파일을 처리하고 있어요. 1분 뒤에 다시 시도해 주세요',
  }),
  import_file_missing: defineError(400, {
    en: 'Send the whole file in the multipart field "file"',
    ko: '파일을 받지 못했어요. 다시 선택해 주세요',
  }),
  import_file_empty: defineError(400, {
    en: 'The file is empty: it has no rows to import',
    ko: '파일에 가져올 내용이 없어요',
  }),
  import_file_unreadable: defineError(400, {
    en: 'The file is damaged, or is not an .xlsx, .xls or CSV file',
    ko: '파일이 손상됐거나 엑셀, CSV 파일이 아니에요',
  }),
  import_file_encrypted: defineError(400, {
    en: 'The file has a password. Save a copy without one',
    ko: '암호가 걸린 파일이에요. 암호를 풀고 다시 저장해 주세요',
  }),
  import_wrong_password: defineError(400, { en: 'The password of the file is wrong', ko: '파일 암호가 맞지 않아요' }),
  import_header_missing: defineError(400, {
    en: 'No header row with a name column was found. Choose the column that has the names',
    ko: '이름 열이 있는 제목 행을 찾지 못했어요. 이름이 적힌 열을 골라 주세요',
  }),
  import_ambiguous_balance: defineError(400, ({ name }) => ({
    en: `Several columns could be the prepaid balance: ${name}. Choose one of them`,
    ko: `선불금 잔액으로 보이는 열이 여러 개예요: ${name}. 하나만 골라 주세요`,
  })),
  import_repeated_columns: defineError(400, ({ name }) => ({
    en: `The column "${name}" appears twice. If two lists stand side by side, move one below the other`,
    ko: `"${name}" 열이 두 번 나와요. 명단이 좌우로 나뉘어 있다면 위아래로 이어 붙여 주세요`,
  })),
  import_unbalanced_quote: defineError(400, ({ rowNumber }) => ({
    en: `Row ${rowNumber} has a misplaced or unclosed quotation mark`,
    ko: `${rowNumber}행의 큰따옴표 짝이 맞지 않아요`,
  })),
  import_file_too_large: defineError(413, {
    en: `The file is larger than ${LIMITS.importFileBytes / BYTES_PER_MEGABYTE} MB`,
    ko: `${LIMITS.importFileBytes / BYTES_PER_MEGABYTE}MB 이하의 파일만 가져올 수 있어요`,
  }),
  import_uncompressed_too_large: defineError(413, {
    en: `The file is larger than ${LIMITS.importUncompressedBytes / BYTES_PER_MEGABYTE} MB when uncompressed`,
    ko: `압축을 풀면 ${LIMITS.importUncompressedBytes / BYTES_PER_MEGABYTE}MB를 넘는 파일이에요`,
  }),
  import_too_many_rows: defineError(413, {
    en: `The file has more than ${formatNumber(LIMITS.importRows)} rows. Split it into several files`,
    ko: `${formatNumber(LIMITS.importRows)}행까지 가져올 수 있어요. 파일을 나눠 주세요`,
  }),
  import_too_many_columns: defineError(413, {
    en: `The list has more than ${LIMITS.importColumns} columns. Delete the columns that you do not need`,
    ko: `${LIMITS.importColumns}열까지 가져올 수 있어요. 필요 없는 열을 지워 주세요`,
  }),
  import_file_too_complex: defineError(413, {
    en: 'The file needs too much time or memory. Copy only the list into a new file, or split it',
    ko: '파일이 너무 복잡해서 읽지 못했어요. 필요한 표만 새 파일에 복사하거나 파일을 나눠 주세요',
  }),
  import_too_many_customers: defineError(413, {
    en: 'The store has too many customers for another import',
    ko: '등록된 고객이 너무 많아 더 가져올 수 없어요',
  }),
  import_too_many_cells: defineError(413, {
    en: `The sheets span more than ${formatNumber(LIMITS.importCells)} cells. Copy the list into a new file`,
    ko: `시트 범위가 ${formatNumber(LIMITS.importCells)}칸을 넘어요. 명단만 새 파일에 복사해 주세요`,
  }),
};

export type ErrorCode = keyof typeof ERROR_DEFINITIONS;
