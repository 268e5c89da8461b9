import {
  formatOrderNumber,
  formatPhone,
  type Conflict,
  type FieldEdit,
  type OrderConflict,
  type StockShortfall,
} from '@chanjang/core';
import Coins from 'lucide-react-native/icons/coins';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';

import { joinDetails } from '@/lib/text/joinDetails';

import { formatEdit } from './describeEdit';
import { describeNewOrder } from './describeFields';
import type { ChangeDescription } from './describeMutation';
import type { DescriptionContext } from './useDescriptionContext';

function joinLines(lines: (string | null | undefined | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

export function formatShortfalls(shortfalls: StockShortfall[], { t }: DescriptionContext): string {
  return shortfalls.map(({ name, qty }) => t('conflict.shortfall', { name, qty })).join(', ');
}

export function listOverwrittenFields(conflict: Conflict): FieldEdit[] {
  return conflict.kind === 'overwrite' || conflict.kind === 'customerOverwrite' ? conflict.edits : [];
}

function describeOrderConflict(conflict: OrderConflict, context: DescriptionContext): ChangeDescription {
  const { t, formatWon, formatBusinessDate } = context;
  const number = formatOrderNumber(conflict.order);
  // Order numbers restart on each date, and a slip that was printed offline shows only the temporary number.
  const date = formatBusinessDate(conflict.order.businessDate);
  const subject = joinDetails([conflict.customerName, date, conflict.order.temporaryNumber]);

  switch (conflict.kind) {
    case 'stock': {
      const detail = joinLines([
        formatShortfalls(conflict.shortfalls ?? [], context),
        subject,
        t('conflict.stockDetail'),
      ]);
      return { icon: TriangleAlert, title: t('conflict.stock', { number }), detail };
    }
    case 'amountDue':
    case 'total': {
      const { kind, expectedAmount, actualAmount } = conflict;
      const direction = actualAmount > expectedAmount ? 'higher' : 'lower';
      const amount = formatWon(Math.abs(actualAmount - expectedAmount));
      const detail = joinLines([subject, `${formatWon(expectedAmount)} → ${formatWon(actualAmount)}`]);
      return { icon: Coins, title: t(`conflict.${kind}.${direction}`, { number, amount }), detail };
    }
    case 'refund': {
      const amounts = `${formatWon(conflict.expectedAmount)} → ${formatWon(conflict.actualAmount)}`;
      return { icon: Coins, title: t('conflict.refund', { number }), detail: joinLines([subject, amounts]) };
    }
    case 'overpayment':
    case 'excessRefund': {
      const title = t(`conflict.${conflict.kind}`, { number, amount: formatWon(conflict.amount) });
      return { icon: Coins, title, detail: joinLines([subject, t('conflict.paymentsDetail')]) };
    }
    case 'overwrite':
      return { icon: Pencil, title: t('conflict.overwrite', { number }), detail: subject };
    case 'finalStatus': {
      const { amountOutstanding, refundDue } = conflict.balance;
      const detail = joinLines([
        subject,
        amountOutstanding > 0 && t('conflict.outstanding', { amount: formatWon(amountOutstanding) }),
        refundDue > 0 && t('conflict.refundDue', { amount: formatWon(refundDue) }),
        ...conflict.edits.map((edit) => formatEdit(edit, context)),
      ]);
      const title = t(conflict.status === 'cancelled' ? 'conflict.cancelled' : 'conflict.completed', { number });
      return { icon: Coins, title, detail };
    }
    case 'customerRemoved': {
      const { name, phone, address, memo } = conflict;
      const contact = joinDetails([name, phone && formatPhone(phone), conflict.order.temporaryNumber]);
      const detail = joinLines([contact, address, memo, t('conflict.customerRemovedDetail')]);
      return { icon: UserRound, title: t('conflict.customerRemoved', { number }), detail };
    }
    case 'missingOrder': {
      const { businessDate, customerPhone, address, memo, amountPaid } = conflict.missingOrder;
      const detail = joinLines([
        describeNewOrder(conflict.missingOrder, context),
        joinDetails([formatBusinessDate(businessDate), customerPhone && formatPhone(customerPhone), address, memo]),
        amountPaid > 0 && `${t('field.amountPaid')}: ${formatWon(amountPaid)}`,
        t('conflict.missingOrderDetail'),
      ]);
      return { icon: TriangleAlert, title: t('conflict.missingOrder', { number }), detail };
    }
  }
}

export function describeConflict(conflict: Conflict, context: DescriptionContext): ChangeDescription {
  const { t, formatWon } = context;
  const name = conflict.customerName;
  switch (conflict.kind) {
    case 'customerOverwrite':
      return { icon: Pencil, title: t('conflict.customerOverwrite', { name }) };
    case 'customerMerged': {
      const detail = t('conflict.customerMergedDetail', { name: conflict.existingName });
      return { icon: UserRound, title: t('conflict.customerMerged', { name }), detail };
    }
    case 'removedCustomerTopUp': {
      const title = t('conflict.removedCustomerTopUp', { amount: formatWon(conflict.amount) });
      return { icon: Coins, title, detail: t('conflict.removedCustomerTopUpDetail') };
    }
    default:
      return describeOrderConflict(conflict, context);
  }
}
