import { readdirSync, readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { describe, expect, it } from 'vitest';
import { parseMenuPost, parseOrderMessage } from '../index';

const FIXTURE_DIRECTORY = new URL('../../test/fixtures/', import.meta.url);

function listFixtures(directory) {
  return readdirSync(new URL(directory, FIXTURE_DIRECTORY));
}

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
    return { text, isCorrect, needsReview: actual.needsReview, expected };
  });
}

it('parses every sample message as labelled', () => {
  expect(evaluateMessages('samples.json').filter(({ isCorrect }) => !isCorrect)).toEqual([]);
});

it('parses at least 90% of the clear orders of an everyday mix exactly', () => {
  const clearOrders = evaluateMessages('everyday-mix.json').filter(({ expected }) => expected.needsReview === false);

  expect(clearOrders.filter(({ isCorrect }) => isCorrect).length / clearOrders.length).toBeGreaterThanOrEqual(0.9);
});

it('requires a review of at most half of the non-orders of an everyday mix', () => {
  const nonOrders = evaluateMessages('everyday-mix.json').filter(({ expected }) => expected.kind === 'other');

  expect(nonOrders.filter(({ needsReview }) => needsReview).length / nonOrders.length).toBeLessThanOrEqual(0.5);
});

it.each(listFixtures('order-messages'))('parses no message of %s wrongly without needsReview', (fileName) => {
  expect(evaluateMessages(fileName).filter(({ isCorrect, needsReview }) => !isCorrect && !needsReview)).toEqual([]);
});

describe.each(listFixtures('menu-posts'))('%s', (fileName) => {
  it.each(readFixture(`menu-posts/${fileName}`).cases)('has post %# parsed as labelled', ({ text, expected }) => {
    expect(parseMenuPost(text).items).toMatchObject(expected);
  });
});
