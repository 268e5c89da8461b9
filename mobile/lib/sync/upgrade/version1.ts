// What release 1.0.0 stored on a device. These types never change, and so import none of the current ones.

type OrderStatusV1 = 'new' | 'confirmed' | 'ready' | 'completed' | 'cancelled';

export type StoreV1 = {
  id: string;
  name: string;
  regions: string[];
  locale: 'ko' | 'en';
  linkToken: string;
  phone: string | null;
  bankAccount: string | null;
  isDeliveryEnabled: boolean;
  defaultDeliveryFee: number;
  minDeliverySubtotal: number;
  freeDeliveryThreshold: number | null;
  notifyChatId: string | null;
  createdAt: string;
};

export type MenuItemV1 = {
  id: string;
  menuId: string;
  name: string;
  description: string | null;
  price: number;
  salePrice: number | null;
  closingQty: number | null;
  orderedQty: number;
  producedQty: number;
  movedQty: number;
  sourceItemId: string | null;
  soldOut: boolean;
  sort: number;
};

export type MenuV1 = {
  id: string;
  storeId: string;
  status: 'draft' | 'open' | 'closed';
  linkToken: string;
  notice: string | null;
  items: MenuItemV1[];
} & (
  | { kind: 'day'; date: string; cutoffAt: string | null }
  | { kind: 'sale'; title: string; startsAt: string; endsAt: string; fulfilmentDate: string | null }
);

export type OrderLineV1 = {
  id: string;
  orderId: string;
  menuItemId: string;
  nameSnapshot: string;
  unitPrice: number;
  qty: number;
};

export type StatusEventV1 = {
  id: string;
  orderId: string;
  from: OrderStatusV1 | null;
  to: OrderStatusV1;
  by: string;
  at: string;
};

export type PaymentV1 = {
  id: string;
  amount: number;
  method: 'cash' | 'transfer' | 'card' | 'other';
  paidAt: string;
  createdBy: string;
};

export type OrderV1 = {
  id: string;
  storeId: string;
  number: number | null;
  temporaryNumber: string | null;
  businessDate: string;
  menuDayId: string | null;
  saleId: string | null;
  customerId: string | null;
  /** Empty once the customer is anonymized. */
  customerName: string | null;
  customerPhone: string | null;
  customerRegion: string | null;
  submittedName: string | null;
  source: 'link' | 'comment' | 'text' | 'phone' | 'instore';
  fulfilment: 'pickup' | 'delivery';
  address: string | null;
  subtotal: number;
  deliveryFee: number;
  total: number;
  prepaidApplied: number;
  amountDue: number;
  amountPaid: number;
  status: OrderStatusV1;
  memo: string | null;
  rawMessage: string | null;
  hasStockConflict: boolean;
  hasCustomerMismatch: boolean;
  printedHash: string | null;
  createdBy: string;
  createdAt: string;
  updatedAt: string;
  lines: OrderLineV1[];
  statusEvents: StatusEventV1[];
  payments: PaymentV1[];
};

export type CustomerV1 = {
  id: string;
  storeId: string;
  status: 'active' | 'anonymized' | 'deleted' | 'merged';
  mergedIntoId: string | null;
  name: string;
  phone: string | null;
  aliases: string[];
  region: string | null;
  address: string | null;
  note: string | null;
  prepaidBalance: number;
  orderCount: number;
  totalSpent: number;
  lastOrderAt: string | null;
};
