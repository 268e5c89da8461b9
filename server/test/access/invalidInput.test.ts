import { buildRouteExamples, sendExample } from '@chanjang/dev/test/routeExamples';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createPopulatedShop } from '../support/populatedShop';
import { signIn } from '../support/testServer';

const SEED = 20_270_310;
const ROUTES_FOR_NEW_USERS = ['POST /stores', 'POST /invites/redeem'];

const BOUNDARY_STRINGS = [
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  '\uD800',
  '%_\\\'"',
  '가'.repeat(5001),
  'x'.repeat(300_000),
  '__proto__',
];
const BOUNDARY_DATES = ['2027-02-30', '0000-01-01', '1900-01-01', '2999-12-31', '9999-12-31', 'infinity'];
const BOUNDARY_TIMESTAMPS = BOUNDARY_DATES.flatMap((date) => [`${date}T00:00:00+23:59`, `${date}T23:59:59-23:59`]);
const BOUNDARY_NUMBERS = [0, -1, 0.5, 99_999, 10_000_000, -10_000_000, 2 ** 31, 2 ** 53, 1e308];

const valueArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_STRINGS),
  fc.constantFrom(...BOUNDARY_DATES, ...BOUNDARY_TIMESTAMPS),
  fc.constantFrom(...BOUNDARY_NUMBERS),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Returns the key path of every value inside `container`, at any depth. */
function listPaths(container) {
  if (typeof container !== 'object' || container === null) return [];
  return Object.entries(container).flatMap(([key, value]) => [
    [key],
    ...listPaths(value).map((path) => [key, ...path]),
  ]);
}

function replaceAtPath(container, [key, ...remainingPath], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = remainingPath.length === 0 ? value : replaceAtPath(container[key], remainingPath, value);
  return copy;
}

const routesWithInput = buildRouteExamples('2027-03-10', {})
  .filter((example) => Object.keys(example).length > 1)
  .map((example) => example.route);

it.each(routesWithInput)('%s never answers 500 when one input is malformed or oversized', async (route) => {
  const { owner, today, ids } = await createPopulatedShop();
  const example = buildRouteExamples(today, ids).find((candidate) => candidate.route === route);
  const paths = listPaths(example).filter(([key]) => key !== 'route');

  const property = fc.asyncProperty(
    fc.constantFrom(...paths),
    valueArbitrary,
    fc.boolean(),
    async (path, value, isSavedOffline) => {
      const client = ROUTES_FOR_NEW_USERS.includes(route) ? await signIn() : owner;

      const response = await sendExample(client, replaceAtPath(example, path, value), {
        'x-saved-offline': isSavedOffline,
      });

      expect(response.statusCode).toBeLessThan(500);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 30 * paths.length, endOnFailure: true });
});

it.each([
  { 'idempotency-key': 'k'.repeat(256) },
  { 'x-device-id': 'phone' },
  { 'x-mutation-sequence': '1e30' },
  { 'x-saved-offline': 'maybe' },
  { 'content-type': 'application/xml' },
])('answers 400 to the header %j', async (headers) => {
  const { owner } = await createPopulatedShop();

  expect((await owner.send('POST', '/customers', { name: 'Kim' }, headers)).body.code).toBe('invalid_input');
});

it('answers 400 to a body that is not valid JSON', async () => {
  const { owner } = await createPopulatedShop();

  const response = await owner.send('POST', '/customers', '{"name":', { 'content-type': 'application/json' });

  expect(response.body.code).toBe('invalid_input');
});

it('answers a malformed URL in the error format of the API', async () => {
  const { owner } = await createPopulatedShop();

  expect((await owner.send('GET', '/orders/%E0%A4%A')).body.code).toBe('invalid_input');
});

it.each(['application/json', 'application/x-www-form-urlencoded'])(
  'accepts Content-Type %s without a body',
  async (contentType) => {
    const { owner } = await createPopulatedShop();

    expect((await owner.send('POST', '/invites', undefined, { 'content-type': contentType })).statusCode).toBe(200);
  },
);
