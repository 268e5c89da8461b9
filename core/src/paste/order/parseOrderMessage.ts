import { isOwnPost } from '../post/postFormat';
import { normalizeWithOffsets, toOriginalSpan } from '../text/normalizeWithOffsets';
import { bindQuantities, type Binding } from './bindQuantities';
import { buildLines } from './buildLines';
import { isInformationQuestion, splitClauses } from './clauses';
import { extractDetails } from './extractDetails';
import { findFulfilments } from './fulfilment';
import { buildMenuIndex, type MenuIndex } from './menuIndex';
import {
  findChange,
  findCondition,
  findCorrection,
  findHandoverChange,
  findIndirectWording,
  findMultiplier,
  isShopNotice,
} from './messageIntent';
import { refineDishes } from './refineDishes';
import { tokenizeMessage } from './tokenizeMessage';
import { createIssue } from './tokens';
import type { Clause, NamedItem, ParsedOrder, Token } from './types';

type Message = { text: string; tokens: Token[]; clauses: Clause[]; binding: Binding };
type Interpretation = Pick<ParsedOrder, 'kind' | 'lines' | 'issues'>;

export function createEmptyParsedOrder(): ParsedOrder {
  const details = { phone: null, phoneSuffix: null, address: null, memo: null };
  return { kind: 'other', lines: [], fulfilment: null, needsReview: false, issues: [], ...details };
}

function interpretMessage({ text, tokens, clauses, binding }: Message, index: MenuIndex): Interpretation {
  const { lines, issues } = buildLines(binding, index);
  const hasDishes = lines.length > 0 || issues.length > 0;
  const condition = hasDishes ? findCondition(clauses) : undefined;
  const change = findChange(text, tokens) ?? (hasDishes ? undefined : findHandoverChange(text));
  // "없으면 취소해 주세요" is part of the condition and changes no earlier order.
  if (change && !(condition && change.start >= condition.start)) {
    return { kind: 'change', lines: [], issues: [createIssue('change', change)] };
  }

  const unclearSpan = findCorrection(tokens) ?? findIndirectWording(text, hasDishes);
  const multiplier = hasDishes ? findMultiplier(text) : undefined;
  if (multiplier) issues.push(createIssue('unclearQty', multiplier));
  if (condition) issues.push(createIssue('conditional', condition));
  if (unclearSpan) issues.push(createIssue('unclearIntent', unclearSpan));
  return { kind: lines.length > 0 || issues.length > 0 ? 'order' : 'other', lines, issues };
}

/** parseOrderMessage for callers that parse many messages against one menu. */
export function parseIndexedMessage(originalText: string, index: MenuIndex): ParsedOrder {
  if (isOwnPost(originalText)) return createEmptyParsedOrder();
  const source = normalizeWithOffsets(originalText);
  const { text } = source;
  const tokens = refineDishes(tokenizeMessage(text, index));
  const clauses = splitClauses(text, tokens);
  if (isShopNotice(clauses, tokens)) return createEmptyParsedOrder();

  const binding = bindQuantities(clauses);
  const { kind, lines, issues } = interpretMessage({ text, tokens, clauses, binding }, index);
  if (kind === 'other' && clauses.every(isInformationQuestion)) return createEmptyParsedOrder();

  const [fulfilmentMention, contradiction] = findFulfilments(text);
  if (contradiction && kind === 'order') issues.push(createIssue('unclearFulfilment', contradiction));
  return {
    kind,
    lines,
    fulfilment: fulfilmentMention && !contradiction ? fulfilmentMention.fulfilment : null,
    needsReview: issues.length > 0,
    issues: issues
      .map((issue) => ({ ...issue, ...toOriginalSpan(source, issue) }))
      .sort((left, right) => left.start - right.start),
    ...extractDetails(source, clauses, binding.mentions),
  };
}

/** menuItems is in menu order, so "3번" is the third item. */
export function parseOrderMessage(text: string, menuItems: NamedItem[]): ParsedOrder {
  return parseIndexedMessage(text, buildMenuIndex(menuItems));
}
