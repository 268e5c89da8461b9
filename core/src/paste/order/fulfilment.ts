import { FULFILMENTS, type Fulfilment } from '../../order/schemas';
import { matchAt, type Span } from '../text/patterns';
import { FULFILMENT_HINTS, FULFILMENT_NEGATION, FULFILMENT_WORDS } from '../vocabulary/intent';

type FulfilmentMention = Span & { fulfilment: Fulfilment };

const ENGLISH_NEGATION = /\b(?:no|not|of) $/;

function toMentions(fulfilment: Fulfilment, match: RegExpExecArray | null | undefined): FulfilmentMention[] {
  return match ? [{ fulfilment, start: match.index, end: match.index + match[0].length }] : [];
}

function isNegated(text: string, { index, 0: word }: RegExpExecArray): boolean {
  const precedingText = text.slice(Math.max(0, index - ' not '.length), index);
  return matchAt(FULFILMENT_NEGATION, text, index + word.length) !== null || ENGLISH_NEGATION.test(precedingText);
}

/** Returns the first mention of each fulfilment that `text` asks for. Two mentions contradict each other. */
export function findFulfilments(text: string): FulfilmentMention[] {
  const mentions = FULFILMENTS.flatMap((fulfilment) => {
    const matches = [...text.matchAll(FULFILMENT_WORDS[fulfilment])];
    return toMentions(
      fulfilment,
      matches.find((match) => !isNegated(text, match)),
    );
  });
  if (mentions.length > 0) return mentions;
  return FULFILMENTS.flatMap((fulfilment) => toMentions(fulfilment, FULFILMENT_HINTS[fulfilment].exec(text)));
}
