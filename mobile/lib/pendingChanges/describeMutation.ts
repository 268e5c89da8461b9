import { formatOrderNumber, formatPhone, type Mutation, type OrderReference, type RefundMethod } from '@chanjang/core';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Soup from 'lucide-react-native/icons/soup';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';

import { joinDetails } from '@/lib/text/joinDetails';

import {
  describeCustomerFields,
  describeField,
  describeMenuChanges,
  describeNewOrder,
  describeOrderEdit,
} from './describeFields';
import type { DescriptionContext } from './useDescriptionContext';

export type ChangeDescription = { icon: LucideIcon; title: string; detail?: string };

function describeRefundMethod(method: RefundMethod, { t }: DescriptionContext): string {
  return method === 'prepaid' ? t('detail.credit') : t(`common:paymentMethod.${method}`);
}

function describeOrderMutation(
  mutation: Extract<Mutation, { order: OrderReference }>,
  context: DescriptionContext,
): ChangeDescription {
  const { t, formatWon } = context;
  const number = formatOrderNumber(mutation.order);
  switch (mutation.type) {
    case 'updateOrder':
      return {
        icon: ReceiptText,
        title: t('change.updateOrder', { number }),
        detail: describeOrderEdit(mutation, context),
      };
    case 'changeOrderStatus': {
      const status = t(`common:orderStatus.${mutation.body.status}`);
      return { icon: ReceiptText, title: t('change.changeOrderStatus', { number, status }) };
    }
    case 'recordPayment': {
      const { amount, method } = mutation.body;
      const detail = joinDetails([formatWon(Math.abs(amount)), describeRefundMethod(method, context)]);
      return { icon: Banknote, title: t(amount > 0 ? 'change.payment' : 'change.refund', { number }), detail };
    }
    case 'correctOrder': {
      const { amount, reason, refundMethod } = mutation.body;
      const detail = joinDetails([
        formatWon(amount),
        reason,
        refundMethod && describeRefundMethod(refundMethod, context),
      ]);
      return { icon: Banknote, title: t('change.correctOrder', { number }), detail };
    }
    case 'voidPayment':
    case 'voidCorrection':
      return { icon: Banknote, title: t(`change.${mutation.type}`, { number }), detail: formatWon(mutation.amount) };
    case 'resolveStockConflict':
      return { icon: ReceiptText, title: t('change.resolveStockConflict', { number }) };
    case 'recordCashReceipt':
      return {
        icon: ReceiptText,
        title: t('change.recordCashReceipt', { number }),
        detail: formatWon(mutation.body.amount),
      };
    case 'markPrinted':
      return { icon: Printer, title: t('change.markPrinted', { number }) };
  }
}

function describePrepaidEntry(
  { customerId, body }: Mutation<'addPrepaidEntry'>,
  context: DescriptionContext,
): ChangeDescription {
  const { t, formatWon, getCustomerName } = context;
  const name = getCustomerName(customerId);
  if (body.kind === 'adjustment') {
    return {
      icon: Wallet,
      title: t('change.adjustment', { name }),
      detail: joinDetails([formatWon(body.amount), body.note]),
    };
  }
  const bonus = body.kind === 'top_up' && body.bonus ? describeField('bonus', formatWon(body.bonus), context) : null;
  const detail = joinDetails([formatWon(body.amount), t(`common:paymentMethod.${body.method}`), bonus]);
  return { icon: Wallet, title: t(body.kind === 'top_up' ? 'change.topUp' : 'change.withdrawal', { name }), detail };
}

/** Returns `mutation` in the user's words, with enough detail to enter it again. */
export function describeMutation(mutation: Mutation, context: DescriptionContext): ChangeDescription {
  const { t, formatBusinessDate, getCustomerName } = context;
  switch (mutation.type) {
    case 'createOrder': {
      const title = t('change.createOrder', { number: formatOrderNumber(mutation.expectedOrder) });
      return { icon: ReceiptText, title, detail: describeNewOrder(mutation.expectedOrder, context) };
    }
    case 'saveMenuDay': {
      const title = t('change.menuDay', { date: formatBusinessDate(mutation.date) });
      return { icon: Soup, title, detail: describeMenuChanges(mutation, context) };
    }
    case 'copyMenuDay': {
      const title = t('change.menuDay', { date: formatBusinessDate(mutation.body.date) });
      return { icon: Soup, title, detail: t('detail.copiedFrom', { date: formatBusinessDate(mutation.source.date) }) };
    }
    case 'createSale':
    case 'updateSale':
      return { icon: Tag, title: t(`change.${mutation.type}`), detail: describeMenuChanges(mutation, context) };
    case 'createDish':
      return { icon: Soup, title: t('change.createDish', { name: mutation.body.name }) };
    case 'updateDish':
      return { icon: Soup, title: t('change.updateDish', { name: mutation.dishName }) };
    case 'mergeDishes':
      return { icon: Soup, title: t('change.mergeDishes', { name: mutation.dishName, source: mutation.sourceName }) };
    case 'updateCategories':
      return { icon: Soup, title: t('change.updateCategories') };
    case 'setMessagesSkipped':
      return {
        icon: ClipboardPaste,
        title: t(mutation.body.isSkipped ? 'change.skipMessage' : 'change.includeMessage'),
      };
    case 'setSoldOut':
      return {
        icon: Soup,
        title: t(mutation.body.soldOut ? 'change.soldOut' : 'change.available', { name: mutation.itemName }),
      };
    case 'raiseProduction':
      return { icon: CookingPot, title: t('change.madeAsOrdered', { date: formatBusinessDate(mutation.body.date) }) };
    case 'addProduction': {
      const { delta } = mutation.body;
      return {
        icon: CookingPot,
        title: t('change.production', { name: mutation.itemName, delta: delta > 0 ? `+${delta}` : delta }),
      };
    }
    case 'createCustomer': {
      const { name, phone, address } = mutation.body;
      return {
        icon: UserRound,
        title: t('change.createCustomer', { name }),
        detail: joinDetails([phone && formatPhone(phone), address]),
      };
    }
    case 'updateCustomer': {
      const title = t('change.updateCustomer', { name: mutation.body.name ?? getCustomerName(mutation.customerId) });
      return { icon: UserRound, title, detail: describeCustomerFields(mutation.body, context) };
    }
    case 'createStandingOrder':
      return {
        icon: CalendarSync,
        title: t('change.createStandingOrder', { name: getCustomerName(mutation.body.customerId) }),
      };
    case 'updateStandingOrder':
      return {
        icon: CalendarSync,
        title: t('change.updateStandingOrder', { name: getCustomerName(mutation.customerId) }),
      };
    case 'createDueOrders':
      return { icon: CalendarSync, title: t('change.createDueOrders', { date: formatBusinessDate(mutation.date) }) };
    case 'addPrepaidEntry':
      return describePrepaidEntry(mutation, context);
    case 'voidPrepaidEntry': {
      const { customerId, amount } = mutation.entry;
      const title = t('change.voidPrepaidEntry', { name: getCustomerName(customerId) });
      return { icon: Wallet, title, detail: context.formatWon(amount) };
    }
    default:
      return describeOrderMutation(mutation, context);
  }
}
