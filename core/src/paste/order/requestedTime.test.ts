import { expect, it } from 'vitest';
import { parseOrderMessage } from './parseOrderMessage';

function parseRequestedTime(text) {
  return parseOrderMessage(`잡채 2개요. ${text}`, [{ id: 'item', name: '잡채' }]).requestedTime;
}

it.each([
  ['6시에 찾으러 갈게요', '18:00'],
  ['5시 반쯤 픽업할게요', '17:30'],
  ['여섯시 10분에 갈게요', '18:10'],
  ['열한 시에 갈게요', '11:00'],
  ['12시까지 배달 부탁드려요', '12:00'],
  ['저녁 7시에 배달해 주세요', '19:00'],
  ['오전 9시 픽업', '09:00'],
  ['09:30 픽업', '09:30'],
  ['19:20 픽업이요', '19:20'],
  ['pickup at 7pm', '19:00'],
])('reads "%s" as %s', (text, expectedTime) => {
  expect(parseRequestedTime(text)).toBe(expectedTime);
});

it.each([
  ['morning or evening', '8시에 찾으러 갈게요'],
  ['a range', '5~6시에 찾으러 갈게요'],
  ['two times', '5시나 6시에 갈게요'],
  ['an earliest time', '6시 이후에 배달해 주세요'],
  ['a duration', '2시간 뒤에 갈게요'],
  ['minutes before an hour', '6시 10분 전에 갈게요'],
  ['the time of a payment', '픽업할게요. 3시에 입금할게요'],
  ['a time that is ruled out', '6시에는 배달 안 돼요'],
  ['an invalid hour', '25시에 갈게요'],
])('reads no time from %s', (_description, text) => {
  expect(parseRequestedTime(text)).toBeNull();
});
