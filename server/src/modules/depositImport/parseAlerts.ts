import { LIMITS, normalizeUnicode } from '@chanjang/core';
import { readAmount } from '../files/readAmount';
import { toBankRecord, toUnreadText, type BankRecord, type DepositTime, type ParsedRecords } from './bankRecord';
import { ALERT_LAYOUTS } from './layouts';
import { readRecentTime } from './readTime';

/** Carriers put this before a message. */
const CARRIER_PREFIX = /\[(web|국외|국제)발신\]/gi;

const NUMBER = String.raw`(?<![\d,.])(?:\d{1,3}(?:,\d{3}){1,4}|\d{1,15})(?![,.]?\d)`;
const TIME = String.raw`(?<!\d)(?:\d{4}/)?\d\d/\d\d[\s,]\d\d:\d\d(?::\d\d)?`;
const DIRECTION = String.raw`(?<![가-힣A-Z])[가-힣A-Z]{0,8}[입출]금`;
const ACCOUNT = String.raw`(?<![\d*-])[\d-]{0,20}\*[\d*-]{1,20}(?![\d*-])`;

/** The placeholders of a layout's start. */
const START_PATTERNS: Record<string, string> = {
  time: TIME,
  amount: `${NUMBER}원?`,
  direction: DIRECTION,
  account: ACCOUNT,
  holder: String.raw`\S{1,20}\(\d{4}\)`,
};

function compileTemplate(template: string, patterns: Record<string, string>): string {
  return template
    .replace(/[[\]]/g, String.raw`\$&`)
    .replaceAll(' ', String.raw`\s?`)
    .replace(/\{(\w+)\}/g, (_, name: string) => `(?:${patterns[name]})`);
}

const LAYOUTS = Object.values(ALERT_LAYOUTS);
const ALERT_START = LAYOUTS.map(([start]) => compileTemplate(start, START_PATTERNS)).join('|');

/** Copied alerts may lack line breaks, so free text also ends where another field or another alert starts. */
const TEXT_END = String.raw`\n|→|잔액\s?-?\d|${DIRECTION}\s?(?!${ACCOUNT})\d|${TIME}|${ACCOUNT}|${ALERT_START}`;
const FREE_TEXT = String.raw`(?![\s,])(?:(?!${TEXT_END}).){1,${LIMITS.nameLength}}(?=${TEXT_END}|$)`;

const FIELD_PATTERNS = {
  ...START_PATTERNS,
  time: `(?<time>${TIME})`,
  amount: `(?<amount>${NUMBER})원?`,
  direction: `(?<direction>${DIRECTION})`,
  balance: String.raw`(?:잔액\s?(?<balance>-?${NUMBER})원?)?`,
  payer: String.raw`(?<=\s)(?<payer>${FREE_TEXT})`,
  text: FREE_TEXT,
};

const ALERT_PATTERNS = LAYOUTS.map((parts) => new RegExp(compileTemplate(parts.join(' '), FIELD_PATTERNS), 'g'));

/** Leaves one space or line break between words. */
function normalizeAlerts(text: string): string {
  return normalizeUnicode(text, 'NFKC')
    .replace(CARRIER_PREFIX, '\n')
    .replace(/\s+/g, (whiteSpace) => (whiteSpace.includes('\n') ? '\n' : ' '));
}

function readRecord(fields: Partial<Record<string, string>>, now: string, fingerprintKey: string): BankRecord | null {
  const importTime: DepositTime = { depositedAt: now, timePrecision: 'none' };
  const time = fields.time ? readRecentTime(fields.time.replace(/[\s,]/, ' '), now) : importTime;
  const amount = readAmount(fields.amount ?? '');
  if (!time || !amount || amount > LIMITS.depositAmount) return null;
  const balance = readAmount(fields.balance ?? '');
  return toBankRecord({ ...time, amount, balance, payerText: fields.payer ?? '' }, fingerprintKey);
}

/** Skips withdrawals. All text outside the alerts of ALERT_LAYOUTS is reported as unread. */
export function parseAlerts(pastedText: string, now: string, fingerprintKey: string): ParsedRecords {
  const text = normalizeAlerts(pastedText);
  const matches = ALERT_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]);
  const parsed: ParsedRecords = { records: [], unreadTexts: [] };

  function reportUnread(unreadText: string): void {
    if (/[\p{L}\d]/u.test(unreadText)) parsed.unreadTexts.push(toUnreadText('unknown_alert', unreadText));
  }

  let readLength = 0;
  for (const { 0: alert, index, groups = {} } of matches.sort((left, right) => left.index - right.index)) {
    if (index < readLength) continue;
    reportUnread(text.slice(readLength, index));
    readLength = index + alert.length;
    if (groups.direction?.endsWith('출금')) continue;

    const record = readRecord(groups, now, fingerprintKey);
    if (record) parsed.records.push(record);
    else reportUnread(alert);
  }
  reportUnread(text.slice(readLength));
  return parsed;
}
