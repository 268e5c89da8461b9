import { sumLinesByItem } from '../../order/lines';
import type { Fulfilment } from '../../order/schemas';
import { readMessage } from '../order/clauses';
import { findFulfilments } from '../order/fulfilment';
import type { MenuIndex } from '../order/menuIndex';
import { parseIndexedMessage } from '../order/parseOrderMessage';
import { hasHandoverTime } from '../order/requestedTime';
import { isLineToken, isQuantity } from '../order/tokens';
import type { Message, ParsedLine, ParsedOrder } from '../order/types';
import { normalizeWithOffsets } from '../text/normalizeWithOffsets';
import { CANCELLATION, NON_REMOVAL } from '../vocabulary/change';
import { DAY } from '../vocabulary/details';
import { ADDITION } from '../vocabulary/intent';
import { changeLines, type Quantities } from './changeLines';

/** The fields of an order that a message can change. */
export type EditableOrder = {
  lines: ParsedLine[];
  fulfilment: Fulfilment;
  address: string | null;
  requestedTime: string | null;
  memo: string | null;
};

/** One reading of a message, with the order as it is afterwards. A cancellation has no lines. */
export type ProposedEdit = EditableOrder & { kind: 'add' | 'update' | 'replace' | 'cancel' };

type LineEdit = Pick<ProposedEdit, 'kind' | 'lines'>;

type EditOptions = {
  menuIndex: MenuIndex;
  /** The order's own message is no longer in the thread, so this one may be its edited text. */
  isRewrite: boolean;
};

function toQuantities(lines: ParsedLine[]): Quantities {
  return new Map(sumLinesByItem(lines).map(({ menuItemId, qty }) => [menuItemId, qty]));
}

function createLineEdit(kind: LineEdit['kind'], quantities: Quantities): LineEdit {
  const lines = [...quantities].filter(([, qty]) => qty > 0).map(([menuItemId, qty]) => ({ menuItemId, qty }));
  return { kind: lines.length > 0 ? kind : 'cancel', lines };
}

/** A plain order after another one may add to it, correct some of its quantities, or be its edited text. */
function listSecondOrderEdits(
  { text, tokens }: Message,
  lines: ParsedLine[],
  order: EditableOrder,
  isRewrite: boolean,
): LineEdit[] {
  const [current, stated] = [toQuantities(order.lines), toQuantities(lines)];
  const addition = createLineEdit('add', toQuantities([...order.lines, ...lines]));
  // "잡채에 당근 빼 주세요" states no quantity, so an ordered dish keeps its own.
  const hasQuantity = tokens.some(isQuantity);
  const update = createLineEdit('update', new Map(hasQuantity ? [...current, ...stated] : [...stated, ...current]));
  const replacement = createLineEdit('replace', stated);
  if (!lines.some(({ menuItemId }) => current.has(menuItemId)))
    return ADDITION.test(text) ? [addition] : [addition, replacement];
  if (ADDITION.test(text)) return [addition, update];
  return isRewrite && hasQuantity ? [replacement, update, addition] : [update, addition, replacement];
}

function listLineEdits(
  message: Message,
  parsedOrder: ParsedOrder,
  order: EditableOrder,
  options: EditOptions,
): LineEdit[] {
  const { text, tokens } = message;
  const { kind, lines, issues } = parsedOrder;
  const current = toQuantities(order.lines);
  if (lines.length === 0 && NON_REMOVAL.test(text)) return [createLineEdit('update', current)];
  if (kind === 'other' || !tokens.some(isLineToken)) {
    // "못 가서 배달해 주세요" and "못 가요, 내일 갈게요" keep the order.
    const isCancellation =
      kind === 'change' && CANCELLATION.test(text) && findFulfilments(text).length === 0 && !DAY.test(text);
    return [createLineEdit('update', isCancellation ? new Map() : current)];
  }
  if (lines.length > 0 && issues.every(({ reason, choices }) => choices.length === 0 && reason !== 'unclearQty')) {
    return listSecondOrderEdits(message, lines, order, options.isRewrite);
  }
  const quantities = changeLines(message, options.menuIndex, current);
  return quantities ? [createLineEdit('update', quantities)] : [];
}

function getComparisonKey({ lines, fulfilment, address, requestedTime, memo }: EditableOrder): string {
  return JSON.stringify([[...toQuantities(lines)].sort(), fulfilment, address, requestedTime, memo]);
}

/** Returns the distinct ways in which `text` may change `order`, likeliest first, or none when it is not understood. */
export function proposeEdits(text: string, order: EditableOrder, options: EditOptions): ProposedEdit[] {
  const parsedOrder = parseIndexedMessage(text, options.menuIndex);
  const message = readMessage(normalizeWithOffsets(text).text, options.menuIndex);
  // In "픽업한다고 했는데 배달로요", the later fulfilment is the new one.
  const mentions = parsedOrder.kind === 'change' ? findFulfilments(message.text) : [];
  const lastMention = mentions.sort((left, right) => left.start - right.start).at(-1);
  // The memo of "잡채는 빼 주세요" would repeat the change itself.
  const newMemo = parsedOrder.kind === 'change' && message.tokens.some(isLineToken) ? null : parsedOrder.memo;
  const details = {
    fulfilment: lastMention?.fulfilment ?? parsedOrder.fulfilment ?? order.fulfilment,
    address: parsedOrder.address ?? order.address,
    requestedTime: hasHandoverTime(message) ? parsedOrder.requestedTime : order.requestedTime,
    memo:
      newMemo === null || order.memo?.includes(newMemo) ? order.memo : [order.memo, newMemo].filter(Boolean).join('\n'),
  };

  const edits = listLineEdits(message, parsedOrder, order, options).map((lineEdit) => ({ ...details, ...lineEdit }));
  const keys = [order, ...edits].map(getComparisonKey);
  return edits.filter((edit, editIndex) => keys.indexOf(getComparisonKey(edit)) === editIndex + 1);
}
