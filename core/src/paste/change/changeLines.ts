import { selectItems } from '../order/buildLines';
import type { MenuIndex } from '../order/menuIndex';
import { isDish, isLineToken, isQuantity } from '../order/tokens';
import type { DishToken, IndexedItem, Message, QuantityToken, VariantToken } from '../order/types';
import { DECREASE, INCREASE, LIST_JOINER, REMOVAL, REPLACED_MARKER, REPLACEMENT_MARKER } from '../vocabulary/change';

/** By menu item id. */
export type Quantities = Map<string, number>;

/** What a change says about one dish. */
type Instruction = {
  dish: Pick<DishToken, 'items' | 'relatedItems'>;
  variants: VariantToken[];
  quantities: QuantityToken[];
  /** The text between the last token of this instruction and the next dish. */
  predicate: string;
  /** The predicate is a note on the preparation, such as "양파는 빼고". */
  isNote: boolean;
};

const MAX_INSTRUCTIONS = 20;

/** A change that names no dish, such as "3개로 해주세요", is about impliedItems. */
function listInstructions({ text, tokens }: Message, impliedItems: IndexedItem[]): Instruction[] {
  const lineTokens = tokens.filter(isLineToken);
  const words = tokens.filter(({ type }) => type !== 'particle');
  const noteSubjects = new Set(words.filter((_, index) => words[index + 1]?.type === 'note'));
  const instructions: Instruction[] = [];
  const addInstruction = (dish: Instruction['dish']): number =>
    instructions.push({ dish, variants: [], quantities: [], predicate: '', isNote: false });
  if (!lineTokens.some(isDish)) addInstruction({ items: impliedItems, relatedItems: impliedItems });

  lineTokens.forEach((token, index) => {
    if (isDish(token)) addInstruction(token);
    const instruction = instructions.at(-1);
    if (!instruction) return;
    if (isQuantity(token)) instruction.quantities.push(token);
    if (token.type === 'variant') instruction.variants.push(token);
    instruction.predicate = text.slice(token.end, lineTokens[index + 1]?.start);
    instruction.isNote = noteSubjects.has(token);
  });
  return instructions;
}

function isRemoval([instruction, ...laterInstructions]: Instruction[]): boolean {
  if (!instruction || instruction.isNote) return false;
  const { predicate } = instruction;
  const isReplaced = REPLACED_MARKER.test(predicate) && REPLACEMENT_MARKER.test(laterInstructions[0]?.predicate ?? '');
  return REMOVAL.test(predicate) || isReplaced || (LIST_JOINER.test(predicate) && isRemoval(laterInstructions));
}

function findOnlyItemId(items: IndexedItem[]): string | undefined {
  return items.length === 1 ? items[0]?.id : undefined;
}

function calculateNewQty(currentQty: number, statedQty: number, predicate: string): number {
  if (REPLACEMENT_MARKER.test(predicate)) return statedQty;
  if (DECREASE.test(predicate)) return currentQty - statedQty;
  return INCREASE.test(predicate) ? currentQty + statedQty : statedQty;
}

/** Returns the quantities after a removal, a swap or a new quantity, or null when the message has no single reading. */
export function changeLines(message: Message, index: MenuIndex, currentQuantities: Quantities): Quantities | null {
  const quantities = new Map(currentQuantities);
  const getQty = (itemId: string): number => quantities.get(itemId) ?? 0;
  const isOrdered = ({ id }: IndexedItem): boolean => currentQuantities.has(id);
  const instructions = listInstructions(message, index.items.filter(isOrdered));
  if (instructions.length > MAX_INSTRUCTIONS) return null;
  /** A replacement without a quantity inherits that of the dish before it. */
  let removedQty: number | undefined;

  for (const [instructionIndex, instruction] of instructions.entries()) {
    const { dish, variants, predicate } = instruction;
    const statedQty = instruction.quantities.at(-1)?.qty;
    const namedItems = selectItems({ dish, variants: variants.slice(-1) }, index);
    const orderedId = findOnlyItemId(namedItems.filter(isOrdered));
    const itemId = orderedId ?? findOnlyItemId(namedItems);
    if (statedQty === null || itemId === undefined) return null;
    const otherSizeId =
      variants.length > 0 && !orderedId ? findOnlyItemId(dish.relatedItems.filter(isOrdered)) : undefined;

    if (isRemoval(instructions.slice(instructionIndex))) {
      if (!orderedId) return null;
      removedQty = Math.min(statedQty ?? Infinity, getQty(itemId));
      quantities.set(itemId, getQty(itemId) - removedQty);
    } else if (removedQty !== undefined && !orderedId) {
      quantities.set(itemId, statedQty ?? removedQty);
    } else if (otherSizeId && !INCREASE.test(predicate)) {
      quantities.set(itemId, statedQty ?? getQty(otherSizeId)).set(otherSizeId, 0);
    } else if (statedQty !== undefined) {
      quantities.set(itemId, calculateNewQty(getQty(itemId), statedQty, predicate));
    } else if (removedQty !== undefined && REPLACEMENT_MARKER.test(predicate)) {
      quantities.set(itemId, getQty(itemId) + removedQty);
    } else if (!orderedId) {
      return null;
    }
  }
  return quantities;
}
