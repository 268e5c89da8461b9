import { formatItemQty, formatOrderLines, type MenuItemUpdate, type Mutation, type Order } from '@chanjang/core';

import { joinDetails } from '@/lib/text/joinDetails';

import { listFieldTexts } from './describeEdit';
import type { DescriptionContext } from './useDescriptionContext';

type FieldName = 'notice' | 'cutoff' | 'start' | 'end' | 'bonus';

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

export function describeOrderEdit({ body, itemNames }: Mutation<'updateOrder'>, context: DescriptionContext): string {
  const { t } = context;
  return joinDetails([
    ...(body.lines ?? []).flatMap(({ menuItemId, qty, ...lineOptions }) => {
      const name = itemNames[menuItemId] ?? '';
      if (qty === 0) return t('detail.removedLine', { name });
      return [qty === undefined ? name : formatItemQty(name, qty), ...listFieldTexts(lineOptions, context)];
    }),
    ...listFieldTexts(body, context),
    body.applyPrepaid && t('detail.applyPrepaid'),
  ]);
}

function describeItemUpdate(update: MenuItemUpdate, { formatWon, getItemName }: DescriptionContext): string {
  const name = update.name ?? getItemName(update.id);
  const price = update.salePrice ?? update.price;
  return price === undefined ? name : `${name} ${formatWon(price)}`;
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
    ...(body.itemUpdates ?? []).map((update) => describeItemUpdate(update, context)),
    body.deletedItemIds && t('detail.deletedItems', { count: body.deletedItemIds.length }),
    body.sortedItemIds && t('detail.sortedItems'),
    body.bundles && t('detail.bundles'),
    describeField('notice', body.notice, context),
    'cutoffAt' in body && describeField('cutoff', body.cutoffAt && formatDateTime(body.cutoffAt), context),
    'startsAt' in body && describeField('start', body.startsAt && formatDateTime(body.startsAt), context),
    'endsAt' in body && describeField('end', body.endsAt && formatDateTime(body.endsAt), context),
  ]);
}

export function describeCustomerFields(body: Mutation<'updateCustomer'>['body'], context: DescriptionContext): string {
  return joinDetails(listFieldTexts({ ...body, name: undefined, aliases: body.addedAlias ?? body.aliases }, context));
}
