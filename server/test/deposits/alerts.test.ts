import { describe, expect, it } from 'vitest';
import { parseAlerts } from '../../src/modules/depositImport/parseAlerts';

const NOW = '2027-01-06T01:00:00.000Z';
const ALERT_TIME = '2027-01-05T05:03:00.000Z';

const ALERTS = [
  ['KB국민', '[KB]01/05 14:03\n700100**246\n한솔비\n입금\n32,000\n잔액1,482,000', ALERT_TIME],
  ['KB국민, electronic', '[KB]01/05 14:03\n700100**246\n한솔비\n전자금융입금\n32,000\n잔액1,482,000', ALERT_TIME],
  ['신한', '신한01/05 14:03\n110-***-000246\n입금      32,000\n잔액  1,482,000\n 한솔비', ALERT_TIME],
  ['우리', '우리 01/05 14:03\n*000246\n입금 32,000원\n한솔비\n잔액 1,482,000원', ALERT_TIME],
  ['하나', '하나,01/05,14:03\n700******00246\n입금32,000원\n한솔비\n잔액1,482,000원', ALERT_TIME],
  ['NH농협', '농협 입금32,000원\n01/05 14:03 302-****-0246-11 한솔비 잔액1,482,000원', ALERT_TIME],
  ['IBK기업', '2027/01/05 14:03\n입금 32,000원\n잔액 1,482,000원\n한솔비\n700***00246011\n기업', ALERT_TIME],
  ['카카오뱅크', '[카카오뱅크]\n오*람(0246)\n01/05 14:03\n입금 32,000원\n한솔비\n잔액 1,482,000원', ALERT_TIME],
  ['카카오뱅크 app', '01/05 14:03\n입금 32,000원\n한솔비 → 입출금통장(0246)\n잔액 1,482,000원', ALERT_TIME],
  ['토스뱅크', '32,000원 입금\n한솔비 → 내 토스뱅크 통장', NOW],
  ['케이뱅크', '[케이뱅크]\n오*람(0246)\n입금 32,000원\n잔액 1,482,000원\n한솔비', NOW],
  ['새마을금고', '<새마을금고>900246**1\n한솔비 입금32,000 잔액1,482,000원 01/05 14:03', ALERT_TIME],
];
const KB_ALERT = ALERTS[0][1];

/** Returns each deposit as [time, amount, payer], and then each unread text. */
function readAlerts(text, now = NOW) {
  const { records, unreadTexts } = parseAlerts(text, now, 'key');
  return [
    ...records.map(({ depositedAt, amount, payerName }) => [depositedAt, amount, payerName]),
    ...unreadTexts.map((unreadText) => unreadText.text),
  ];
}

describe.each(ALERTS)('an alert of %s', (_bank, alert, expectedTime) => {
  it.each([
    ['as sent', alert],
    ['with the carrier prefix', `[Web발신]\n${alert}`],
    ['with spaces for line breaks', alert.replaceAll('\n', ' ')],
    ['without a balance', alert.replace(/\s잔액\s*1,482,000원?/, '')],
  ])('is read %s', (_form, text) => {
    expect(readAlerts(text)).toEqual([[expectedTime, 32_000, '한솔비']]);
  });

  it.each(['한솔비 1234', '101동902호', '(주)한빛 건설', 'KIM SOLBI', '하나', '한솔비입금'])(
    'keeps the payer %s',
    (payerName) => {
      const text = alert.replace('한솔비', payerName).replaceAll('\n', ' ');

      expect(readAlerts(text)).toEqual([[expectedTime, 32_000, payerName]]);
    },
  );

  it('is skipped if it reports a withdrawal', () => {
    expect(readAlerts(alert.replace('입금', '출금'))).toEqual([]);
  });

  it.each([
    ['line breaks', (text) => text],
    ['one line', (text) => text.replaceAll('\n', ' ')],
    ['one line and no balances', (text) => text.replace(/\s잔액\s*1,482,000원?/g, '').replaceAll('\n', ' ')],
  ])('is read before an alert of any bank, with %s', (_form, rewriteText) => {
    const results = ALERTS.map(([, nextAlert]) => readAlerts(rewriteText(`${alert}\n${nextAlert}`)));

    expect(results).toEqual(
      ALERTS.map(([, , nextTime]) => [
        [expectedTime, 32_000, '한솔비'],
        [nextTime, 32_000, '한솔비'],
      ]),
    );
  });
});

it('dates a December alert that is pasted in January in the previous year', () => {
  expect(readAlerts(KB_ALERT.replace('01/05', '12/31'))[0][0]).toBe('2026-12-31T05:03:00.000Z');
});

it('lists the text between two alerts that it cannot read', () => {
  expect(readAlerts(`${KB_ALERT}\n수협 김도담 5,000원 들어옴\n${KB_ALERT}`)[2]).toBe('수협 김도담 5,000원 들어옴');
});

it.each([
  ['a cut amount', '[KB]01/05 14:03 700100**246 한솔비 입금 32,0'],
  ['a date that does not exist', '[KB]02/30 14:03 700100**246 한솔비 입금 32,000'],
  ['a cancelled deposit', '우리 01/05 14:03 *000246 입금취소 32,000원 한솔비'],
])('lists an alert with %s', (_fault, text) => {
  expect(readAlerts(text)).toEqual([text]);
});
