import { expect, it } from 'vitest';
import { createShop, signIn } from '../support/testServer';

it('makes the creator of a store its owner', async () => {
  const { owner } = await createShop({ name: ' 소담 반찬 ' });

  expect(await owner.get('/me')).toMatchObject({
    member: { role: 'owner' },
    store: { name: '소담 반찬', locale: 'en' },
  });
});

it('creates one store when a user sends two requests at once', async () => {
  const user = await signIn();

  const responses = await Promise.all(['A', 'B'].map((name) => user.send('POST', '/stores', { name, regions: [] })));

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
});

it('returns the same store for a repeated Idempotency-Key', async () => {
  const user = await signIn();
  const createStore = () => user.post('/stores', { name: 'Sodam', regions: [] }, { 'idempotency-key': 'key-1' });
  const store = await createStore();

  expect((await createStore()).id).toBe(store.id);
});

it('returns the same store to simultaneous requests with one Idempotency-Key', async () => {
  const user = await signIn();
  const createStore = () => user.post('/stores', { name: 'Sodam', regions: [] }, { 'idempotency-key': 'key-1' });

  const stores = await Promise.all([createStore(), createStore(), createStore()]);

  expect(new Set(stores.map((store) => store.id)).size).toBe(1);
});

it('answers store_required to a user without a store', async () => {
  const user = await signIn();

  expect((await user.send('GET', '/changes')).body.code).toBe('store_required');
});
