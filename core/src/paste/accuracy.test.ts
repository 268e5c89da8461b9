import { readdirSync, readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { describe, expect, it } from 'vitest';
import { parseMenuPost, parseOrderMessage } from '../index';

const FIXTURE_DIRECTORY = new URL('../../test/fixtures/', import.meta.url);
const FILE_NAMES = readdirSync(new URL('order-messages', FIXTURE_DIRECTORY));

function readFixture(path) {
  return JSON.parse(readFileSync(new URL(path, FIXTURE_DIRECTORY), 'utf8'));
}

/** Parses each labelled message. isCorrect compares only the fields that the label has. */
function evaluateMessages(fileName) {
  const { menus, cases } = readFixture(`order-messages/${fileName}`);
  return cases.map(({ menu, text, expected }) => {
    const parsedOrder = parseOrderMessage(
      text,
      menus[menu].map((name) => ({ id: name, name })),
    );
    const actual = {
      ...parsedOrder,
      lines: Object.fromEntries(parsedOrder.lines.map((line) => [line.menuItemId, line.qty])),
    };
    const isCorrect = Object.keys(expected).every((field) => isDeepStrictEqual(actual[field], expected[field]));
    return { text, isCorrect, needsReview: actual.needsReview, isClearOrder: expected.needsReview === false };
  });
}

it('parses every sample message as labelled', () => {
  expect(evaluateMessages('samples.json').filter(({ isCorrect }) => !isCorrect)).toEqual([]);
});

describe.each(FILE_NAMES)('%s', (fileName) => {
  it('has no message that is wrong without needsReview', () => {
    expect(evaluateMessages(fileName).filter(({ isCorrect, needsReview }) => !isCorrect && !needsReview)).toEqual([]);
  });

  it('has at least 90% of its clear orders exactly right', () => {
    const clearOrders = evaluateMessages(fileName).filter(({ isClearOrder }) => isClearOrder);

    const correctShare = clearOrders.filter(({ isCorrect }) => isCorrect).length / clearOrders.length;

    expect(correctShare).toBeGreaterThanOrEqual(0.9);
  });

  it.each(readFixture(`menu-posts/${fileName}`).cases)('has post %# parsed as labelled', ({ text, expected }) => {
    expect(parseMenuPost(text).items).toEqual(expected);
  });
});
