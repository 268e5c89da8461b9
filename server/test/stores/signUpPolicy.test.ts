import { generateClientAddress } from '@chanjang/dev/test/apiClient';
import { createShopFixture, signInUser } from '@chanjang/dev/test/shopFixture';
import { describe, expect, it } from 'vitest';
import { buildServerForTest } from '../support/isolatedServer';
import { database, setTime, signIn, transport } from '../support/testServer';

const createStore = (user, headers?) => user.send('POST', '/stores', { name: 'Sodam', regions: [] }, headers);

describe('limit for an IP address', () => {
  /** Creates 20 stores from one address. Returns a function that creates another from it. */
  async function exhaustLimit() {
    const headers = { 'x-forwarded-for': generateClientAddress() };
    const createNextStore = async () => createStore(await signIn(), headers);
    const responses = await Promise.all(Array.from({ length: 20 }, createNextStore));
    expect(responses.map((response) => response.statusCode)).toEqual(Array(20).fill(200));
    return createNextStore;
  }

  it('rejects the 21st store of a day', async () => {
    const createNextStore = await exhaustLimit();

    expect((await createNextStore()).body.message).toBe('Too many attempts. Try again in 1 day');
  });

  it('accepts a store again after a day', async () => {
    const createNextStore = await exhaustLimit();
    setTime('2027-03-11T01:00:00Z');

    expect((await createNextStore()).statusCode).toBe(200);
  });
});

describe('STORE_CREATORS', () => {
  const signInWithCreators = (storeCreators, email?) =>
    signInUser(buildServerForTest({ database, config: { storeCreators } }).transport, email);

  it.each([
    ['kim@creators.example', 200],
    ['akim@creators.example', 403],
    ['lee@sodam.example', 200],
    ['lee@notsodam.example', 403],
  ])('responds to %s with %i', async (email, expectedStatus) => {
    const user = await signInWithCreators(['kim@creators.example', '@sodam.example'], email);

    expect((await createStore(user)).statusCode).toBe(expectedStatus);
  });

  it('lets a user join by invite when nobody may create a store', async () => {
    const { code } = await (await createShopFixture(transport)).owner.post('/invites', {});
    const user = await signInWithCreators([]);

    expect((await user.send('POST', '/invites/redeem', { code })).statusCode).toBe(200);
  });
});
