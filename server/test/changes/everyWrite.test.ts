import { mergePages, pullChanges } from '@chanjang/dev/test/changeFeed';
import { buildRouteExamples, sendExample } from '@chanjang/dev/test/routeExamples';
import { expect, it } from 'vitest';
import { createPopulatedShop } from '../support/populatedShop';

const WRITE_ROUTES = buildRouteExamples('2027-03-10', {})
  .map(({ route }) => route)
  .filter((route) => !/^GET | \/(auth|passkeys)/.test(route));

/** Omits tombstones, which a pull without a cursor need not have. */
function toRowSet(pages) {
  const rows = Object.values(mergePages(pages)).flat();
  return Object.fromEntries(rows.filter((row) => !row.isDeleted).map((row) => [row.id, row]));
}

it.each(WRITE_ROUTES)('has every row that %s changes', async (route) => {
  const { owner, today, ids } = await createPopulatedShop();
  const example = buildRouteExamples(today, ids).find((candidate) => candidate.route === route);
  const firstPull = await pullChanges(owner);

  await sendExample(owner, example);

  const secondPull = await pullChanges(owner, { cursor: firstPull.cursor });
  expect(toRowSet([firstPull, secondPull])).toEqual(toRowSet([await pullChanges(owner)]));
});
