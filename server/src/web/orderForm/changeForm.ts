import { getLineUnitPrice, getSubmittedText, type Locale, type OrderLine } from '@chanjang/core';
import type { StoredLinkOrder } from '../../modules/links/customerChanges';
import type { PublicDish } from '../../modules/links/queries';
import { toMenuView, type ItemView } from '../menuView';
import { changedOrderSchema } from './displayedMenu';
import { getTimeFieldName } from './fieldNames';
import { createFormValues } from './formValues';
import type { OrderFormState } from './rejection';

/** A line keeps its name and price, and its own quantity stays available. `item` is undefined if the link omits it. */
function toOrderedItem(line: OrderLine, item: ItemView | undefined): ItemView {
  const otherQty = item ? (item.soldOut ? 0 : item.remainingQty) : 0;
  return {
    description: null,
    ...item,
    id: line.menuItemId,
    name: line.nameSnapshot,
    price: getLineUnitPrice(line),
    salePrice: null,
    soldOut: false,
    remainingQty: otherQty === null ? null : otherQty + line.qty,
  };
}

/** Returns the order form filled in with `order`, except for its name, phone, address and cash receipt number. */
export function buildChangeForm(
  source: StoredLinkOrder & { dishes: PublicDish[] },
  now: Date,
  locale: Locale,
): OrderFormState {
  const { lines, bundles, fulfilment, requestedTime, editEvents } = source.order;
  const menu = toMenuView(source, now, locale);
  const itemsById = new Map(menu.items.map((item) => [item.id, item]));
  for (const line of lines) itemsById.set(line.menuItemId, toOrderedItem(line, itemsById.get(line.menuItemId)));
  const times = new Set([...menu.offeredTimes[fulfilment], ...(requestedTime ? [requestedTime] : [])]);

  return {
    menu: {
      ...menu,
      items: [...itemsById.values()],
      bundles,
      offeredTimes: { ...menu.offeredTimes, [fulfilment]: [...times].sort() },
      changedOrder: changedOrderSchema.parse({ ...source.order, editCount: editEvents.length }),
    },
    values: {
      ...createFormValues(undefined),
      fulfilment,
      [getTimeFieldName(fulfilment)]: requestedTime ?? '',
      memo: getSubmittedText(source.order, 'memo') ?? '',
      payerName: getSubmittedText(source.order, 'payerName') ?? '',
      typedQtys: Object.fromEntries(lines.map((line) => [line.menuItemId, String(line.qty)])),
    },
  };
}
