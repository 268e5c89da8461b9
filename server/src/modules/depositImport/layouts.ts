import type { BankField } from '@chanjang/core';

/** Headers are written without spaces, punctuation and a part in brackets. The first one that a file has is used. */
export const COMMON_HEADERS = {
  date: ['거래일시', '거래일자', '거래일'],
  time: ['거래시간', '거래시각'],
  amount: ['입금액', '입금', '입금금액', '맡기신금액'],
  withdrawal: ['출금액', '출금', '출금금액', '지급', '찾으신금액'],
  balance: ['잔액', '거래후잔액'],
} satisfies Partial<Record<BankField, string[]>>;

/** A layout applies to a file that has all of its headers. `signature` tells banks apart and is not read. */
type FileLayout = { headers: Partial<Record<BankField, string>>; signature?: string };

/** 적요, 내용 and 거래내용 name the payer at one bank and the channel at another, so the first layout that applies wins. */
export const FILE_LAYOUTS: Record<string, FileLayout> = {
  KB국민: { headers: { payer: '보낸분받는분' } },
  우리: { headers: { payer: '기재내용' } },
  NH농협: { headers: { payer: '거래기록사항' } },
  하나: { headers: { payer: '적요', holder: '의뢰인수취인' } },
  IBK기업: { headers: { payer: '거래내용', holder: '상대계좌예금주명' } },
  케이뱅크: { headers: { payer: '적요내용', holder: '상대예금주명' } },
  새마을금고: { headers: { payer: '거래내용메모' } },
  토스뱅크: { headers: { payer: '적요', amount: '거래금액', direction: '거래유형' }, signature: '거래기관' },
  카카오뱅크: { headers: { payer: '내용', amount: '거래금액', direction: '구분' } },
  신한: { headers: { payer: '내용' }, signature: '적요' },
  우체국: { headers: { payer: '내역' }, signature: '적요' },
};

/**
 * Each alert as its start, by which it is recognized, and its rest. A space stands for any white space or none.
 * `{balance}` may be absent. parseAlerts.ts defines the placeholders.
 */
export const ALERT_LAYOUTS: Record<string, [start: string, rest: string]> = {
  KB국민: ['[KB] {time}', '{account} {payer} {direction} {amount} {balance}'],
  신한: ['신한 {time} {account}', '{direction} {amount} {balance} {payer}'],
  우리: ['우리 {time} {account}', '{direction} {amount} {payer} {balance}'],
  하나: ['하나, {time}', '{account} {direction} {amount} {payer} {balance}'],
  NH농협: ['농협 {direction} {amount}', '{time} {account} {payer} {balance}'],
  IBK기업: ['{time} {direction} {amount}', '{balance} {payer} {account} 기업'],
  카카오뱅크: ['[카카오뱅크] {holder}', '{time} {direction} {amount} {payer} {balance}'],
  '카카오뱅크 앱': ['{time} {direction} {amount}', '{payer} → {text} {balance}'],
  토스뱅크: ['{amount}원 {direction}', '{payer} → {text} {balance}'],
  케이뱅크: ['[케이뱅크] {holder}', '{direction} {amount} {balance} {payer}'],
  새마을금고: ['<새마을금고> {account}', '{payer} {direction} {amount} {balance} {time}'],
};
