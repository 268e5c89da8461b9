import type { Locale, LocalizedText } from '../locale/locale';
import type { Store } from './schemas';

export const POLICY_FIELDS = ['terms', 'refundPolicy', 'privacyPolicy'] as const;
export type PolicyField = (typeof POLICY_FIELDS)[number];

export const POLICY_TITLES: Record<PolicyField, LocalizedText> = {
  terms: { en: 'Terms', ko: '이용약관' },
  refundPolicy: { en: 'Refund policy', ko: '취소·환불 안내' },
  privacyPolicy: { en: 'Privacy policy', ko: '개인정보 처리방침' },
};

/** One element for each paragraph. Update privacyPolicy whenever the software stores or sends more personal data. */
const DEFAULT_POLICIES: Record<PolicyField, Record<Locale, string[]>> = {
  terms: {
    en: [
      'The seller is the shop named at the bottom of this page. No account is needed to order.',
      'An order is accepted when the shop confirms it. If a dish runs out or a delivery is not possible, the shop contacts you or cancels the order.',
      'You pay the shop directly. This page takes no payments and offers no escrow.',
    ],
    ko: [
      '판매자는 이 페이지 아래에 표시된 가게이며, 회원가입 없이 주문할 수 있습니다.',
      '주문은 가게가 접수한 때에 성립합니다. 메뉴가 소진되거나 배달이 어려우면 가게에서 연락드리거나 주문을 취소할 수 있습니다.',
      '대금은 가게에 직접 결제합니다. 이 페이지는 결제와 구매안전(에스크로) 서비스를 제공하지 않습니다.',
    ],
  },
  refundPolicy: {
    en: [
      'Until the shop confirms your order, and while ordering is open, you can change or cancel it on its confirmation page. After that, contact the shop.',
      'The food is perishable, so it cannot be returned for a change of mind once it has been prepared.',
      'If something is spoiled, missing or not what you ordered, contact the shop for a replacement or a refund.',
    ],
    ko: [
      '가게가 접수하기 전이고 주문 마감 전이라면 주문 확인 화면에서 직접 변경하거나 취소할 수 있습니다. 그 뒤에는 가게로 연락해 주세요.',
      '상하기 쉬운 식품이므로 준비가 끝난 뒤에는 단순 변심에 따른 청약철회(반품)가 제한됩니다.',
      '음식이 상했거나 빠졌거나 주문과 다르면 가게로 연락해 주세요. 교환하거나 환불해 드립니다.',
    ],
  },
  privacyPolicy: {
    en: [
      '1. What is stored\nYour name, phone number and orders, and any address, region, time, memo, depositor name or cash receipt number that you enter. The shop also records payments and bank deposits, your prepaid balance, the order messages that you send it, and its own notes.',
      '2. Purpose\nTo prepare and deliver orders, contact you, match payments, issue cash receipts and keep your order history.',
      '3. Retention and deletion\nYour details are kept until the shop deletes them. Deleting erases your name, phone number, address and notes from its records. Dishes, amounts and dates remain, because records of contracts and payments must be kept for five years.',
      '4. Who else processes it\nThe hosting provider stores the data. If the shop has connected a chat service, that service receives your name and a summary of your order.',
      '5. Cookies and your device\nThese pages use no cookies or trackers. With “Remember my details”, your browser keeps your details, recent orders and dishes. Clear that box when you order, or clear the browser’s site data, to erase them. Your IP address is used to limit abuse and is not stored with your order.',
      '6. Your rights\nYou can ask to see, correct or delete your data, or to stop its use, at any time. The shop’s representative is responsible; the contact details are at the bottom of this page.',
    ],
    ko: [
      '1. 처리하는 항목\n이름, 전화번호, 주문 내역과 입력하신 경우 주소, 지역, 희망 시간, 요청 사항, 입금자명, 현금영수증 번호를 저장합니다. 가게는 결제·입금 내역, 선불금 잔액, 보내 주신 주문 메시지와 가게의 메모도 기록합니다.',
      '2. 처리 목적\n주문 준비와 배달, 연락, 입금 확인, 현금영수증 발급, 주문 내역 관리에 이용합니다.',
      '3. 보유 기간과 파기\n가게가 삭제할 때까지 보관합니다. 삭제하면 이름, 전화번호, 주소, 메모가 기록에서 지워집니다. 계약과 결제 기록은 5년간 보존해야 하므로 메뉴, 금액, 날짜는 남습니다.',
      '4. 처리 위탁\n데이터는 호스팅 제공자가 보관합니다. 가게가 메신저 알림을 연결한 경우 이름과 주문 요약이 해당 메신저로 전송됩니다.',
      '5. 쿠키와 기기 저장\n쿠키와 추적 도구를 쓰지 않습니다. ‘이 기기에 내 정보 기억하기’를 선택하면 입력한 정보와 최근 주문, 메뉴가 브라우저에 저장되며, 선택을 해제하고 주문하거나 브라우저의 사이트 데이터를 지우면 삭제됩니다. IP 주소는 부정 이용을 막는 데만 쓰고 주문과 함께 저장하지 않습니다.',
      '6. 정보주체의 권리와 문의\n언제든 열람, 정정, 삭제, 처리 정지를 요청할 수 있습니다. 개인정보 보호책임자는 가게 대표자이며, 연락처는 이 페이지 아래에 있습니다.',
    ],
  },
};

export function getDefaultPolicyText(field: PolicyField, locale: Locale): string {
  return DEFAULT_POLICIES[field][locale].join('\n\n');
}

/** A text that the owner wrote is the same in every locale. */
export function getPolicyText(store: Pick<Store, PolicyField>, field: PolicyField, locale: Locale): string {
  return store[field] ?? getDefaultPolicyText(field, locale);
}
