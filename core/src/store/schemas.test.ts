import { expect, it } from 'vitest';
import { formatPhone } from '../customer/phone';
import { inviteCodeSchema } from './memberSchemas';
import { updateStoreRequestSchema } from './schemas';

it('reads a freeDeliveryThreshold of 0 as no free delivery', () => {
  expect(updateStoreRequestSchema.parse({ freeDeliveryThreshold: 0 })).toEqual({ freeDeliveryThreshold: null });
});

it.each(['0507-1234-5678', '0505-123-4567', '1588-1234', '1899-0000', '032-123-4567'])(
  'accepts and formats the store phone %s',
  (phone) => {
    expect(formatPhone(updateStoreRequestSchema.parse({ phone }).phone)).toBe(phone);
  },
);

it.each(['1234-5678', '010-1234-56789'])('rejects the store phone %s', (phone) => {
  expect(updateStoreRequestSchema.safeParse({ phone }).success).toBe(false);
});

it.each([
  'k7q 2mx',
  'Join KIMCHI on Chanjang. Sign in to the app, choose "Join a store" and enter this code by Mar 17, 10:00:\nK7Q2MX',
  '[사장님] [오후 2:30] 소담에서 초대했어요. 3월 17일 10:00까지 이 코드를 입력해 주세요. K7Q2MX',
  '코드는 K7Q2MX예요',
])('reads the invite code in %j', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('K7Q2MX');
});
