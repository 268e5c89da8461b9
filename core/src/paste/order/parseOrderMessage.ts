import { isOwnPost } from '../post/postFormat';
import { normalizeWithOffsets, toOriginalSpan } from '../text/normalizeWithOffsets';
import { findSpan } from '../text/patterns';
import { ADDITION, INFORMATION_QUESTION } from '../vocabulary/intent';
import { buildLines } from './buildLines';
import { readMessage } from './clauses';
import { extractDetails } from './extractDetails';
import { findFulfilments } from './fulfilment';
import { readMentions } from './mentions';
import { buildMenuIndex, type MenuIndex } from './menuIndex';
import { findChange, isPlainCourtesy, isSmallTalk } from './messageKind';
import { listFormIssues, selectLineClauses } from './orderForm';
import { findRequestedTime } from './requestedTime';
import { createIssue, getSpan } from './tokens';
import type { Message, MessageContext, NamedItem, ParsedOrder } from './types';

type Classification = Pick<ParsedOrder, 'kind' | 'issues'>;

const FIRST_MESSAGE: MessageContext = { hasExistingOrder: false };

export function createEmptyParsedOrder(): ParsedOrder {
  const details = { phone: null, phoneSuffix: null, address: null, memo: null };
  return {
    kind: 'other',
    lines: [],
    fulfilment: null,
    requestedTime: null,
    needsReview: false,
    issues: [],
    ...details,
  };
}

function classifyMessage(message: Message, { hasExistingOrder }: MessageContext): Classification {
  const change = findChange(message);
  if (change) return { kind: 'change', issues: [createIssue('change', change)] };
  if (isPlainCourtesy(message)) return { kind: 'other', issues: [] };
  if (!hasExistingOrder) return { kind: isSmallTalk(message) ? 'other' : 'order', issues: [] };

  const addition = findSpan(ADDITION, message.text);
  const kind = addition || isSmallTalk(message) ? 'change' : 'order';
  return { kind, issues: [createIssue('existingOrder', addition ?? getSpan(message.tokens))] };
}

function parseMessage(
  originalText: string,
  index: MenuIndex,
  classify: (message: Message) => Classification,
): ParsedOrder {
  const source = normalizeWithOffsets(originalText);
  const message = readMessage(source.text, index);
  const { kind, issues } = classify(message);
  // "픽업 몇 시까지예요?" names a fulfilment without choosing it.
  if (kind === 'other' && INFORMATION_QUESTION.test(message.text)) return createEmptyParsedOrder();

  const lineClauses = kind === 'order' ? selectLineClauses(message) : [];
  const mentionList = readMentions(lineClauses);
  const { lines, issues: lineIssues } = buildLines(mentionList, index);
  const [fulfilmentMention, contradiction] = findFulfilments(message.text);
  if (kind === 'order') {
    issues.push(...lineIssues, ...listFormIssues(message, lineClauses));
    if (contradiction) issues.push(createIssue('unclearFulfilment', contradiction));
  }
  return {
    kind,
    lines,
    fulfilment: fulfilmentMention && !contradiction ? fulfilmentMention.fulfilment : null,
    requestedTime: findRequestedTime(message),
    needsReview: issues.length > 0,
    issues: issues
      .map((issue) => ({ ...issue, ...toOriginalSpan(source, issue) }))
      .sort((left, right) => left.start - right.start),
    ...extractDetails(source, message.clauses, mentionList.mentions),
  };
}

/** parseOrderMessage for callers that parse many messages against one menu. */
export function parseIndexedMessage(text: string, index: MenuIndex, context = FIRST_MESSAGE): ParsedOrder {
  if (isOwnPost(text)) return createEmptyParsedOrder();
  return parseMessage(text, index, (message) => classifyMessage(message, context));
}

/** menuItems is in menu order, so "3번" is the third item. */
export function parseOrderMessage(text: string, menuItems: NamedItem[], context?: MessageContext): ParsedOrder {
  return parseIndexedMessage(text, buildMenuIndex(menuItems), context);
}
