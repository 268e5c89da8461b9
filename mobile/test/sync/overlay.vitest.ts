import { describe, expect, it, vi } from 'vitest';
import { buildProduction } from './support/mutationInputs';
import { startShopPhone } from './support/startShopPhone';
import { advanceTime, advanceUntil } from './support/virtualClock';

const getProducedQty = (phone) => phone.getDay().menuDay.items[0].producedQty;

describe('an applied mutation', () => {
  it('is displayed after a restart that precedes the pull', async () => {
    const { phone, item } = await startShopPhone();
    phone.network.planRequest = ({ url }) => (url.startsWith('/changes') ? { fault: 'dropRequest' } : {});
    await phone.saveMutation(buildProduction(item, 3));

    await phone.restartApp();

    expect(getProducedQty(phone)).toBe(3);
  });

  it('is counted once after the pull', async () => {
    const { phone, item } = await startShopPhone();
    await phone.saveMutation(buildProduction(item, 3));

    await advanceUntil(() => phone.getCheckpoint().lastAppliedSequence === 1);

    expect(getProducedQty(phone)).toBe(3);
  });

  it.each([
    ['rows', /^replica\//],
    ['header', /^replica$/],
  ])('is counted once after a crash that follows the write of the %s', async (_name, keyPattern) => {
    const { phone, item } = await startShopPhone();
    await phone.saveMutation(buildProduction(item, 3));
    await advanceUntil(() => keyPattern.test(phone.disk.writtenRows.at(-1)[0]));

    phone.goOffline();
    await phone.restartApp();

    expect(getProducedQty(phone)).toBe(3);
  });

  it('is counted once after a restart when the pull could not be stored', async () => {
    const { phone, item } = await startShopPhone();
    vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    await phone.saveMutation(buildProduction(item, 3));
    phone.disk.shouldFailWrite = vi.fn().mockReturnValueOnce(true);
    await advanceTime(200);

    phone.goOffline();
    await phone.restartApp();

    expect(getProducedQty(phone)).toBe(3);
  });

  it('is deleted once the stored replica includes it', async () => {
    const { phone, item } = await startShopPhone();
    await phone.saveMutation(buildProduction(item, 3));

    await phone.syncChanges();

    expect([...phone.disk.rows.values()].join()).not.toContain('addProduction');
  });
});
