import type { FindDish } from '../dish/catalog';
import { LIMITS } from '../validation/limits';
import { mergeDefined } from '../validation/mergeDefined';
import type { UpdateStandingOrderRequest } from './requests';
import { isDueOn } from './schedule';
import type { StandingOrder } from './schemas';
import { compareLines, normalizeLines } from './standingLines';

/** The fields that an order takes from its standing order, besides the lines. */
const ORDER_FIELDS = [
  'source',
  'fulfilment',
  'address',
  'deliveryFee',
  'requestedTime',
  'memo',
  'cashReceiptNumber',
] as const;

export function buildEmptyStandingOrder(id: string, customerId: string, startsOn: string): StandingOrder {
  return {
    id,
    customerId,
    status: 'active',
    weekdays: [],
    startsOn,
    endsOn: null,
    skippedDates: [],
    skipsHolidays: true,
    source: 'phone',
    fulfilment: 'pickup',
    address: null,
    deliveryFee: null,
    requestedTime: null,
    memo: null,
    cashReceiptNumber: null,
    lines: [],
  };
}

/** Beyond the limit of skipped dates, the oldest go. */
export function applyStandingOrderEdit(
  standingOrder: StandingOrder,
  request: UpdateStandingOrderRequest,
  findDish: FindDish,
): StandingOrder {
  const { addedSkippedDates = [], removedSkippedDates = [], updatesOrders, keptDates, at, ...fields } = request;
  const skippedDates = [...new Set([...(fields.skippedDates ?? standingOrder.skippedDates), ...addedSkippedDates])]
    .filter((date) => !removedSkippedDates.includes(date))
    .sort()
    .slice(-LIMITS.skippedDatesPerStandingOrder);
  return mergeDefined(standingOrder, {
    ...fields,
    skippedDates,
    weekdays: fields.weekdays && [...new Set(fields.weekdays)].sort(),
    lines: fields.lines && normalizeLines(findDish, fields.lines),
  });
}

export type StandingOrderChange = { before: StandingOrder; after: StandingOrder };

/** Returns what an existing order on `date` needs in order to follow the change. */
export function getOrderAction({ before, after }: StandingOrderChange, date: string): 'edit' | 'cancel' | null {
  if (!isDueOn(after, date)) return isDueOn(before, date) || before.status !== after.status ? 'cancel' : null;
  const { changedLines, removedLines } = compareLines(before.lines, after.lines);
  const hasChangedField = ORDER_FIELDS.some((field) => before[field] !== after[field]);
  return hasChangedField || changedLines.length > 0 || removedLines.length > 0 ? 'edit' : null;
}
