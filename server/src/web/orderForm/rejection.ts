import {
  calculateDeliveryFee,
  calculateQuote,
  describeError,
  formatWon,
  getUnitPrice,
  type ErrorResponse,
  type Locale,
} from '@chanjang/core';
import type { PublicStore } from '../../modules/links/queries';
import type { MenuView } from '../menuView';
import { PAGE_TEXTS } from '../text/pageTexts';
import { restoreMenuView } from './displayedMenu';
import { getQtyFieldName, getTimeFieldName } from './fieldNames';
import { listTypedLines, type FormValues, type PostedForm } from './formValues';

/** Messages by form field name. */
export type FieldErrors = Record<string, string>;

export type Rejection = { message: string; fieldErrors: FieldErrors; isRepeatedOrder: boolean };

export type OrderFormState = { menu: MenuView; values: FormValues; rejection?: Rejection };

/** The menu behind the link at the time of a rejection, or the reason why it cannot be read. */
export type CurrentMenu =
  | { status: 'loaded'; menu: MenuView }
  | { status: 'link_revoked'; store: PublicStore }
  | { status: 'database_unavailable' };

type FieldError = [fieldName: string, message: string];

/** Maps the path "lines.<index>.qty" to the quantity field of that line. Any other path is a field name. */
function getIssueFieldName(path: string, values: FormValues): string {
  const [root, lineIndex] = path.split('.');
  const line = root === 'lines' ? listTypedLines(values)[Number(lineIndex)] : undefined;
  return line ? getQtyFieldName(line.menuItemId) : path;
}

function listRejectedFields(
  { code, message, details }: ErrorResponse,
  values: FormValues,
  locale: Locale,
): FieldError[] {
  switch (code) {
    case 'invalid_input':
      return (details.issues ?? []).map((issue) => [getIssueFieldName(issue.path, values), issue.message]);
    case 'insufficient_stock':
      return (details.shortages ?? []).map((shortage) => [
        getQtyFieldName(shortage.menuItemId),
        describeError({ code, details: shortage }, locale),
      ]);
    case 'delivery_unavailable':
    case 'below_delivery_minimum':
      return [['fulfilment', message]];
    case 'address_required':
      return [['address', message]];
    case 'outside_delivery_regions':
      return [['region', message]];
    case 'time_unavailable':
      return [[getTimeFieldName(values.fulfilment), message]];
    default:
      return [];
  }
}

/** The next submission accepts the current menu, so its changes are marked whatever the cause of this rejection. */
function listChangedFields({ values, displayedMenu }: PostedForm, menu: MenuView, locale: Locale): FieldError[] {
  const text = PAGE_TEXTS[locale].rejection;
  const errors: FieldError[] = [];
  for (const { menuItemId } of listTypedLines(values)) {
    const displayedItem = displayedMenu.items.find(({ id }) => id === menuItemId);
    const item = menu.items.find(({ id }) => id === menuItemId);
    const fieldName = getQtyFieldName(menuItemId);
    if (!item) errors.push([fieldName, text.itemRemoved]);
    if (!item || !displayedItem) continue;
    if (displayedItem.name !== item.name) errors.push([fieldName, text.getNameChanged(displayedItem.name)]);
    if (getUnitPrice(displayedItem) !== getUnitPrice(item)) {
      errors.push([fieldName, text.getPriceChanged(formatWon(getUnitPrice(displayedItem), locale))]);
    }
  }

  const { netSubtotal } = calculateQuote(menu, values.typedQtys, true);
  const hasFeeChanged = calculateDeliveryFee(displayedMenu, netSubtotal) !== calculateDeliveryFee(menu, netSubtotal);
  if (values.fulfilment === 'delivery' && hasFeeChanged) errors.push(['fulfilment', text.feeChanged]);
  return errors;
}

function joinFieldErrors(errors: FieldError[]): FieldErrors {
  const messagesByField = new Map<string, string>();
  for (const [fieldName, message] of errors) {
    const earlierMessage = messagesByField.get(fieldName);
    messagesByField.set(fieldName, earlierMessage ? `${earlierMessage}. ${message}` : message);
  }
  return Object.fromEntries(messagesByField);
}

/** Appends, as sold out, the chosen items that have left the menu, so that their quantities stay visible. */
export function appendRemovedItems(menu: MenuView, { values, displayedMenu }: PostedForm): MenuView {
  const removedItemIds = new Set(listTypedLines(values).map((line) => line.menuItemId));
  for (const item of menu.items) removedItemIds.delete(item.id);
  const removedItems = restoreMenuView(displayedMenu).items.filter((item) => removedItemIds.has(item.id));
  return { ...menu, items: [...menu.items, ...removedItems.map((item) => ({ ...item, soldOut: true }))] };
}

function getSummary({ code, message }: ErrorResponse, hasRejectedFields: boolean, locale: Locale): string {
  const text = PAGE_TEXTS[locale].rejection;
  if (code === 'idempotency_key_reused') return text.repeatedOrder;
  return hasRejectedFields ? text.checkFields : message;
}

/** Returns null while the total is the displayed one. */
function describeChangedTotal({ values, displayedMenu }: PostedForm, menu: MenuView, locale: Locale): string | null {
  const isDelivery = values.fulfilment === 'delivery';
  const { total } = calculateQuote(menu, values.typedQtys, isDelivery);
  if (total === calculateQuote(displayedMenu, values.typedQtys, isDelivery).total) return null;
  return describeError({ code: 'total_changed', details: { amount: total } }, locale);
}

/** Falls back to what the page displayed when the current menu is unavailable or no longer public. */
function selectMenu({ displayedMenu }: PostedForm, currentMenu: CurrentMenu): MenuView {
  const displayedView = restoreMenuView(displayedMenu);
  switch (currentMenu.status) {
    case 'loaded':
      return currentMenu.menu.orderingState === 'draft' ? { ...displayedView, isOpen: false } : currentMenu.menu;
    case 'link_revoked':
      return { ...displayedView, isOpen: false, store: currentMenu.store };
    case 'database_unavailable':
      return displayedView;
  }
}

function describeClosure(currentMenu: CurrentMenu, locale: Locale): string {
  if (currentMenu.status === 'link_revoked') return PAGE_TEXTS[locale].rejection.linkRevoked;
  return describeError({ code: 'ordering_closed', details: {} }, locale);
}

/** Returns the form as it was typed, with the current menu and the cause of the rejection. */
export function buildRejectedForm(
  form: PostedForm,
  currentMenu: CurrentMenu,
  error: ErrorResponse,
  locale: Locale,
): OrderFormState {
  const { values } = form;
  const menu = selectMenu(form, currentMenu);
  const formMenu = appendRemovedItems(menu, form);
  if (!formMenu.isOpen) {
    // The form cannot be submitted again, so no field is marked.
    const rejection = { message: describeClosure(currentMenu, locale), fieldErrors: {}, isRepeatedOrder: false };
    return { menu: formMenu, values, rejection };
  }

  const isRepeatedOrder = error.code === 'idempotency_key_reused';
  const rejectedFields = listRejectedFields(error, values, locale);
  return {
    menu: formMenu,
    values: isRepeatedOrder ? { ...values, nonce: values.formId } : values,
    rejection: {
      message: describeChangedTotal(form, formMenu, locale) ?? getSummary(error, rejectedFields.length > 0, locale),
      fieldErrors: joinFieldErrors([...rejectedFields, ...listChangedFields(form, menu, locale)]),
      isRepeatedOrder,
    },
  };
}
