import { buildAlert } from '@chanjang/dev/seed/buildAlert';
import { expect, it, vi } from 'vitest';
import { app, database } from '../support/testServer';
import { buildBankCsv, createDepositShop, DEPOSIT_TIME } from './depositShop';

const TOSS_ALERT = '32,000원 입금\n한솔비 → 내 토스뱅크 통장';
const K_BANK_ALERT = '[케이뱅크]\n오*람(0246)\n입금 32,000원\n잔액 100,000원\n한솔비';

function toAlert(balance, payerName = '한솔비') {
  return buildAlert({ depositedAt: DEPOSIT_TIME, payerName, amount: 32_000, balance });
}

function toRow(time, balance?, payerName = '한솔비') {
  return [`2027.03.${time}`, payerName, 32_000, balance];
}

/** Each import is a pasted text or the rows of a file. Returns the numbers of deposits, and of questions about them. */
async function runImports(imports) {
  const shop = await createDepositShop();
  for (const input of imports) {
    await (typeof input === 'string' ? shop.importText(input) : shop.importFile(buildBankCsv(...input)));
  }
  const deposits = await shop.listDeposits();
  return { depositCount: deposits.length, questionCount: deposits.filter((deposit) => deposit.duplicateOfTime).length };
}

it.each([
  ['a repeated file', [[toRow('10 09:03:22', 100_000)], [toRow('10 09:03:22', 100_000)]]],
  ['a file that was saved again without seconds', [[toRow('10 09:03:22')], [toRow('10 09:03')]]],
  ['a row that a joined file has twice', [[toRow('10 09:03:22', 100_000), toRow('10 09:03:22', 100_000)]]],
  ['a repeated paste', [toAlert(null), toAlert(null)]],
  ['an alert that one paste has twice', [`${toAlert(100_000)}\n${toAlert(100_000)}`]],
  ['an alert and then its row', [toAlert(100_000), [toRow('10 09:03:22', 100_000)]]],
  ['a row and then its alert', [[toRow('10 09:03:22', 100_000)], toAlert(100_000)]],
  ['an alert without a balance and its row', [toAlert(null), [toRow('10 09:03:22', 100_000)]]],
  ['an alert of the minute after its row', [toAlert(100_000), [toRow('10 09:02:59', 100_000)]]],
  ['an alert of the minute after its row without seconds', [toAlert(100_000), [toRow('10 09:02', 100_000)]]],
  [
    'an alert with a cut name and its row',
    [toAlert(null, '한빛건설총무팀'), [toRow('10 09:03:22', 1, '한빛건설총무팀김')]],
  ],
  ['an alert without a time and its row', [TOSS_ALERT, [toRow('10 09:03:22', 100_000)]]],
  ['a row and its alert with only the balance', [[toRow('09 09:03:22', 100_000)], K_BANK_ALERT]],
])('has one deposit after %s', async (_case, imports) => {
  expect(await runImports(imports)).toEqual({ depositCount: 1, questionCount: 0 });
});

it.each([
  ['alerts of one minute with two balances', [toAlert(100_000), toAlert(132_000)]],
  ['alerts of one minute with two payers', [toAlert(null), toAlert(null, '김도담')]],
  ['rows that differ in their seconds', [[toRow('10 09:03:22')], [toRow('10 09:03:50')]]],
  ['rows of two days with one balance', [[toRow('09 09:03:22', 100_000)], [toRow('10 09:03:22', 100_000)]]],
  ['equal rows of one minute', [[toRow('10 09:03'), toRow('10 09:03')]]],
  ['a later file with a second equal row', [[toRow('10')], [toRow('10'), toRow('10')]]],
  ['one alert and two rows of its minute', [toAlert(null), [toRow('10 09:03:22'), toRow('10 09:03:50')]]],
  ['one alert and two files of its minute', [toAlert(null), [toRow('10 09:03:22')], [toRow('10 09:03:50')]]],
])('has two deposits after %s', async (_case, imports) => {
  expect(await runImports(imports)).toEqual({ depositCount: 2, questionCount: 0 });
});

it.each([
  ['a repeated alert without a time or balance', [TOSS_ALERT, TOSS_ALERT]],
  ['equal alerts without a balance in one paste', [`${toAlert(null)}\n${toAlert(null)}`]],
  ['a row and then an alert without a time', [[toRow('10 09:03:22')], TOSS_ALERT]],
  ["an alert without a time and yesterday's row", [TOSS_ALERT, [toRow('09 09:03:22')]]],
  ['an alert without a balance and a row of the minute before', [toAlert(null), [toRow('10 09:02:59')]]],
  ['an alert without a balance and a row without seconds of the minute before', [toAlert(null), [toRow('10 09:02')]]],
  ['a row and an alert with its balance that is minutes late', [[toRow('10 08:55:10', 100_000)], toAlert(100_000)]],
])('asks after %s', async (_case, imports) => {
  expect(await runImports(imports)).toEqual({ depositCount: 2, questionCount: 1 });
});

it('counts the new and the known rows of an overlapping file', async () => {
  const shop = await createDepositShop();
  await shop.importFile(buildBankCsv(toRow('08 09:00:01'), toRow('09 09:00:01')));

  const result = await shop.importFile(buildBankCsv(toRow('09 09:00:01'), toRow('10 09:00:01')));

  expect(result).toMatchObject({ createdCount: 1, duplicateCount: 1, errors: [] });
});

it('has one deposit when an alert is pasted while its file is being planned', async () => {
  const shop = await createDepositShop();
  const { processFile } = app.fileWorker;
  vi.spyOn(app.fileWorker, 'processFile').mockImplementationOnce((content, process) =>
    processFile(content, (runTask) =>
      process(async (task) => {
        const isFirstPlan = task.name === 'planDepositImport' && task.input.storedJson === '[]';
        if (isFirstPlan) await shop.importText(toAlert(100_000));
        return runTask(task);
      }),
    ),
  );

  const result = await shop.importFile(buildBankCsv(toRow('10 09:03:22', 100_000)));

  expect(result).toMatchObject({ createdCount: 0, duplicateCount: 1 });
});

it('gives an alert without a time the time of its row', async () => {
  const shop = await createDepositShop();
  await shop.importText(TOSS_ALERT);

  await shop.importFile(buildBankCsv(toRow('10 09:03:22')));

  expect(await shop.listDeposits()).toMatchObject([{ depositedAt: '2027-03-10T00:03:22.000Z' }]);
});

it('restores an alert that was ignored as a duplicate when a file has both transfers', async () => {
  const shop = await createDepositShop();
  await shop.importText(`${TOSS_ALERT}\n${TOSS_ALERT}`);
  const { id } = (await shop.listDeposits()).find((deposit) => deposit.duplicateOfTime);
  await shop.owner.put(`/deposits/${id}/ignored`, {});

  await shop.importFile(buildBankCsv(toRow('10 09:03:22'), toRow('10 09:40:10')));

  expect(await shop.listDeposits('unmatched')).toMatchObject([{ duplicateOfTime: null }, { duplicateOfTime: null }]);
});

it('recognizes a deposit whose fingerprint was made with an earlier AUTH_SECRET', async () => {
  const shop = await createDepositShop();
  await shop.importText(toAlert(100_000));
  const earlierFingerprint = { fingerprint: 'earlier', fingerprintKeyId: 'earlier' };
  await database.updateTable('deposits').set(earlierFingerprint).where('storeId', '=', shop.store.id).execute();

  expect(await shop.importText(toAlert(100_000))).toMatchObject({ createdCount: 0, duplicateCount: 1 });
});

it('imports once for a repeated Idempotency-Key', async () => {
  const shop = await createDepositShop();
  const sendImport = () => shop.owner.post('/deposits/import-text', { text: TOSS_ALERT }, { 'idempotency-key': 'one' });
  await sendImport();

  await sendImport();

  expect(await shop.listDeposits()).toHaveLength(1);
});
