import { normalizePhone } from '../../customer/phone';
import { LIMITS } from '../../validation/limits';
import { normalizeSingleLine } from '../../validation/normalizeText';
import { sliceOriginal, type NormalizedText } from '../text/normalizeWithOffsets';
import { ADDRESS_WORD } from '../vocabulary/details';
import { MEMO } from '../vocabulary/intent';
import type { Mention } from './mentions';
import { getSpan } from './tokens';
import type { Clause, OrderDetails, Token } from './types';

/** The number of other words, such as a building name, that may stand between two parts of an address. */
const MAX_ADDRESS_GAP = 2;

function isAddressWord(token: Token | undefined): boolean {
  return token?.type === 'word' && ADDRESS_WORD.test(token.text);
}

function findAddressTokens(tokens: Token[]): Token[] {
  let first = tokens.findIndex((token) => token.type === 'address');
  if (first === -1) return [];
  let last = first;
  for (let index = first + 1; index <= last + MAX_ADDRESS_GAP + 1; index++) {
    const type = tokens[index]?.type;
    if (type === 'address') last = index;
    else if (type !== 'word' && type !== 'separator') break;
  }
  while (isAddressWord(tokens[first - 1])) first--;
  return tokens.slice(first, last + 1);
}

/** Returns the runs of consecutive tokens that no other field has used. */
function listUnusedRuns({ tokens }: Clause, usedTokens: Set<Token>): Token[][] {
  const runs: Token[][] = [];
  let run: Token[] = [];
  for (const token of tokens) {
    if (usedTokens.has(token) || ['terminator', 'phone', 'phoneSuffix'].includes(token.type)) {
      run = [];
    } else if (run.length > 0) {
      run.push(token);
    } else if (token.type !== 'particle' && token.type !== 'separator') {
      run = [token];
      runs.push(run);
    }
  }
  return runs;
}

function isMemo(source: NormalizedText, run: Token[]): boolean {
  const { start, end } = getSpan(run);
  return (
    run.some(({ type }) => type === 'time' || type === 'day' || type === 'doorCode') ||
    MEMO.test(source.text.slice(start, end))
  );
}

function toField(text: string, maxLength: number): string | null {
  return normalizeSingleLine(text.normalize('NFC').slice(0, maxLength)) || null;
}

export function extractDetails(source: NormalizedText, clauses: Clause[], mentions: Mention[]): OrderDetails {
  const tokens = clauses.flatMap((clause) => clause.tokens);
  const phoneToken = tokens.find((token) => token.type === 'phone');
  const phone = phoneToken ? normalizePhone(phoneToken.text) : null;
  const suffixToken = tokens.find((token) => token.type === 'phoneSuffix');

  const addressTokens = findAddressTokens(tokens);
  const lineTokens = mentions.flatMap(({ dish, quantity, variants }) =>
    quantity ? [dish, quantity, ...variants] : [],
  );
  const usedTokens = new Set([...addressTokens, ...lineTokens]);
  const memoRuns = clauses.flatMap((clause) => listUnusedRuns(clause, usedTokens)).filter((run) => isMemo(source, run));

  return {
    phone,
    phoneSuffix: phone?.slice(-4) ?? suffixToken?.text.slice(0, 4) ?? null,
    address: toField(sliceOriginal(source, getSpan(addressTokens)), LIMITS.addressLength),
    memo: toField(memoRuns.map((run) => sliceOriginal(source, getSpan(run))).join(' / '), LIMITS.memoLength),
  };
}
