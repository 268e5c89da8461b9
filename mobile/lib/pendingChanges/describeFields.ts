import { formatItemQty, formatOrderLines, formatPhone, type Mutation, type Order } from '@chanjang/core';
import type { TFunction } from 'i18next';

import type { Formatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

export type DescriptionContext = Formatters & {
  t: TFunction<['sync', 'common']>;
  getCustomerName: (customerId: string) => string;
};

type FieldName =
  | 'customer'
  | 'phone'
  | 'region'
  | 'address'
  | 'alias'
  | 'memo'
  | 'notice'
  | 'cutoff'
  | 'start'
  | 'end'
  | 'deliveryFee'
  | 'bonus';

/** An undefined `value` is unchanged and has no description; null is a cleared field. */
export function describeField(
  name: FieldName,
  value: string | null | undefined,
  { t }: DescriptionContext,
): string | null {
  return value === undefined ? null : `${t(`field.${name}`)}: ${value || t('common:none')}`;
}

export function describeNewOrder(order: Order, { t, formatWon }: DescriptionContext): string {
  const lines = formatOrderLines(order.lines);
  return joinDetails([order.customerName, lines, formatWon(order.total), t(`common:fulfilment.${order.fulfilment}`)]);
}

export function describeOrderEdit(
  { body, customer, itemNames }: Mutation<'updateOrder'>,
  context: DescriptionContext,
): string {
  const { t, formatWon } = context;
  return joinDetails([
    ...(body.lines ?? []).map(({ menuItemId, qty }) => {
      const name = itemNames[menuItemId] ?? '';
      if (qty === undefined) return name;
      return qty > 0 ? formatItemQty(name, qty) : t('detail.removedLine', { name });
    }),
    body.customerId !== undefined && describeField('customer', customer?.name ?? null, context),
    body.source && t(`common:source.${body.source}`),
    body.fulfilment && t(`common:fulfilment.${body.fulfilment}`),
    describeField('address', body.address, context),
    body.deliveryFee !== undefined && describeField('deliveryFee', formatWon(body.deliveryFee), context),
    describeField('memo', body.memo, context),
    body.applyPrepaid && t('detail.applyPrepaid'),
  ]);
}

export function describeMenuChanges(
  { body }: Mutation<'saveMenuDay' | 'createSale' | 'updateSale'>,
  context: DescriptionContext,
): string {
  const { t, formatWon, formatDateTime } = context;
  return joinDetails([
    'title' in body && body.title,
    body.status && t(`common:menuStatus.${body.status}`),
    ...(body.items ?? []).map(({ name, price, salePrice }) => `${name} ${formatWon(salePrice ?? price)}`),
    body.deletedItemIds && t('detail.deletedItems', { count: body.deletedItemIds.length }),
    body.sortedItemIds && t('detail.sortedItems'),
    describeField('notice', body.notice, context),
    'cutoffAt' in body && describeField('cutoff', body.cutoffAt && formatDateTime(body.cutoffAt), context),
    'startsAt' in body && describeField('start', body.startsAt && formatDateTime(body.startsAt), context),
    'endsAt' in body && describeField('end', body.endsAt && formatDateTime(body.endsAt), context),
  ]);
}

export function describeCustomerFields(body: Mutation<'updateCustomer'>['body'], context: DescriptionContext): string {
  return joinDetails([
    describeField('phone', body.phone && formatPhone(body.phone), context),
    describeField('alias', body.addedAlias ?? body.aliases?.join(', '), context),
    describeField('region', body.region, context),
    describeField('address', body.address, context),
    describeField('memo', body.note, context),
  ]);
}
