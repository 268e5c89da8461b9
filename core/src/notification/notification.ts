import { z } from 'zod';
import { formatBusinessDate } from '../date/formatDate';
import { formatWon, type Locale } from '../locale/locale';
import { getOrderCustomerName } from '../order/orderFields';
import type { Order } from '../order/schemas';

export const notificationAlertSchema = z.object({
  orderId: z.string(),
  businessDate: z.string(),
  text: z.string().describe('The message that could not be sent'),
  failedAt: z.string(),
});
export type NotificationAlert = z.infer<typeof notificationAlertSchema>;

const TEXTS = {
  en: {
    created: 'New order',
    changed: 'Customer changed order',
    cancelled: 'Customer cancelled order',
    noCustomer: 'Guest',
    formatQty: (qty: number) => (qty === 1 ? '1 item' : `${qty} items`),
    pickup: 'Pickup',
    delivery: 'Delivery',
    formatDate: (date: string) => `For ${date}`,
    testMessage: 'New orders will appear in this chat',
  },
  ko: {
    created: '새 주문',
    changed: '고객 주문 변경',
    cancelled: '고객 주문 취소',
    noCustomer: '손님',
    formatQty: (qty: number) => `${qty}개`,
    pickup: '포장',
    delivery: '배달',
    formatDate: (date: string) => `받는 날: ${date}`,
    testMessage: '새 주문을 이 채팅방으로 알려 드릴게요',
  },
};

/** Only a customer's change or cancellation is announced, not one by staff. */
export type NotificationKind = 'created' | 'changed' | 'cancelled';

export type NotificationContent = Pick<
  Order,
  'number' | 'businessDate' | 'submittedName' | 'customerName' | 'total' | 'fulfilment'
> & {
  /** Sum of the quantities of the order's lines. */
  totalQty: number;
  kind: NotificationKind;
  locale: Locale;
};

/** Returns one line of plain text. Names are stored without line breaks. */
export function formatOrderNotification({ kind, locale, ...order }: NotificationContent): string {
  const texts = TEXTS[locale];
  return [
    `${texts[kind]} #${order.number}`,
    getOrderCustomerName(order) ?? texts.noCustomer,
    texts.formatQty(order.totalQty),
    formatWon(order.total, locale),
    texts[order.fulfilment],
  ].join(' · ');
}

/** Adds the order's date on a second line unless it is today. */
export function formatChatNotification(content: NotificationContent, today: string): string {
  const { businessDate, locale } = content;
  const orderLine = formatOrderNotification(content);
  if (businessDate === today) return orderLine;
  return `${orderLine}\n${TEXTS[locale].formatDate(formatBusinessDate(businessDate, locale, today))}`;
}

export function formatTestNotification(storeName: string, locale: Locale): string {
  return `${storeName} · ${TEXTS[locale].testMessage}`;
}
