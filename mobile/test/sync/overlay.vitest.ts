import { describe, expect, it } from 'vitest';
import { buildProduction } from './support/mutationInputs';
import { startShopPhone } from './support/startShopPhone';
import { advanceUntil } from './support/virtualClock';

const getProducedQty = (phone) => phone.getDay().menuDay.items[0].producedQty;

describe('an applied mutation', () => {
  it('is shown after a restart that precedes the refetch', async () => {
    const { phone, shop, item } = await startShopPhone();
    phone.network.planRequest = ({ url }) => (url.startsWith(`/days/${shop.today}`) ? { fault: 'dropRequest' } : {});
    await phone.saveMutation(buildProduction(item, 3));
    await phone.fetchDay('2020-01-01');
    await advanceUntil(() => phone.disk.rows.get('query-cache').includes('2020-01-01'));

    await phone.restartApp();

    expect(getProducedQty(phone)).toBe(3);
  });

  it('is counted once after the refetch', async () => {
    const { phone, shop, item } = await startShopPhone();
    await phone.saveMutation(buildProduction(item, 3));

    await advanceUntil(() => phone.getQueryData(['day', shop.today]).lastAppliedSequence === 1);

    expect(getProducedQty(phone)).toBe(3);
  });

  it('is deleted once the stored day includes it', async () => {
    const { phone, item } = await startShopPhone();
    await phone.saveMutation(buildProduction(item, 3));

    await phone.syncChanges();

    expect([...phone.disk.rows.values()].join()).not.toContain('addProduction');
  });
});

it('keeps the identity of an unchanged order across a refetch', async () => {
  const { phone, shop, menu } = await startShopPhone();
  await shop.createOrder(menu);
  await phone.syncChanges();
  const [firstOrder] = phone.getDay().orders;

  await shop.createOrder(menu);
  await advanceUntil(() => phone.getDay().orders.length === 2);

  expect(phone.getDay().orders[0]).toBe(firstOrder);
});
