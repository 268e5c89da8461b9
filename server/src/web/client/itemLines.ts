import { formatWon, getUnitPrice, type Locale } from '@chanjang/core';
import type { DisplayedMenu } from '../orderForm/displayedMenu';
import { getQtyFieldName } from '../orderForm/fieldNames';
import { cloneTemplate, requireElement, setText } from './dom';
import { listItemsOrderedBefore } from './rememberedOrders';
import { enableStepper, observeQty, readQty } from './stepper';

type ItemField = { item: DisplayedMenu['items'][number]; input: HTMLInputElement };

/** Omits the sold-out items that have no quantity field. */
function listItemFields(items: DisplayedMenu['items']): ItemField[] {
  return items.flatMap((item) => {
    const input = document.getElementById(getQtyFieldName(item.id));
    return input instanceof HTMLInputElement ? { item, input } : [];
  });
}

/** Returns a row whose stepper changes the item's quantity field in the menu. */
function createItemLine({ item, input }: ItemField, locale: Locale): HTMLElement {
  const line = cloneTemplate(requireElement('#line-template'));
  const getSlot = (name: string): HTMLElement => requireElement(`[data-slot="${name}"]`, line);

  setText(getSlot('name'), item.name);
  for (const button of line.querySelectorAll('button')) {
    button.setAttribute('aria-label', `${item.name}: ${button.getAttribute('aria-label')}`);
  }
  enableStepper(getSlot('stepper'), input);
  observeQty(input, () => {
    setText(getSlot('qty'), String(readQty(input)));
    setText(getSlot('amount'), formatWon(getUnitPrice(item) * Math.max(1, readQty(input)), locale));
  });
  return line;
}

/** Lists above the menu the items of the order that is being changed, or else those of earlier orders. */
export function renderOrderedItems(menu: DisplayedMenu): void {
  const section = requireElement('#ordered-items');
  const itemIds = menu.changedOrder?.lines.map((line) => line.menuItemId);
  const items = itemIds ? menu.items.filter((item) => itemIds.includes(item.id)) : listItemsOrderedBefore(menu);
  const lines = listItemFields(items).map((field) => createItemLine(field, menu.locale));
  requireElement('ul', section).append(...lines);
  section.hidden = lines.length === 0;
}

/** Keeps a row in the basket for each item that has a quantity, in the order in which they were added. */
export function enableBasket({ items, locale }: DisplayedMenu): void {
  const section = requireElement('#basket');
  const list = requireElement('#basket-lines');
  list.replaceChildren();
  for (const field of listItemFields(items)) {
    const line = createItemLine(field, locale);
    // A row that is emptied here stays, struck through. Otherwise a second tap would hit the next row.
    let hasBeenTapped = false;
    line.addEventListener('click', () => (hasBeenTapped = true), { capture: true });
    observeQty(field.input, () => {
      const isEmpty = readQty(field.input) === 0;
      line.toggleAttribute('data-removed', isEmpty);
      if (isEmpty && !hasBeenTapped) line.remove();
      else if (!line.isConnected) list.append(line);
      section.hidden = !list.hasChildNodes();
    });
  }
}
